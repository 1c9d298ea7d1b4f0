import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseTemperature } from '@pushrod/device-agent/drivers/sensor';
import { formatSensorFile } from './support/sensorFile.js';
import {
  buildEvent,
  buildTimer,
  MINUTE_MS,
  SAMPLE_INTERVAL_MS,
  startUnit,
} from './support/unit.js';

const getLoggedTemperatures = (unit) => unit.getRecords('reading').map(({ tempC }) => tempC);
const getFiredTargets = (unit) => unit.getRecords('action').map(({ targetPct }) => targetPct);

/** Feeds `temperatures`, and returns the indexes of those that fired an event. */
async function findFiringIndexes(unit, temperatures) {
  const indexes = [];
  for (const [index, tempC] of temperatures.entries()) {
    const actionCount = unit.getRecords('action').length;
    await unit.feedSamples(tempC);
    if (unit.getRecords('action').length > actionCount) indexes.push(index);
  }
  return indexes;
}

describe('firing', () => {
  const cases = [
    [{}, [28.0, 28.1, 27.9, 28.1, 27.0, 28.1, 26.9, 28.1], [1, 7]],
    [{ thresholdC: 28.1, hysteresisC: 0.7 }, [28.2, 27.4, 28.2], [0]],
    [{ hysteresisC: 2 }, [28, 28.004, 28.01, 26, 29, 25.99, 29], [2, 6]],
    [{ direction: 'fall', thresholdC: 5 }, [5, 4.9, 6, 4.9, 6.1, 4.9], [1, 5]],
  ];
  for (const [fields, temperatures, expectedIndexes] of cases) {
    test(`${temperatures.join(', ')} fires at indexes ${expectedIndexes.join(', ')}`, async () => {
      const unit = startUnit({ events: [buildEvent(fields)] });
      assert.deepEqual(await findFiringIndexes(unit, temperatures), expectedIndexes);
    });
  }

  test('moves the actuator and records the rule as it was', async () => {
    const event = buildEvent();
    const unit = startUnit({ events: [event] });
    await unit.feedSamples(29);
    unit.applyConfig({ events: [] });
    unit.advanceTime(MINUTE_MS);

    const { revision, startsArmed, ...expectedSnapshot } = event;
    const [{ triggerType, triggerSnapshot }] = unit.getRecords('action');
    assert.equal(triggerType, 'thermostat');
    assert.deepEqual(triggerSnapshot, expectedSnapshot);
    assert.equal(unit.actuator.getPosition(), 80);
  });

  test('compares and logs the temperature with the offset applied', async () => {
    const unit = startUnit({ events: [buildEvent()], settings: { tempOffsetC: -1.5 } });
    assert.deepEqual(await findFiringIndexes(unit, [29.5, 29.6]), [1]);
    assert.deepEqual(getLoggedTemperatures(unit), [28, 28.1]);
  });

  test('of several events, all disarm and only the nearest moves', async () => {
    const unit = startUnit({
      events: [buildEvent({ thresholdC: 24, targetPct: 30 }), buildEvent()],
    });
    await unit.feedSamples(20);
    unit.cyclePower();
    await unit.feedSamples(31, 31);
    assert.deepEqual(unit.runs, [['extend', 16_000]]);
    assert.deepEqual(unit.getState().armedEventIds, []);
  });

  test('the rise event wins a tie', async () => {
    const fallEvent = buildEvent({ direction: 'fall', thresholdC: 30, targetPct: 10 });
    const unit = startUnit({ events: [fallEvent, buildEvent()] });
    await unit.feedSamples(29);
    assert.deepEqual(getFiredTargets(unit), [80]);
  });
});

describe('armed state', () => {
  test('an event saved past its threshold waits until it has re-armed', async () => {
    const unit = startUnit({ events: [buildEvent({ startsArmed: false })] });
    assert.deepEqual(await findFiringIndexes(unit, [35, 26.9, 35]), [2]);
  });

  test('a changed event, and one that is enabled again, start armed', async () => {
    const event = buildEvent();
    const unit = startUnit({ events: [event] });
    await unit.feedSamples(29, 27.5);
    const changedEvent = { ...event, targetPct: 60, revision: 2 };
    unit.applyConfig({ events: [changedEvent] });
    await unit.feedSamples(29, 27.5);
    unit.applyConfig({ events: [] });
    unit.applyConfig({ events: [changedEvent] });
    await unit.feedSamples(29);
    assert.deepEqual(getFiredTargets(unit), [80, 60, 60]);
  });

  test('a manual move holds through a restart, a reconnect and other edits', async () => {
    const event = buildEvent();
    const unit = startUnit({ events: [event] });
    await unit.feedSamples(29);
    unit.moveTo(20);
    unit.advanceTime(MINUTE_MS);
    unit.cyclePower();
    await unit.feedSamples(27.5, 28.5);
    unit.connectToServer({
      events: [buildEvent({ thresholdC: 40 }), event],
      settings: { maxRunS: 90 },
    });
    await unit.feedSamples(28.5);
    unit.advanceTime(MINUTE_MS);
    assert.deepEqual(getFiredTargets(unit), [80]);
    assert.equal(unit.actuator.getPosition(), 20);
  });
});

