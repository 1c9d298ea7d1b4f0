import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildEvent, buildTimer, HOUR_MS, MINUTE_MS, startUnit } from './support/unit.js';

/** Each return as `HH:MM:SS to TARGET`. */
const getReturns = (unit) =>
  unit
    .getRecords('action')
    .filter(({ triggerType }) => triggerType === 'timer_return')
    .map(({ at, targetPct }) => `${new Date(at).toISOString().slice(11, 19)} to ${targetPct}`);

/** A unit one minute into "extend for 10 minutes at 20:00", from 30%. */
function startTimedPeriod(options) {
  const unit = startUnit({ positionPct: 30, timers: [buildTimer({ durationS: 600 })], ...options });
  unit.advanceTo('2027-01-04T20:01Z');
  return unit;
}

describe('the return', () => {
  test('comes durationS after the firing, to the earlier position', () => {
    const unit = startTimedPeriod();
    assert.equal(unit.actuator.getPosition(), 100);
    unit.advanceTime(HOUR_MS);
    assert.deepEqual(getReturns(unit), ['20:10:00 to 30']);
    assert.equal(unit.actuator.getPosition(), 30);
  });

  test('counts from the firing when that was late in the minute', () => {
    const timers = [buildTimer({ durationS: 60 })];
    const unit = startUnit({ startTime: '2027-01-04T20:00:45Z', timers });
    unit.advanceTime(HOUR_MS);
    assert.deepEqual(getReturns(unit), ['20:01:45 to 0']);
  });

  test('of Sunday 23:59, timed for 120 s, is on Monday at 00:01', () => {
    const timers = [buildTimer({ time: '23:59', days: 1 << 6, durationS: 120 })];
    const unit = startUnit({ startTime: '2027-01-10T23:30Z', timers });
    unit.advanceTime(HOUR_MS);
    assert.deepEqual(getReturns(unit), ['00:01:00 to 0']);
  });

  test('goes to where the motor was heading', () => {
    const unit = startUnit({ timers: [buildTimer({ durationS: 60 })] });
    unit.advanceTo('2027-01-04T19:59:58Z');
    unit.moveTo(60);
    unit.advanceTime(HOUR_MS);
    assert.deepEqual(getReturns(unit), ['20:01:00 to 60']);
  });

  test('is not moved by a clock correction', () => {
    const unit = startTimedPeriod();
    unit.stepServerClock('2027-01-04T20:31Z');
    unit.advanceTime(HOUR_MS);
    assert.deepEqual(getReturns(unit), ['20:40:00 to 30']);
  });

  test('keeps its time through a restart with a real-time clock', () => {
    const unit = startTimedPeriod({ hasRealTimeClock: true });
    unit.cyclePower();
    unit.advanceTime(HOUR_MS);
    assert.deepEqual(getReturns(unit), ['20:10:00 to 30']);
  });

  test('runs at once after a restart with the time unknown', () => {
    const unit = startTimedPeriod();
    unit.cyclePower();
    unit.advanceTime(MINUTE_MS);
    unit.connectToServer();
    unit.advanceTime(HOUR_MS);
    assert.deepEqual(getReturns(unit), ['20:01:00 to 30']);
    assert.equal(unit.actuator.getPosition(), 30);
  });

  test('survives commands that neither move nor stop the motor, and the deletion of its timer', () => {
    const unit = startTimedPeriod();
    unit.sendCommand('stop');
    unit.moveTo(100);
    unit.sendCommand('retract', { deadline: 0 });
    unit.applyConfig({ timers: [] });
    unit.advanceTime(HOUR_MS);
    assert.deepEqual(getReturns(unit), ['20:10:00 to 30']);
  });

  const cancellations = {
    'a manual move': (unit) => unit.moveTo(55),
    'a Stop that stops the motor': (unit) => unit.sendCommand('stop'),
    'a thermostat event': (unit) => unit.feedSamples(29),
    'a latching timer': (unit) =>
      unit.applyConfig({ timers: [buildTimer({ time: '20:05', targetPct: 55 })] }),
  };
  for (const [cause, cancelReturn] of Object.entries(cancellations)) {
    test(`is cancelled by ${cause}`, async () => {
      const unit = startUnit({
        positionPct: 30,
        events: [buildEvent({ targetPct: 55 })],
        timers: [buildTimer({ durationS: 600 })],
      });
      unit.advanceTo('2027-01-04T20:00:05Z');
      await cancelReturn(unit);
      unit.advanceTime(HOUR_MS);
      assert.deepEqual(getReturns(unit), []);
      assert.equal(unit.actuator.getPosition(), 55);
    });
  }
});

describe('overlapping periods', () => {
  const buildTimers = (secondDurationS) => [
    buildTimer({ durationS: 600 }),
    buildTimer({ time: '20:05', targetPct: 60, durationS: secondDurationS }),
  ];

  test('a timer that outlasts another takes over its return position', () => {
    const unit = startTimedPeriod({ timers: buildTimers(600) });
    unit.advanceTime(HOUR_MS);
    assert.deepEqual(getReturns(unit), ['20:15:00 to 30']);
  });

  test("a timer within another's period returns to that one's position", () => {
    const unit = startTimedPeriod({ timers: buildTimers(60) });
    unit.advanceTime(HOUR_MS);
    assert.deepEqual(getReturns(unit), ['20:06:00 to 100', '20:10:00 to 30']);
  });

  test('a restart within both periods returns once, to the first position', () => {
    const unit = startTimedPeriod({ timers: buildTimers(60) });
    unit.advanceTo('2027-01-04T20:05:30Z');
    unit.cyclePower();
    unit.advanceTime(HOUR_MS);
    assert.deepEqual(getReturns(unit), ['20:05:30 to 30']);
  });

  for (const durationS of [59, 60, 61]) {
    test(`extend for ${durationS} s at 20:00 and again at 20:01, from 0%, ends at 0%`, () => {
      const unit = startUnit({
        timers: [buildTimer({ durationS }), buildTimer({ time: '20:01', durationS })],
      });
      unit.advanceTo('2027-01-04T20:01:30Z');
      assert.equal(unit.actuator.getPosition(), 100);
      unit.advanceTime(HOUR_MS);
      assert.equal(unit.actuator.getPosition(), 0);
    });
  }
});

test('a return goes to the same physical position after invert has changed', () => {
  const unit = startTimedPeriod();
  unit.applyConfig({ settings: { invert: true } });
  unit.advanceTime(HOUR_MS);
  assert.equal(unit.actuator.getPosition(), 30);
});
