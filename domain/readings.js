import { toHundredths } from './temperature.js';

const DAY_MS = 86_400_000;
const LOG_STEP_HUNDREDTHS = 50;
const MAX_POINT_COUNT = 300;

export const LOG_INTERVAL_MS = 5 * 60_000;
export const RANGE_DURATIONS_MS = { '24h': DAY_MS, '7d': 7 * DAY_MS, '30d': 30 * DAY_MS };

const MIN_GAP_MS = 2.5 * LOG_INTERVAL_MS;

/** Readings are `{at, tempC}`, with `at` in milliseconds. `lastReading` is the last one logged. */
export const shouldLogReading = (reading, lastReading) =>
  !lastReading ||
  reading.at - lastReading.at >= LOG_INTERVAL_MS ||
  Math.abs(toHundredths(reading.tempC) - toHundredths(lastReading.tempC)) >= LOG_STEP_HUNDREDTHS;

/** Keeps the lowest and the highest reading of each time bucket, so no peak is averaged away. */
function downsampleReadings(readings) {
  if (readings.length <= MAX_POINT_COUNT) return readings;
  const startTime = readings[0].at;
  const bucketMs = (readings.at(-1).at - startTime + 1) / (MAX_POINT_COUNT / 2);
  const buckets = [];
  for (const reading of readings) {
    const index = Math.floor((reading.at - startTime) / bucketMs);
    const bucket = (buckets[index] ??= { lowest: reading, highest: reading });
    if (reading.tempC < bucket.lowest.tempC) bucket.lowest = reading;
    if (reading.tempC >= bucket.highest.tempC) bucket.highest = reading;
  }
  const points = new Set(buckets.flatMap(({ lowest, highest }) => [lowest, highest]));
  return [...points].sort((a, b) => a.at - b.at);
}

const formatTime = (time) => new Date(time).toISOString();

function findGaps(readings) {
  const gaps = [];
  for (let index = 1; index < readings.length; index++) {
    const from = readings[index - 1].at;
    const to = readings[index].at;
    if (to - from > MIN_GAP_MS) gaps.push({ from: formatTime(from), to: formatTime(to) });
  }
  return gaps;
}

/** The graph data of the readings API, from all readings of a range in time order. */
export function summarizeReadings(readings) {
  const points = downsampleReadings(readings);
  const temperatures = points.map(({ tempC }) => tempC);
  return {
    points: points.map(({ at, tempC }) => ({ at: formatTime(at), tempC })),
    minC: points.length > 0 ? Math.min(...temperatures) : null,
    maxC: points.length > 0 ? Math.max(...temperatures) : null,
    gaps: findGaps(readings),
  };
}
