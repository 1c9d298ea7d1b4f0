import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildEvent, buildTimer, HOUR_MS, MINUTE_MS, startUnit } from './support/unit.js';

describe('an outage over a timer that retracts at 20:00', () => {
  const retractTimer = buildTimer({ action: 'retract' });

  function bootAfterOutage({ bootTime = '2027-01-04T20:30Z', ...options } = {}) {
    const unit = startUnit({ positionPct: 100, timers: [retractTimer], ...options });
    unit.advanceTo('2027-01-04T19:58Z');
    unit.cutPower();
    unit.advanceTo(bootTime);
    unit.startController();
    return unit;
  }

  test('waits for the time, and retracts when the connection is back at 20:40', () => {
    const unit = bootAfterOutage({ bootTime: '2027-01-04T19:59Z' });
    unit.advanceTo('2027-01-04T20:40Z');
    assert.deepEqual(unit.runs, []);
    unit.connectToServer();
    unit.advanceTime(HOUR_MS);
    assert.deepEqual(unit.getActionTimes(), ['2027-01-04T20:40:00Z']);
    assert.equal(unit.actuator.getPosition(), 0);
  });

  test('retracts without a connection when the unit has a real-time clock', () => {
    const unit = bootAfterOutage({ hasRealTimeClock: true });
    assert.deepEqual(unit.getActionTimes(), ['2027-01-04T20:30:00Z']);
  });

  test('does not trust a real-time clock that has reset', async () => {
    const unit = startUnit({ hasRealTimeClock: true, timers: [{ ...retractTimer, savedAt: 0 }] });
    await unit.feedSamples(20);
    unit.advanceTime(MINUTE_MS);
    unit.runs.length = 0;
    unit.clock.setSystemTime(new Date('2000-01-01T00:00Z'));
    unit.cyclePower();
    unit.advanceTime(24 * HOUR_MS);
    assert.deepEqual(unit.runs, []);
  });

  test('finishes the move when the power is cut at 20:00:05', () => {
    const unit = startUnit({ positionPct: 100, timers: [retractTimer] });
    unit.advanceTo('2027-01-04T20:00:05Z');
    unit.cyclePower();
    unit.advanceTime(MINUTE_MS);
    assert.equal(unit.actuator.getPosition(), 0);
  });

  test('runs only the latest missed occurrence', () => {
    const timers = [buildTimer({ time: '20:10', targetPct: 40 }), retractTimer];
    const unit = bootAfterOutage({ timers });
    unit.connectToServer();
    unit.advanceTime(HOUR_MS);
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
      unit.connectToServer();
      unit.advanceTime(HOUR_MS);
      assert.deepEqual(unit.runs, []);
    });
  }

  test('skips a timer that was deleted meanwhile', () => {
    const unit = bootAfterOutage();
    unit.connectToServer({ timers: [] });
    unit.advanceTime(HOUR_MS);
    assert.deepEqual(unit.runs, []);
  });

  test('skips an occurrence that a manual command has followed', () => {
    const unit = bootAfterOutage();
    unit.synchronizeTime();
    unit.moveTo(70);
    unit.advanceTime(HOUR_MS);
    assert.equal(unit.actuator.getPosition(), 70);
  });

  test('skips a deleted timer also when the first connection drops before its configuration', () => {
    const unit = bootAfterOutage();
    unit.synchronizeTime();
    unit.advanceTime(1000);
    unit.connectToServer({ timers: [] });
    unit.advanceTime(HOUR_MS);
    assert.deepEqual(unit.runs, []);
  });

  test('does not start the motor after a Stop that arrives before the configuration', () => {
    const unit = bootAfterOutage();
    unit.synchronizeTime();
    unit.sendCommand('stop');
    unit.applyConfig();
    unit.advanceTime(HOUR_MS);
    assert.deepEqual(unit.runs, []);
  });

  for (const [eventTime, expectedPct] of Object.entries({ '19:59': 0, '20:30': 80 })) {
    test(`ends at ${expectedPct}% if an event fired at ${eventTime}, with the time unknown`, async () => {
      const unit = bootAfterOutage({
        events: [buildEvent()],
        bootTime: `2027-01-04T${eventTime}Z`,
      });
      unit.clock.setSystemTime(0);
      unit.cyclePower();
      await unit.feedSamples(29);
      unit.advanceTo('2027-01-04T20:40Z');
      assert.equal(unit.actuator.getPosition(), 80);
      unit.connectToServer();
      unit.advanceTime(HOUR_MS);
      assert.equal(unit.actuator.getPosition(), expectedPct);
    });
  }
});
