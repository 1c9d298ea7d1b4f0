import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { buildEvent, buildTimer, HOUR_MS, MINUTE_MS, startUnit } from './support/unit.js';

const getReadingTimes = (unit) => unit.getRecords('reading').map(({ at }) => at);

const assertIncreasing = (times) =>
  assert.deepEqual(
    times,
    [...new Set(times)].sort((a, b) => a - b),
  );

/** Boots an hour later with a wrong system clock, logs one reading, and returns its true time. */
async function logReadingOffline(unit, systemTime) {
  unit.cutPower();
  unit.advanceTime(HOUR_MS);
  unit.clock.setSystemTime(new Date(systemTime));
  unit.startController();
  unit.advanceTime(MINUTE_MS);
  await unit.feedSamples(20);
  return unit.getServerTime();
}

describe('record times', () => {
  for (const systemTime of ['1970-01-01', '2099-01-01']) {
    test(`are back-dated once the time is known, from a system clock at ${systemTime}`, async () => {
      const unit = startUnit();
      const offlineTime = await logReadingOffline(unit, systemTime);
      unit.advanceTime(HOUR_MS);
      unit.connectToServer();
      await unit.feedSamples(25);
      assert.deepEqual(getReadingTimes(unit), [offlineTime, unit.getServerTime()]);
    });

    test(`keep their order over boots at ${systemTime} that never learn the time`, async () => {
      const unit = startUnit();
      await unit.feedSamples(20);
      await logReadingOffline(unit, systemTime);
      await logReadingOffline(unit, systemTime);
      const lastTime = await logReadingOffline(unit, systemTime);
      unit.connectToServer();
      assertIncreasing(getReadingTimes(unit));
      assert.equal(getReadingTimes(unit)[3], lastTime);
    });
  }

  test('do not change with a later restart or clock correction', async () => {
    const unit = startUnit();
    const offlineTime = await logReadingOffline(unit, '1970-01-01');
    unit.connectToServer();
    unit.stepServerClock('2027-02-01T00:00Z');
    await logReadingOffline(unit, '2099-01-01');
    unit.connectToServer();
    assert.equal(getReadingTimes(unit)[0], offlineTime);
  });

  test('of a boot that never learns the time continue from the last record', async () => {
    const unit = startUnit();
    const firstTime = await logReadingOffline(unit, '1970-01-01');
    unit.connectToServer();
    await logReadingOffline(unit, '1970-01-01');
    unit.cyclePower();
    unit.connectToServer();
    assert.deepEqual(getReadingTimes(unit), [firstTime, firstTime + MINUTE_MS]);
  });

  test('stay unique when the clock steps back by one sample interval', async () => {
    const unit = startUnit({ startTime: '2027-01-04T12:00:00Z' });
    await unit.feedSamples(20);
    unit.stepServerClock('2027-01-04T11:59:58Z');
    await unit.feedSamples(21, 22);
    assertIncreasing(getReadingTimes(unit));
  });
});

describe('a crash during a firing', () => {
  const crashPoints = {
    'before the state is stored': ['saveState', false],
    'after the state is stored': ['saveState', true],
    'before the outbox append': ['appendRecords', false],
    'after the outbox append': ['appendRecords', true],
  };
  for (const [crashPoint, [methodName, isWriteComplete]] of Object.entries(crashPoints)) {
    test(`${crashPoint} neither loses nor doubles it`, async (t) => {
      const unit = startUnit();
      const writeValue = unit.storage[methodName];
      function crashDuringWrite(value) {
        if (isWriteComplete) writeValue(value);
        throw new Error('Crash');
      }
      t.mock.method(unit.storage, methodName, crashDuringWrite, { times: 1 });
      const timer = buildTimer({ time: '12:00', targetPct: 80 });
      assert.throws(() => unit.applyConfig({ timers: [timer] }), /Crash/);

      unit.cyclePower();
      unit.connectToServer();
      unit.advanceTime(MINUTE_MS);
      const distinctActions = new Set(unit.getRecords('action').map(({ id, at }) => id + at));
      assert.equal(distinctActions.size, 1);
      assert.equal(unit.actuator.getPosition(), 80);
    });
  }

  test('the first stored state in which an event is disarmed also holds its firing', async (t) => {
    const unit = startUnit({ events: [buildEvent()] });
    const storedStates = [];
    t.mock.method(unit.storage, 'saveState', (state) => storedStates.push(structuredClone(state)));
    await unit.feedSamples(29);
    const [action] = unit.getRecords('action');
    unit.cutPower();
    t.mock.restoreAll();

    unit.storage.saveState(storedStates.find(({ events }) => !events[0].armed));
    unit.storage.clearRecords();
    unit.startController();
    await unit.feedSamples(29);
    assert.deepEqual(unit.getRecords('action'), [action]);
  });
});

describe('a change of claim', () => {
  test('drops the outbox and the pending return, and keeps the position', async () => {
    const unit = startUnit({ timers: [buildTimer({ time: '12:00', durationS: 600 })] });
    unit.advanceTime(MINUTE_MS);
    await unit.feedSamples(20);
    unit.applyConfig({ deviceId: randomUUID(), timers: [] });
    unit.advanceTime(HOUR_MS);
    unit.cyclePower();
    assert.equal(unit.storage.hasRecords(), false);
    assert.equal(unit.getState().positionPct, 100);
  });

  test('drops a move that would be resumed', async () => {
    const unit = startUnit({ events: [buildEvent()] });
    await unit.feedSamples(29);
    unit.applyConfig({ deviceId: null, events: [] });
    unit.cyclePower();
    unit.advanceTime(MINUTE_MS);
    assert.equal(unit.runs.length, 1);
  });

  test('an unclaimed unit keeps its settings and records nothing until it is claimed', async () => {
    const unit = startUnit({ settings: { tempOffsetC: 2 } });
    unit.applyConfig({ deviceId: null });
    await unit.feedSamples(20);
    assert.equal(unit.getState().tempC, 22);
    assert.equal(unit.storage.hasRecords(), false);

    unit.applyConfig({ deviceId: randomUUID() });
    await unit.feedSamples(20);
    assert.deepEqual(getReadingTimes(unit), [unit.getServerTime()]);
  });
});
