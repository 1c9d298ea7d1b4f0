import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getNextOccurrence, getPreviousOccurrence } from '@pushrod/domain/timers';

const DAY_MS = 86_400_000;

// Each case lists consecutive occurrences.
const OCCURRENCE_CASES = {
  'a skipped time fires when the same time has elapsed': [
    { time: '02:30', days: 127 },
    'Europe/Berlin',
    ['2027-03-27T01:30Z', '2027-03-28T01:30Z', '2027-03-29T00:30Z'],
  ],
  'a repeated time fires the first time only': [
    { time: '02:30', days: 127 },
    'Europe/Berlin',
    ['2027-10-30T00:30Z', '2027-10-31T00:30Z', '2027-11-01T01:30Z'],
  ],
  'the weekday is that of the time zone': [
    { time: '07:00', days: 1 },
    'Pacific/Auckland',
    ['2027-01-03T18:00Z', '2027-01-10T18:00Z'],
  ],
  'midnight belongs to the day that it starts': [
    { time: '00:00', days: 64 },
    'UTC',
    ['2027-01-03T00:00Z', '2027-01-10T00:00Z'],
  ],
};

for (const [name, [timer, timeZone, isoTimes]] of Object.entries(OCCURRENCE_CASES)) {
  test(name, () => {
    const times = isoTimes.map(Date.parse);
    for (let index = 1; index < times.length; index++) {
      assert.equal(getNextOccurrence(timer, timeZone, times[index - 1]), times[index]);
      assert.equal(getPreviousOccurrence(timer, timeZone, times[index]), times[index]);
      assert.equal(getPreviousOccurrence(timer, timeZone, times[index] - 1), times[index - 1]);
    }
  });
}

test('each bit of days maps to its weekday, from Monday', () => {
  const mondayNoon = Date.parse('2027-01-11T12:00Z');
  for (let dayIndex = 0; dayIndex < 7; dayIndex++) {
    const timer = { time: '12:00', days: 1 << dayIndex };
    assert.equal(getNextOccurrence(timer, 'UTC', mondayNoon - 1), mondayNoon + dayIndex * DAY_MS);
  }
});
