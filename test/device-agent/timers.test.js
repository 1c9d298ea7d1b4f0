import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildEvent, buildTimer, HOUR_MS, MINUTE_MS, startUnit } from './support/unit.js';

const getFiringTimes = (unit) =>
  unit.getRecords('action').map(({ at }) => new Date(at).toISOString().replace('.000', ''));

describe('schedule', () => {
  const cases = [
    ['a skipped time', 'Europe/Berlin', '02:30', '2027-03-27T12:00Z', '2027-03-28T01:30:00Z'],
    ['a repeated time', 'Europe/Berlin', '02:30', '2027-10-30T12:00Z', '2027-10-31T00:30:00Z'],
    ['midnight', 'UTC', '00:00', '2027-01-04T12:00Z', '2027-01-05T00:00:00Z'],
  ];
  for (const [name, timeZone, time, startTime, expectedTime] of cases) {
    test(`${name}, ${time} in ${timeZone}, fires once, at ${expectedTime}`, () => {
      const unit = startUnit({ startTime, settings: { timeZone }, timers: [buildTimer({ time })] });
      unit.advance(24 * HOUR_MS);
      assert.deepEqual(getFiringTimes(unit), [expectedTime]);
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
        unit.advance(3 * MINUTE_MS);
      }
      assert.deepEqual(getFiringTimes(unit), [`2027-01-${10 + dayIndex}T18:00:00Z`]);
    });
  }

  test('a timer saved during its minute fires at once, and one saved after it does not', () => {
    const unit = startUnit({ startTime: '2027-01-04T20:00:59Z' });
    unit.configure({ timers: [buildTimer()] });
    unit.advanceTo('2027-01-04T20:06:00Z');
    unit.configure({ timers: [buildTimer({ time: '20:05' })] });
    unit.advance(HOUR_MS);
    assert.deepEqual(getFiringTimes(unit), ['2027-01-04T20:00:59Z']);
  });

  test('an occurrence does not fire again after an edit, a toggle or a restart', () => {
    const timer = buildTimer();
    const unit = startUnit({ timers: [timer] });
    unit.advanceTo('2027-01-04T20:00:30Z');
    unit.configure({ timers: [] });
    unit.configure({ timers: [{ ...timer, action: 'retract' }] });
    unit.reboot();
    unit.connect();
    unit.advance(HOUR_MS);
    assert.deepEqual(getFiringTimes(unit), ['2027-01-04T20:00:00Z']);
  });

  test('a new time zone does not run an occurrence that it puts in the past', () => {
    const unit = startUnit({ timers: [buildTimer()] });
    unit.advanceTo('2027-01-04T19:30Z');
    unit.configure({ settings: { timeZone: 'Europe/Berlin' } });
    unit.advance(24 * HOUR_MS);
    assert.deepEqual(getFiringTimes(unit), ['2027-01-05T19:00:00Z']);
  });
});

describe('clock corrections', () => {
  const startBeforeSeven = () =>
    startUnit({ startTime: '2027-01-04T06:59:50Z', timers: [buildTimer({ time: '07:00' })] });

  test('a step from 07:00:05 back to 06:59:50 does not fire 07:00 again', () => {
    const unit = startBeforeSeven();
    unit.advanceTo('2027-01-05T07:00:05Z');
    unit.stepServerClock('2027-01-05T06:59:50Z');
    unit.advance(HOUR_MS);
    assert.deepEqual(getFiringTimes(unit), ['2027-01-04T07:00:00Z', '2027-01-05T07:00:00Z']);
  });

  test('a step from 06:59:50 to 07:01:10 fires 07:00 once', () => {
    const unit = startBeforeSeven();
    unit.stepServerClock('2027-01-04T07:01:10Z');
    unit.advance(HOUR_MS);
    assert.deepEqual(getFiringTimes(unit), ['2027-01-04T07:01:10Z']);
  });

  test('a slow time request does not fire a timer early', () => {
    const unit = startBeforeSeven();
    assert.equal(unit.synchronizeTime({ roundTripMs: 2500 }), true);
    assert.equal(unit.synchronizeTime({ roundTripMs: 15_000 }), false);
    unit.advanceTo('2027-01-04T06:59:59.999Z');
    assert.deepEqual(unit.runs, []);
    unit.advance(1);
    assert.equal(unit.runs.length, 1);
  });

  test('a time that was far ahead does not block later occurrences', () => {
    const unit = startBeforeSeven();
    unit.stepServerClock('2037-01-04T07:00:00Z');
    unit.stepServerClock('2027-01-04T06:59:50Z');
    unit.advance(HOUR_MS);
    assert.equal(getFiringTimes(unit).at(-1), '2027-01-04T07:00:00Z');
  });
});

