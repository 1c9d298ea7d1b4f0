import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { formatPercent } from '../../helpers/format';
import { useIsLive } from '../../hooks/useAppStore';
import { useLivePosition } from '../../hooks/useLivePosition';
import { Color, Size } from '../../theme';
import { AxisLabel } from '../AxisLabel';

const WIDTH = 326;
const HEIGHT = 92;
const AXIS_Y = 44;
const BARREL_END_X = 152;
const SCALE_MARKS = [0, 25, 50, 75, 100];

const getEyeX = (positionPct) => 164 + positionPct * 1.48;

/** The actuator at its live position, with an outline of the rod at `targetPct`, if any. */
export function ActuatorDrawing({ device, targetPct }) {
  const { t } = useTranslation();
  const positionPct = useLivePosition(device);
  const isLive = useIsLive(device);
  const rodColor = isLive ? Color.accent : Color.inactive;
  const hasTarget = isLive && targetPct !== null;
  const label = t('control.drawing', { position: formatPercent(device.positionPct) });

  return (
    <View accessible role="img" aria-label={label} style={styles.container}>
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {hasTarget && (
            <Rod
              positionPct={targetPct}
              fill={Color.card}
              stroke={rodColor}
              strokeDasharray="3 3"
            />
          )}
          <Rod positionPct={positionPct} fill={rodColor} stroke={rodColor} strokeWidth={2} />
          <Circle cx={getEyeX(positionPct)} cy={AXIS_Y} r={5.5} fill={Color.card} />
          <Housing isRunning={isLive && device.motorState !== 'stopped'} />
          {SCALE_MARKS.map((mark) => (
            <ScaleMark key={mark} positionPct={mark} />
          ))}
          {hasTarget && <TargetMark positionPct={targetPct} />}
        </Svg>
      </View>
    </View>
  );
}

function Rod({ positionPct, ...props }) {
  const eyeX = getEyeX(positionPct);
  return (
    <G {...props}>
      <Rect x={BARREL_END_X} y={AXIS_Y - 7} width={eyeX - BARREL_END_X} height={14} />
      <Circle cx={eyeX} cy={AXIS_Y} r={10.5} />
    </G>
  );
}

function Housing({ isRunning }) {
  return (
    <G fill={Color.housing}>
      <Circle cx={11} cy={AXIS_Y} r={7.5} fill="none" stroke={Color.housing} strokeWidth={5} />
      <Rect x={36} y={3} width={62} height={22} rx={6} fill={Color.control} />
      <Circle cx={87} cy={14} r={3} fill={isRunning ? Color.accent : Color.housing} />
      <Rect x={18} y={1} width={26} height={60} rx={6} />
      <Rect x={30} y={AXIS_Y - 15} width={BARREL_END_X - 29} height={30} rx={5} />
    </G>
  );
}

function ScaleMark({ positionPct }) {
  const x = getEyeX(positionPct);
  return (
    <>
      <Line x1={x} x2={x} y1={65} y2={71} stroke={Color.inactive} />
      {positionPct % 50 === 0 && <AxisLabel x={x} y={86} text={positionPct} />}
    </>
  );
}

/** A triangle on the scale, since the rod covers its outline while it retracts. */
function TargetMark({ positionPct }) {
  return <Path d={`M${getEyeX(positionPct)} 63l5 9h-10z`} fill={Color.accent} />;
}

const styles = StyleSheet.create({
  // Yoga applies `aspectRatio` before `maxWidth`, so one view with both would be too high.
  container: { alignSelf: 'center', width: '100%', maxWidth: Size.dialog },
  drawing: { aspectRatio: WIDTH / HEIGHT },
});
