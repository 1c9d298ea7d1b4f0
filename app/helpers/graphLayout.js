import { RANGE_DURATIONS_MS } from '@pushrod/domain/readings';
import { convertFromCelsius } from '@pushrod/domain/temperature';
import { getRearmTemperature } from '@pushrod/domain/thermostat';
import moment from 'moment';

const MARGIN = { left: 34, right: 6, top: 10, bottom: 26 };
const TEMPERATURE_STEPS = [1, 2, 5, 10, 20, 50, 100];
const MAX_STEP_COUNT = 5;
const TIME_LABEL_WIDTH = 44;
const TIME_STEPS = { '24h': [3, 'hours'], '7d': [1, 'days'], '30d': [4, 'days'] };

function createScale([minValue, maxValue], [start, end]) {
  return (value) => start + ((value - minValue) / (maxValue - minValue)) * (end - start);
}

function computeTemperatureTicks(temperatures) {
  const min = Math.min(...temperatures);
  const max = Math.max(...temperatures);
  const step = TEMPERATURE_STEPS.find((size) => (max - min) / size <= MAX_STEP_COUNT);
  const firstIndex = Math.ceil(min / step) - 1;
  const lastIndex = Math.floor(max / step) + 1;
  const length = lastIndex - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

/** Round local times, from right to left, skipping those whose labels would overlap. */
function computeTimeTicks({ range, endTime, plot, scaleTime }) {
  const ticks = [];
  const cursor = moment(endTime).startOf('day').add(1, 'day');
  let previousX = plot.right - TIME_LABEL_WIDTH / 4;
  while (scaleTime(cursor.valueOf()) >= plot.left) {
    const x = scaleTime(cursor.valueOf());
    if (previousX - x >= TIME_LABEL_WIDTH) {
      ticks.push({ time: cursor.valueOf(), x });
      previousX = x;
    }
    cursor.subtract(...TIME_STEPS[range]);
  }
  return ticks;
}

/** An SVG path that restarts after each gap. `h0` draws an isolated reading as a dot. */
function buildLinePath(points, gaps) {
  const segments = points.map(({ at, x, y }, index) => {
    const previousAt = points[index - 1]?.at;
    const isStart = !previousAt || gaps.some(({ from, to }) => from >= previousAt && to <= at);
    const coordinates = `${x.toFixed(1)} ${y.toFixed(1)}`;
    return isStart ? `M${coordinates}h0` : `L${coordinates}`;
  });
  return segments.join('');
}

/** The coordinates of everything in the graph. `readings` has at least one point. */
export function computeGraphLayout({ readings, events = [], range, tempUnit, now, width, height }) {
  const plot = { ...MARGIN, right: width - MARGIN.right, bottom: height - MARGIN.bottom };
  const enabledEvents = events.filter(({ enabled }) => enabled);
  const bandEdges = enabledEvents.flatMap((event) => [
    event.thresholdC,
    getRearmTemperature(event),
  ]);
  const convertTemperature = (tempC) => convertFromCelsius(tempC, tempUnit);
  const tickValues = computeTemperatureTicks(
    [readings.minC, readings.maxC, ...bandEdges].map(convertTemperature),
  );

  // Cached readings can be older than the range: the axis then grows to include them.
  const endTime = Math.max(now, Date.parse(readings.points.at(-1).at));
  const startTime = Math.min(
    endTime - RANGE_DURATIONS_MS[range],
    Date.parse(readings.points[0].at),
  );
  const scaleTime = createScale([startTime, endTime], [plot.left, plot.right]);
  const scaleValue = createScale([tickValues[0], tickValues.at(-1)], [plot.bottom, plot.top]);
  const scaleCelsius = (tempC) => scaleValue(convertTemperature(tempC));

  const points = readings.points.map((point) => ({
    ...point,
    x: scaleTime(Date.parse(point.at)),
    y: scaleCelsius(point.tempC),
  }));
  return {
    plot,
    points,
    linePath: buildLinePath(points, readings.gaps),
    temperatureTicks: tickValues.map((value) => ({ value, y: scaleValue(value) })),
    timeTicks: computeTimeTicks({ range, endTime, plot, scaleTime }),
    bands: enabledEvents.map((event) => ({
      event,
      thresholdY: scaleCelsius(event.thresholdC),
      rearmY: scaleCelsius(getRearmTemperature(event)),
    })),
  };
}

export const findNearestPoint = (points, x) =>
  points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
