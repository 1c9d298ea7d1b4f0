import { createCommandHandler } from './commands.js';
import { createMotor } from './motor.js';
import { createRecorder } from './recorder.js';
import { createReporter } from './reporter.js';
import { createScheduler } from './scheduler.js';
import { restoreState } from './state.js';
import { createThermostat } from './thermostat.js';
import { createTimeSource } from './time.js';

const DEFAULT_SAMPLE_INTERVAL_MS = 2000;

/**
 * Starts a unit's control logic. Configurations, commands, states and records have the shapes of
 * docs/protocol.md.
 *
 * @param options.clock `globalThis`, or an object with its `Date`, `performance` and timeouts.
 * @param options.outputs `{extend, retract}`, each with `turnOn(durationMs)` and `turnOff()`.
 * @param options.sensor `readTemperature()` resolves to °C, or to null when the read failed.
 * @param options.storage Synchronous and durable: `loadState()`, `saveState(state)`,
 *   `appendRecords(records)`, `hasRecords()` and `clearRecords()`.
 * @param options.createId Returns a new UUID.
 * @param options.onStateChange Receives the state whenever a report is due.
 */
export function createController({
  clock,
  outputs,
  sensor,
  storage,
  createId,
  onStateChange,
  sampleIntervalMs = DEFAULT_SAMPLE_INTERVAL_MS,
  hasRealTimeClock = false,
}) {
  const state = restoreState(storage.loadState());
  const timeouts = new Set();
  let savedJson = JSON.stringify(state);
  let isClosed = false;

  const { lastRecordTime } = state.recorder;
  const time = createTimeSource({ clock, hasRealTimeClock, lastRecordTime });
  const recorder = createRecorder({ state, time, storage, createId, saveState });
  const motor = createMotor({ state, time, outputs, scheduleTransaction, saveState });
  const scheduler = createScheduler({ state, time, motor, scheduleTransaction, runRule });
  const thermostat = createThermostat({ state, time, recorder, onFire: fireEvent });
  const commandHandler = createCommandHandler({ time, motor, scheduler });
  const reportChanges = createReporter({ getState, scheduleTransaction, onStateChange });

  function getState() {
    const warnings = [
      state.motor.isPositionUncertain && 'position_uncertain',
      state.motor.hasHitRunLimit && 'run_limit',
      thermostat.hasSensorFault() && 'sensor_fault',
    ];
    return {
      configVersion: state.configVersion,
      ...motor.getState(),
      tempC: thermostat.getTemperature(),
      warnings: warnings.filter(Boolean),
      armedEventIds: state.events.filter(({ armed }) => armed).map(({ id }) => id),
    };
  }

  function saveState() {
    const json = JSON.stringify(state);
    if (json !== savedJson) storage.saveState(state);
    savedJson = json;
  }

  /** Every change runs through here, so it is stored before it is reported. */
  function runTransaction(changeState) {
    const result = changeState();
    saveState();
    recorder.flushRecords();
    reportChanges();
    return result;
  }

  /** Runs a transaction after `delayMs`. Returns a function that cancels it. */
  function scheduleTransaction(changeState, delayMs) {
    const timeout = clock.setTimeout(
      () => {
        timeouts.delete(timeout);
        runTransaction(changeState);
      },
      Math.max(0, Math.ceil(delayMs)),
    );
    timeouts.add(timeout);
    return () => timeouts.delete(timeout) && clock.clearTimeout(timeout);
  }

  function runRule(triggerType, rule, move = { kind: rule.action, targetPct: rule.targetPct }) {
    const { armed, revision, savedAt, ...triggerSnapshot } = rule;
    recorder.addAction({ ...move, triggerType, triggerSnapshot });
    motor.startMove({ ...move, isAutomatic: true });
  }

  function fireEvent(event) {
    scheduler.skipMissedOccurrences();
    scheduler.cancelReturns();
    runRule('thermostat', event);
  }

  async function takeSample() {
    const nextSampleUptime = time.getUptime() + sampleIntervalMs;
    const sensorTempC = await sensor.readTemperature();
    if (isClosed) return;
    runTransaction(() => thermostat.processSample(sensorTempC));
    scheduleTransaction(takeSample, nextSampleUptime - time.getUptime());
  }

  function changeClaim(deviceId) {
    // The outbox is cleared before the new id is stored, so no crash can hand it to a new owner.
    storage.clearRecords();
    thermostat.restartLog();
    state.deviceId = deviceId;
    state.motor.resumableMove = null;
    scheduler.cancelReturns();
  }

  function applyConfig({ deviceId, version, settings, events, timers }) {
    const previousSettings = state.settings;
    if (deviceId !== state.deviceId) changeClaim(deviceId);
    state.configVersion = version;
    state.settings = settings ?? previousSettings;
    state.timers = timers;
    thermostat.setEvents(events);
    scheduler.handleSettingsChange(previousSettings);
    motor.handleSettingsChange(previousSettings);
    scheduler.checkTimers();
  }

  function synchronizeTime({ serverTime, roundTripMs = 0 }) {
    const wasSynchronized = time.isSynchronized();
    const correctionMs = time.applyServerTime(serverTime, roundTripMs);
    if (correctionMs === null) return false;
    if (!wasSynchronized) recorder.backdateRecords(correctionMs);
    scheduler.handleTimeChange();
    return true;
  }

  runTransaction(() => {
    scheduler.restoreReturns();
    scheduler.checkTimers();
    if (!motor.getMove()) motor.resumeMove();
  });
  takeSample();

  return {
    getState,
    applyConfig: (config) => runTransaction(() => applyConfig(config)),

    /** Moves and timers wait for this. Returns false when `roundTripMs` is too long to accept. */
    synchronizeTime: (response) => runTransaction(() => synchronizeTime(response)),

    /** Returns `{failureReason}`, or null for a repeat, which gets no acknowledgement. */
    executeCommand: (command) => runTransaction(() => commandHandler.executeCommand(command)),

    /** Sequence numbers are comparable only within one connection. */
    resetCommandSequence: commandHandler.resetSequence,

    /** Converts an outbox entry to the record to send. Valid once the time is synchronized. */
    resolveRecord: recorder.resolveRecord,

    /** Turns the outputs off and stores the position. */
    close() {
      isClosed = true;
      motor.suspendMove();
      timeouts.forEach((timeout) => clock.clearTimeout(timeout));
      saveState();
    },
  };
}