describe('failed reads', () => {
  test('neither fire an event nor reach the log, whatever the offset', async () => {
    const unit = startUnit({
      events: [buildEvent(), buildEvent({ direction: 'fall', thresholdC: 5 })],
      settings: { tempOffsetC: -5 },
    });
    const files = [20, 85, 20, null, 20].map((tempC) => (tempC ? formatSensorFile(tempC) : ''));
    assert.deepEqual(await findFiringIndexes(unit, files.map(parseTemperature)), []);
    assert.deepEqual(getLoggedTemperatures(unit), [15]);
  });

  test('are distinct from a real 0 °C', async () => {
    const unit = startUnit({ events: [buildEvent({ direction: 'fall', thresholdC: 5 })] });
    assert.deepEqual(await findFiringIndexes(unit, [null, 0]), [1]);
    assert.deepEqual(getLoggedTemperatures(unit), [0]);
    assert.equal(unit.reports.at(-1).tempC, 0);
  });

  test('are a sensor fault from the fifth in a row until a valid one', async () => {
    const unit = startUnit();
    const getSensorReport = () => [unit.reports.at(-1).tempC, unit.reports.at(-1).warnings];
    await unit.feedSamples(null, null, 20, null, null, null, null);
    assert.deepEqual(getSensorReport(), [20, []]);
    await unit.feedSamples(null);
    assert.deepEqual(getSensorReport(), [null, ['sensor_fault']]);
    await unit.feedSamples(20);
    assert.deepEqual(getSensorReport(), [20, []]);
  });

  test('leave commands and timers working', async () => {
    const unit = startUnit({ timers: [buildTimer({ time: '12:05' })] });
    await unit.feedSamples(null, null, null, null, null);
    unit.moveTo(50);
    unit.advanceTime(MINUTE_MS);
    assert.equal(unit.actuator.getPosition(), 50);
    unit.advanceTime(5 * MINUTE_MS);
    assert.equal(unit.actuator.getPosition(), 100);
  });
});

describe('logging', () => {
  test('the 0.5 °C step counts from the last logged reading', async () => {
    const unit = startUnit();
    await unit.feedSamples(15.9, 16.1, 16.3, 16.4, 16.0, 15.9);
    assert.deepEqual(getLoggedTemperatures(unit), [15.9, 16.4, 15.9]);
  });

  test('a steady temperature is logged every 5 minutes', async () => {
    const unit = startUnit();
    const startTime = unit.getServerTime();
    await unit.feedSamples(...Array((12 * MINUTE_MS) / SAMPLE_INTERVAL_MS).fill(20));
    const minutes = unit.getRecords('reading').map(({ at }) => (at - startTime) / MINUTE_MS);
    assert.deepEqual(minutes, [0, 5, 10]);
  });

  test('the sample that fires an event is always logged', async () => {
    const unit = startUnit({ events: [buildEvent()] });
    await unit.feedSamples(27.9, 28, 28.1, 28.2);
    assert.deepEqual(getLoggedTemperatures(unit), [27.9, 28.1]);
  });

  test('the temperature is reported 0.1 °C from the last reported value', async () => {
    const unit = startUnit();
    unit.reports.length = 0;
    await unit.feedSamples(20, 20.06, 20.1, 20.04, 20);
    assert.deepEqual(
      unit.reports.map(({ tempC }) => tempC),
      [20, 20.1, 20],
    );
  });

  test('a sample that changes nothing writes nothing', async (t) => {
    const unit = startUnit({ events: [buildEvent()], timers: [buildTimer()] });
    await unit.feedSamples(20, 20);
    const saveState = t.mock.method(unit.storage, 'saveState');
    await unit.feedSamples(...Array(100).fill(20.2));
    unit.synchronizeTime();
    assert.equal(saveState.mock.callCount(), 0);
  });
});
