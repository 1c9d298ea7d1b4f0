import { randomUUID } from 'node:crypto';
import FakeTimers from '@sinonjs/fake-timers';
import { createController } from '@pushrod/device-agent/controller';
import { createInitialState } from '@pushrod/device-agent/controller/state';
import { COMMAND_TIMEOUT_MS, DEFAULT_SETTINGS } from '@pushrod/domain/limits';
import { recordSchema } from '@pushrod/domain/protocol';
import { createSimulatedActuator } from '../../../dev/simulation/actuator.js';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const SAMPLE_INTERVAL_MS = 2000;

/** Rise above 28 °C, hysteresis 1, move to 80%. */
export const buildEvent = (fields) => ({
  id: randomUUID(),
  direction: 'rise',
  thresholdC: 28,
  hysteresisC: 1,
  action: 'position',
  targetPct: fields?.action ? null : 80,
  revision: 1,
  startsArmed: true,
  ...fields,
});

/** Extend at 20:00 every day, latching unless it has a `durationS`. */
export const buildTimer = (fields) => ({
  id: randomUUID(),
  time: '20:00',
  days: 127,
  action: fields?.targetPct === undefined ? 'extend' : 'position',
  targetPct: null,
  mode: fields?.durationS ? 'timed' : 'latching',
  durationS: null,
  ...fields,
});

/**
 * The real controller on a fake clock, claimed and connected. `startTime` is a Monday by default,
 * and a `positionPct` of null starts it with nothing stored. It takes samples only from
 * `feedSamples`.
 */
export function startUnit({
  startTime = '2027-01-04T12:00:00Z',
  positionPct = 0,
  truePositionPct = positionPct,
  hasRealTimeClock,
  ...initialConfig
} = {}) {
  const clock = FakeTimers.createClock(new Date(startTime));
  const actuator = createSimulatedActuator({ clock, positionPct: truePositionPct });
  const savedTimes = new WeakMap();
  const config = { deviceId: randomUUID(), version: 0, events: [], timers: [] };
  const disk = {
    state: positionPct === null ? null : createInitialState({ positionPct }),
    records: [],
  };
  let serverTimeOffsetMs = Date.parse(startTime);
  let sequence = 0;
  let resolveSample = null;
  let controller;

  const storage = {
    loadState: () => structuredClone(disk.state),
    saveState: (state) => (disk.state = JSON.parse(JSON.stringify(state))),
    appendRecords: (records) => disk.records.push(...structuredClone(records)),
    hasRecords: () => disk.records.length > 0,
    clearRecords: () => (disk.records = []),
  };

  const observeOutput = (name) => ({
    ...actuator.outputs[name],
    turnOn(durationMs) {
      unit.runs.push([name, durationMs]);
      actuator.outputs[name].turnOn(durationMs);
    },
  });

  const unit = {
    clock,
    actuator,
    storage,
    /** Each activation of an output, as `[name, durationMs]`. */
    runs: [],
    reports: [],
    advanceTime: (durationMs) => clock.tick(durationMs),
    advanceTo: (time) => clock.tick(Date.parse(time) - unit.getServerTime()),
    getServerTime: () => serverTimeOffsetMs + clock.performance.now(),
    getState: () => controller.getState(),

    getRecords: (type) =>
      disk.records
        .map((entry) => recordSchema.parse(controller.resolveRecord(entry)))
        .filter((record) => record.type === type),

    getActionTimes: () =>
      unit.getRecords('action').map(({ at }) => new Date(at).toISOString().replace('.000', '')),

    startController() {
      controller = createController({
        clock,
        storage,
        hasRealTimeClock,
        outputs: { extend: observeOutput('extend'), retract: observeOutput('retract') },
        sensor: { readTemperature: () => new Promise((resolve) => (resolveSample = resolve)) },
        createId: randomUUID,
        onStateChange: (state) => unit.reports.push(state),
      });
    },

    shutDown: () => controller.close(),

    cutPower() {
      const { state } = disk;
      controller.close();
      disk.state = state;
    },

    cyclePower() {
      unit.cutPower();
      unit.startController();
    },

    synchronizeTime: (response) =>
      controller.synchronizeTime({ serverTime: unit.getServerTime(), ...response }),

    stepServerClock(time) {
      serverTimeOffsetMs += Date.parse(time) - unit.getServerTime();
      unit.synchronizeTime();
    },

    connectToServer(configChanges) {
      controller.resetCommandSequence();
      unit.synchronizeTime();
      unit.applyConfig(configChanges);
    },

    /** A timer object counts as saved when it is first passed. */
    applyConfig({ settings, ...changes } = {}) {
      Object.assign(config, changes, { version: config.version + 1 });
      config.settings = { ...DEFAULT_SETTINGS, ...config.settings, ...settings };
      const timers = config.timers.map((timer) => {
        if (!savedTimes.has(timer)) savedTimes.set(timer, unit.getServerTime());
        return { savedAt: savedTimes.get(timer), ...timer };
      });
      controller.applyConfig({ ...config, timers, settings: config.deviceId && config.settings });
    },

    sendCommand(kind, fields) {
      sequence += 1;
      const deadline = unit.getServerTime() + COMMAND_TIMEOUT_MS;
      return controller.executeCommand({ kind, targetPct: null, sequence, deadline, ...fields });
    },

    moveTo: (targetPct) => unit.sendCommand('position', { targetPct }),

    /** A null temperature is a failed read. */
    async feedSamples(...temperatures) {
      for (const tempC of temperatures) {
        if (!resolveSample) clock.tick(SAMPLE_INTERVAL_MS);
        resolveSample(tempC);
        resolveSample = null;
        await Promise.resolve();
      }
    },
  };

  unit.startController();
  unit.connectToServer(initialConfig);
  return unit;
}