describe('an outage over a timer that retracts at 20:00', () => {
  const retractTimer = buildTimer({ action: 'retract' });

  function bootAfterOutage({ bootTime = '2027-01-04T20:30Z', ...options } = {}) {
    const unit = startUnit({ positionPct: 100, timers: [retractTimer], ...options });
    unit.advanceTo('2027-01-04T19:58Z');
    unit.cutPower();
    unit.advanceTo(bootTime);
    unit.boot();
    return unit;
  }

  test('waits for the time, and retracts when the connection is back at 20:40', () => {
    const unit = bootAfterOutage({ bootTime: '2027-01-04T19:59Z' });
    unit.advanceTo('2027-01-04T20:40Z');
    assert.deepEqual(unit.runs, []);
    unit.connect();
    unit.advance(HOUR_MS);
    assert.deepEqual(getFiringTimes(unit), ['2027-01-04T20:40:00Z']);
    assert.equal(unit.actuator.getPosition(), 0);
  });

  test('retracts without a connection when the unit has a real-time clock', () => {
    const unit = bootAfterOutage({ hasRealTimeClock: true });
    assert.deepEqual(getFiringTimes(unit), ['2027-01-04T20:30:00Z']);
  });

  test('does not trust a real-time clock that has reset', async () => {
    const unit = startUnit({ hasRealTimeClock: true, timers: [{ ...retractTimer, savedAt: 0 }] });
    await unit.feedSamples(20);
    unit.advance(MINUTE_MS);
    unit.runs.length = 0;
    unit.clock.setSystemTime(new Date('2000-01-01T00:00Z'));
    unit.reboot();
    unit.advance(24 * HOUR_MS);
    assert.deepEqual(unit.runs, []);
  });

  test('finishes the move when the power is cut at 20:00:05', () => {
    const unit = startUnit({ positionPct: 100, timers: [retractTimer] });
    unit.advanceTo('2027-01-04T20:00:05Z');
    unit.reboot();
    unit.advance(MINUTE_MS);
    assert.equal(unit.actuator.getPosition(), 0);
  });

  test('runs only the latest missed occurrence', () => {
    const timers = [buildTimer({ time: '20:10', targetPct: 40 }), retractTimer];
    const unit = bootAfterOutage({ timers });
    unit.connect();
    unit.advance(HOUR_MS);
    assert.deepEqual(unit.runs, [['retract', 12_000]]);
  });

  const skippedCases = {
    'is timed': { timers: [buildTimer({ action: 'retract', durationS: 7200 })] },
    'is over 24 hours old': {
      timers: [{ ...retractTimer, days: 1 }],
      bootTime: '2027-01-05T20:01Z',
    },
  };
  for (const [reason, options] of Object.entries(skippedCases)) {
    test(`skips an occurrence that ${reason}`, () => {
      const unit = bootAfterOutage(options);
      unit.connect();
      unit.advance(HOUR_MS);
      assert.deepEqual(unit.runs, []);
    });
  }

  test('skips a timer that was deleted meanwhile', () => {
    const unit = bootAfterOutage();
    unit.connect({ timers: [] });
    unit.advance(HOUR_MS);
    assert.deepEqual(unit.runs, []);
  });

  test('skips an occurrence that a manual command has followed', () => {
    const unit = bootAfterOutage();
    unit.synchronizeTime();
    unit.moveTo(70);
    unit.advance(HOUR_MS);
    assert.equal(unit.actuator.getPosition(), 70);
  });

  for (const [eventTime, expectedPct] of Object.entries({ '19:59': 0, '20:30': 80 })) {
    test(`ends at ${expectedPct}% if an event fired at ${eventTime}, with the time unknown`, async () => {
      const unit = bootAfterOutage({
        events: [buildEvent()],
        bootTime: `2027-01-04T${eventTime}Z`,
      });
      unit.clock.setSystemTime(0);
      unit.reboot();
      await unit.feedSamples(29);
      unit.advanceTo('2027-01-04T20:40Z');
      assert.equal(unit.actuator.getPosition(), 80);
      unit.connect();
      unit.advance(HOUR_MS);
      assert.equal(unit.actuator.getPosition(), expectedPct);
    });
  }
});
