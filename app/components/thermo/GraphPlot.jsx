import moment from 'moment';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { Color, Opacity } from '../../theme';
import { AxisLabel } from '../AxisLabel';

const LABEL_OFFSET = 20;

export const DIRECTION_COLORS = { rise: 'accent', fall: 'cold' };

/** Draws a layout from computeGraphLayout. */
export function GraphPlot({ layout, range, selectedPoint, width, height }) {
  const { t } = useTranslation();
  const { plot } = layout;
  const latestPoint = layout.points.at(-1);
  const labelY = plot.bottom + LABEL_OFFSET;

  return (
    <Svg aria-hidden width={width} height={height}>
      {layout.temperatureTicks.map(({ value, y }) => (
        <G key={value}>
          <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={Color.control} />
          <AxisLabel x={0} y={y + 4} textAnchor="start" text={`${value}°`} />
        </G>
      ))}
      {layout.timeTicks.map(({ time, x }) => (
        <AxisLabel
          key={time}
          x={x}
          y={labelY}
          text={moment(time).format(t(`graph.timeFormats.${range}`))}
        />
      ))}
      <AxisLabel x={plot.right} y={labelY} textAnchor="end" text={t('graph.now')} />
      {layout.bands.map((band) => (
        <HysteresisBand key={band.event.id} plot={plot} {...band} />
      ))}
      <Path
        d={layout.linePath}
        fill="none"
        stroke={Color.text}
        strokeWidth={range === '30d' ? 1.25 : 2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={latestPoint.x} cy={latestPoint.y} r={3.5} fill={Color.text} />
      {selectedPoint && <Cursor plot={plot} {...selectedPoint} />}
    </Svg>
  );
}

function HysteresisBand({ plot, event, thresholdY, rearmY }) {
  const color = Color[DIRECTION_COLORS[event.direction]];
  return (
    <>
      <Rect
        x={plot.left}
        y={Math.min(thresholdY, rearmY)}
        width={plot.right - plot.left}
        height={Math.abs(thresholdY - rearmY)}
        fill={color}
        opacity={Opacity.band}
      />
      <Line
        x1={plot.left}
        x2={plot.right}
        y1={thresholdY}
        y2={thresholdY}
        stroke={color}
        strokeDasharray="4 4"
      />
    </>
  );
}

function Cursor({ plot, x, y }) {
  return (
    <>
      <Line x1={x} x2={x} y1={plot.top} y2={plot.bottom} stroke={Color.secondaryText} />
      <Circle cx={x} cy={y} r={5} fill={Color.accent} stroke={Color.card} strokeWidth={2} />
    </>
  );
}
