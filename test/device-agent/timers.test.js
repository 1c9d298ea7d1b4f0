import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildTimer, HOUR_MS, MINUTE_MS, startUnit } from './support/unit.js';

describe('schedule', () => {
  const cases = [
    ['a skipped time', 'Europe/Berlin', '02:30', '2027-03-27T12:00Z', '2027-03-28T01:30:00Z'],
    ['a repeated time', 'Europe/Berlin', '02:30', '2027-10-30T12:00Z', '2027-10-31T00:30:00Z'],
    ['midnight', 'UTC', '00:00', '2027-01-04T12:00Z', '2027-01-05T00:00:00Z'],
  ];
  for (const [name, timeZone, time, startTime, expectedTime] of cases) {
    test(`${name}, ${time} in ${timeZone}, fires once, at ${expectedTime}`, () => {
      const unit = startUnit({ startTime, settings: { timeZone }, timers: [buildTimer({ time })] });
      unit.advanceTime(24 * HOUR_MS);
      assert.deepEqual(unit.getActionTimes(), [expectedTime]);
      assert.equal(unit.actuator.getPosition(), 100);
    });
  }

  for (let dayIndex = 0; dayIndex < 7; dayIndex++) {
    test(`bit ${dayIndex} is ${dayIndex} days after Monday in the unit's time zone`, () => {
      const unit = startUnit({
        startTime: '2027-01-10T12:00Z',
        settings: { timeZone: 'Pacific/Auckland' },
        timers: [buildTimer({ time: '07:00', days: 1 << dayIndex })],
      });
      for (let date = 10; date < 17; date++) {
        unit.stepServerClock(`2027-01-${date}T17:59Z`);
        unit.advanceTime(3 * MINUTE_MS);
      }
      assert.deepEqual(unit.getActionTimes(), [`2027-01-${10 + dayIndex}T18:00:00Z`]);
    });
  }

  test('a timer saved during its minute fires at once, and one saved after it does not', () => {
    const unit = startUnit({ startTime: '2027-01-04T20:00:59Z' });
    unit.applyConfig({ timers: [buildTimer()] });
    unit.advanceTo('2027-01-04T20:06:00Z');
    unit.applyConfig({ timers: [buildTimer({ time: '20:05' })] });
    unit.advanceTime(HOUR_MS);
    assert.deepEqual(unit.getActionTimes(), ['2027-01-04T20:00:59Z']);
  });

  test('an occurrence does not fire again after an edit, a toggle or a restart', () => {
    const timer = buildTimer();
    const unit = startUnit({ timers: [timer] });
    unit.advanceTo('2027-01-04T20:00:30Z');
    unit.applyConfig({ timers: [] });
    unit.applyConfig({ timers: [{ ...timer, action: 'retract' }] });
    unit.cyclePower();
    unit.connectToServer();
    unit.advanceTime(HOUR_MS);
    assert.deepEqual(unit.getActionTimes(), ['2027-01-04T20:00:00Z']);
  });

  test('a new time zone does not run an occurrence that it puts in the past', () => {
    const unit = startUnit({ timers: [buildTimer()] });
    unit.advanceTo('2027-01-04T19:30Z');
    unit.applyConfig({ settings: { timeZone: 'Europe/Berlin' } });
    unit.advanceTime(24 * HOUR_MS);
    assert.deepEqual(unit.getActionTimes(), ['2027-01-05T19:00:00Z']);
  });
});

describe('clock corrections', () => {
  const startBeforeSeven = () =>
    startUnit({ startTime: '2027-01-04T06:59:50Z', timers: [buildTimer({ time: '07:00' })] });

  test('a step from 07:00:05 back to 06:59:50 does not fire 07:00 again', () => {
    const unit = startBeforeSeven();
    unit.advanceTo('2027-01-05T07:00:05Z');
    unit.stepServerClock('2027-01-05T06:59:50Z');
    unit.advanceTime(HOUR_MS);
    assert.deepEqual(unit.getActionTimes(), ['2027-01-04T07:00:00Z', '2027-01-05T07:00:00Z']);
  });

  test('a step from 06:59:50 to 07:01:10 fires 07:00 once', () => {
    const unit = startBeforeSeven();
    unit.stepServerClock('2027-01-04T07:01:10Z');
    unit.advanceTime(HOUR_MS);
    assert.deepEqual(unit.getActionTimes(), ['2027-01-04T07:01:10Z']);
  });

  test('a slow time request does not fire a timer early', () => {
    const unit = startBeforeSeven();
    assert.equal(unit.synchronizeTime({ roundTripMs: 2500 }), true);
    assert.equal(unit.synchronizeTime({ roundTripMs: 15_000 }), false);
    unit.advanceTo('2027-01-04T06:59:59.999Z');
    assert.deepEqual(unit.runs, []);
    unit.advanceTime(1);
    assert.equal(unit.runs.length, 1);
  });

  test('a time that was far ahead does not block later occurrences, missed ones included', () => {
    const unit = startBeforeSeven();
    unit.stepServerClock('2037-01-04T07:00:00Z');
    unit.advanceTime(HOUR_MS);
    unit.stepServerClock('2027-01-04T06:59:50Z');
    unit.stepServerClock('2027-01-04T07:30:00Z');
    assert.deepEqual(unit.getActionTimes(), ['2037-01-04T07:00:00Z', '2027-01-04T07:30:00Z']);
  });
});

test('an occurrence that a wrong time skipped fires after the correction', () => {
  const unit = startUnit({
    startTime: '2027-01-04T19:50Z',
    timers: [buildTimer({ durationS: 3600 })],
  });
  unit.stepServerClock('2027-01-04T20:05Z');
  unit.stepServerClock('2027-01-04T19:51Z');
  unit.advanceTo('2027-01-04T20:30Z');
  assert.deepEqual(unit.getActionTimes(), ['2027-01-04T20:00:00Z']);
});

test('when a skipped 02:30 coincides with 03:30, both fire, and 03:30 decides', () => {
  const timers = [buildTimer({ time: '03:30', targetPct: 40 }), buildTimer({ time: '02:30' })];
  const unit = startUnit({
    startTime: '2027-03-28T00:00Z',
    settings: { timeZone: 'Europe/Berlin' },
    timers,
  });
  unit.advanceTo('2027-03-28T02:00Z');
  assert.deepEqual(unit.getActionTimes(), ['2027-03-28T01:30:00Z', '2027-03-28T01:30:00.001Z']);
  assert.equal(unit.actuator.getPosition(), 40);
});
