import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOG_INTERVAL_MS, RANGE_DURATIONS_MS, summarizeReadings } from '@pushrod/domain/readings';
import { computeGraphLayout, findNearestPoint } from '../../app/helpers/graphLayout.js';

const NOW = Date.parse('2027-01-10T12:00:00Z');

/** `temperatures` are one log interval apart and end at NOW. Null is a missing reading. */
function computeLayout(temperatures, options) {
  const readings = temperatures
    .map((tempC, index) => ({
      at: NOW - (temperatures.length - 1 - index) * LOG_INTERVAL_MS,
      tempC,
    }))
    .filter(({ tempC }) => tempC !== null);
  const defaults = { range: '24h', tempUnit: 'C', now: NOW, width: 320, height: 200 };
  return computeGraphLayout({ ...defaults, readings: summarizeReadings(readings), ...options });
}

test('the line breaks where readings are missing', () => {
  const { linePath } = computeLayout([20, 21, null, null, 22, null, null, 23, 24]);
  assert.equal(linePath.replace(/[^ML]/g, ''), 'MLMML');
});

test('an enabled event has a band from its threshold to where it re-arms', () => {
  const event = { direction: 'rise', thresholdC: 28, hysteresisC: 2, enabled: true };
  const { bands, points } = computeLayout([26, 28], {
    events: [event, { ...event, enabled: false }],
  });
  assert.deepEqual(bands, [{ event, rearmY: points[0].y, thresholdY: points[1].y }]);
});

test('the temperature axis has round values in the user’s unit', () => {
  const { temperatureTicks } = computeLayout([12, 30], { tempUnit: 'F' });
  assert.deepEqual(
    temperatureTicks.map(({ value }) => value),
    [50, 60, 70, 80, 90],
  );
});

test('single, extreme and outdated readings stay inside the plot', () => {
  const layouts = [
    computeLayout([20]),
    computeLayout([-60, 130], { tempUnit: 'F' }),
    computeLayout([20, 21], { now: NOW + RANGE_DURATIONS_MS['7d'] }),
  ];
  for (const { plot, points } of layouts) {
    for (const { x, y } of points) {
      assert.ok(
        x >= plot.left && x <= plot.right && y >= plot.top && y <= plot.bottom,
        `${x}, ${y}`,
      );
    }
  }
});

test('the reading nearest the pointer is selected', () => {
  const { points } = computeLayout([20, 21, 22]);
  assert.equal(findNearestPoint(points, points[1].x + 0.1).tempC, 21);
  assert.equal(findNearestPoint(points, 0).tempC, 20);
});
