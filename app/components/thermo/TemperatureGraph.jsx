import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatCalendarTime, formatTemperature, joinDetails } from '../../helpers/format';
import { computeGraphLayout, findNearestPoint } from '../../helpers/graphLayout';
import { useTempUnit } from '../../hooks/useAppStore';
import { useServerTime } from '../../hooks/useServerTime';
import { Text } from '../Text';
import { CursorArea } from './CursorArea';
import { GraphPlot } from './GraphPlot';

const PLOT_HEIGHT = 200;
const INDEX_STEPS = { ArrowLeft: -1, ArrowRight: 1, decrement: -1, increment: 1 };

/** Shows the reading under the finger or pointer. Arrow keys and screen readers step through them. */
export function TemperatureGraph({ readings, events, range }) {
  const { t } = useTranslation();
  const tempUnit = useTempUnit();
  const now = useServerTime();
  const [width, setWidth] = useState(0);
  const [cursorX, setCursorX] = useState(null);
  const layout = useMemo(
    () =>
      computeGraphLayout({ readings, events, range, tempUnit, now, width, height: PLOT_HEIGHT }),
    [readings, events, range, tempUnit, now, width],
  );

  const { points } = layout;
  const hasCursor = cursorX !== null;
  const point = hasCursor ? findNearestPoint(points, cursorX) : points.at(-1);
  const pointIndex = points.indexOf(point);
  const readout = joinDetails(
    formatTemperature(point.tempC, tempUnit),
    formatCalendarTime(point.at, now),
  );

  function stepCursor(name) {
    if (name in INDEX_STEPS) setCursorX((points[pointIndex + INDEX_STEPS[name]] ?? point).x);
  }

  return (
    <View>
      <Text aria-hidden isBold variant="caption" color="accent" style={styles.readout}>
        {hasCursor ? readout : ' '}
      </Text>
      <CursorArea
        accessible
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={t('graph.label')}
        aria-valuemin={0}
        aria-valuemax={points.length - 1}
        aria-valuenow={pointIndex}
        aria-valuetext={readout}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => stepCursor(nativeEvent.actionName)}
        onKeyDown={({ key }) => stepCursor(key)}
        onBlur={() => setCursorX(null)}
        onCursorChange={setCursorX}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.plot}
      >
        {width > 0 && (
          <GraphPlot
            layout={layout}
            range={range}
            selectedPoint={hasCursor && point}
            width={width}
            height={PLOT_HEIGHT}
          />
        )}
      </CursorArea>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { textAlign: 'center' },
  plot: { height: PLOT_HEIGHT },
});
