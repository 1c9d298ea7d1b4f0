import { INITIAL_STATE } from '@pushrod/domain/protocol';
import { RANGE_DURATIONS_MS, summarizeReadings } from '@pushrod/domain/readings';
import { parseInput, thresholdSchema } from '@pushrod/domain/schemas';
import { countFirings } from '@pushrod/domain/thermostat';
import { createFakeCommands } from './commands.js';
import { createFakeConfig } from './config.js';
import { createId, formatTime } from './records.js';

/** The records that the server stores for one claim on `unit`. */
export function createFakeDevice({ unit, ownerId, name, timeZone, clock, publishMessage }) {
  const deviceId = createId();
  const state = { ...INITIAL_STATE, reportedAt: null };
  const readings = [];
  const commands = createFakeCommands({ deviceId, unit, clock, publishMessage });
  const onChange = unit.synchronizeConfig;
  const config = createFakeConfig({ deviceId, name, timeZone, state, clock, onChange });
  let revision = 0;

  function getDevice() {
    const { configVersion, armedEventIds, tempC, ...reportedFields } = state;
    const settings = config.getSettings();
    return {
      ...reportedFields,
      id: deviceId,
      serial: unit.serial,
      ownerId,
      name: settings.name,
      online: unit.hasWifi,
      lastSeen: state.reportedAt,
      firmware: '1.0.0',
      strokeTimeS: settings.strokeTimeS,
      lastTempC: tempC,
      pendingSync: config.hasPendingChanges(),
      version: settings.version,
      revision,
    };
  }

  const listReadings = (range) =>
    readings.filter(({ at }) => at >= clock.Date.now() - RANGE_DURATIONS_MS[range]);

  function storeRecord(record) {
    if (record.type === 'reading') return readings.push(record);
    commands.addAction(record);
    const event = config.findRule('events', record.triggerSnapshot.id);
    if (event) event.lastFiredAt = formatTime(record.at);
  }

  return {
    ...commands,
    ...config,
    id: deviceId,
    getDevice,
    getReadings: (range) => summarizeReadings(listReadings(range)),

    previewEvent(input) {
      const temperatures = listReadings('7d').map(({ tempC }) => tempC);
      return { firingCount: countFirings(parseInput(thresholdSchema, input), temperatures) };
    },

    receiveState(changes) {
      Object.assign(state, unit.hasWifi && { reportedAt: formatTime(clock.Date.now()) }, changes);
      revision = Math.max(revision + 1, clock.Date.now());
      publishMessage({ type: 'device', device: getDevice() });
      publishMessage({ type: 'config_changed', deviceId });
    },

    receiveRecords(records) {
      records.forEach(storeRecord);
      publishMessage({ type: 'readings_added', deviceId });
      publishMessage({ type: 'actions_added', deviceId });
    },
  };
}
