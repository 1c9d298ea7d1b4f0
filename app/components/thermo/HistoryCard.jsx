import { RANGE_DURATIONS_MS } from '@pushrod/domain/readings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTemperature } from '../../helpers/format';
import { useIsLive, useTempUnit } from '../../hooks/useAppStore';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { useResource } from '../../hooks/useResource';
import { Color, Gap, Radius } from '../../theme';
import { EmptyState, LoadingState } from '../EmptyState';
import { Card, layoutStyles, Row } from '../Layout';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { TemperatureGraph } from './TemperatureGraph';

const RANGES = Object.keys(RANGE_DURATIONS_MS);
const POLL_INTERVAL_MS = 60_000;

export function HistoryCard({ device, events }) {
  const { t } = useTranslation();
  const tempUnit = useTempUnit();
  const isLive = useIsLive(device);
  const { isCompact } = useBreakpoints();
  const [range, setRange] = useState(RANGES[0]);
  const { data: readings, ...polling } = useResource(device.id, range, POLL_INTERVAL_MS);
  // The live value is logged only in steps, so it can lie outside the logged extremes.
  const liveTempC = isLive ? device.lastTempC : null;
  const temperatures = [readings?.minC, readings?.maxC, liveTempC].filter(Number.isFinite);
  const hasPoints = readings?.points.length > 0;

  return (
    <Card style={styles.card}>
      <Row gap={Gap.tiny} style={layoutStyles.spread}>
        <Text variant={isCompact ? 'heading' : 'title'} color={isLive ? 'text' : 'secondaryText'}>
          {formatTemperature(device.lastTempC, tempUnit)}
        </Text>
        <SegmentedControl
          label={t('graph.range')}
          options={RANGES}
          getOptionLabel={(option) => t(`graph.ranges.${option}`)}
          value={range}
          onChange={setRange}
          style={styles.ranges}
        />
      </Row>
      <Text variant="caption">
        {t('graph.extremes', {
          min: formatTemperature(hasPoints ? Math.min(...temperatures) : null, tempUnit),
          max: formatTemperature(hasPoints ? Math.max(...temperatures) : null, tempUnit),
        })}
      </Text>
      <View style={styles.graph}>
        {!readings && <LoadingState {...polling} />}
        {readings?.points.length === 0 && (
          <EmptyState
            icon="analytics-outline"
            title={t('graph.empty')}
            message={t('graph.emptyHint')}
          />
        )}
        {hasPoints && <TemperatureGraph readings={readings} events={events} range={range} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: Gap.tiny },
  ranges: {
    minWidth: 150,
    padding: 0,
    borderRadius: Radius.segment,
    backgroundColor: Color.control,
  },
  graph: { minHeight: 218 },
});
