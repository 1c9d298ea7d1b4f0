import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shouldLogReading, summarizeReadings } from '@pushrod/domain/readings';
import fc from 'fast-check';

const MINUTE_MS = 60_000;

const buildSeries = (temperatures) =>
  temperatures.map((tempC, index) => ({ at: index * 5 * MINUTE_MS, tempC }));

test('a reading is logged after 5 minutes or a step of 0.5 °C', () => {
  const lastReading = { at: 0, tempC: 15.9 };
  assert.equal(shouldLogReading({ at: 1, tempC: 16.4 }, lastReading), true);
  assert.equal(shouldLogReading({ at: 1, tempC: 15.4 }, lastReading), true);
  assert.equal(shouldLogReading({ at: 5 * MINUTE_MS - 1, tempC: 16.39 }, lastReading), false);
  assert.equal(shouldLogReading({ at: 5 * MINUTE_MS, tempC: 15.9 }, lastReading), true);
});

test('a summary has at most 300 points in time order, and the extremes of all readings', () => {
  const series = fc.array(fc.integer({ min: -20, max: 80 }), {
    minLength: 1,
    maxLength: 3000,
    size: 'max',
  });
  const property = fc.property(series, (temperatures) => {
    const { points, minC, maxC, gaps } = summarizeReadings(buildSeries(temperatures));
    const times = points.map(({ at }) => at);
    assert.ok(points.length <= 300);
    assert.deepEqual(times, [...new Set(times)].sort());
    assert.deepEqual(
      [minC, maxC, gaps],
      [Math.min(...temperatures), Math.max(...temperatures), []],
    );
  });
  fc.assert(property, { seed: 1 });
});

test('downsampling keeps every short peak and dip', () => {
  const temperatures = Array.from(
    { length: 8640 },
    (_, index) => ({ 100: 35, 101: 5 })[index % 288] ?? 20,
  );
  const { points } = summarizeReadings(buildSeries(temperatures));
  assert.equal(points.filter(({ tempC }) => tempC !== 20).length, 60);
});

test('a gap is reported where readings are missing', () => {
  const readings = [0, 6, 40, 45].map((minute) => ({ at: minute * MINUTE_MS, tempC: 20 }));
  assert.deepEqual(summarizeReadings(readings).gaps, [
    { from: '1970-01-01T00:06:00.000Z', to: '1970-01-01T00:40:00.000Z' },
  ]);
});
