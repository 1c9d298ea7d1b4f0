import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeNextRun } from '../../app/helpers/descriptions.js';
import { formatDuration, formatTemperature } from '../../app/helpers/format.js';

const normalizeSpaces = (text) => text.replaceAll('\u00a0', ' ');

test('temperatures show at 0.1°, and never as -0', () => {
  const texts = [
    [20, 'F'],
    [27.449, 'C'],
    [-0.04, 'C'],
    [null, 'C'],
  ].map((pair) => formatTemperature(...pair));
  assert.deepEqual(texts.map(normalizeSpaces), ['68 °F', '27.4 °C', '0 °C', '–']);
});

test('durations are exact', () => {
  assert.equal(normalizeSpaces(formatDuration(3690)), '1 h 1 min 30 s');
});

test('a timer’s next run is formatted in the unit’s time zone', () => {
  const mondayTimer = { time: '07:00', days: 1, enabled: true };
  const sundayNoon = Date.parse('2027-01-10T12:00:00Z');
  assert.equal(describeNextRun(mondayTimer, 'Pacific/Auckland', sundayNoon), 'Next: today 07:00');
  assert.equal(describeNextRun(mondayTimer, 'Europe/London', sundayNoon), 'Next: tomorrow 07:00');
});
