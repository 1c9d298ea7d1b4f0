// Database rows as the HTTP API and the unit protocol show them.
import { DEFAULT_SETTINGS } from '@pushrod/domain/limits';

const SETTINGS_KEYS = Object.keys(DEFAULT_SETTINGS);
const EVENT_KEYS = ['id', 'direction', 'thresholdC', 'hysteresisC', 'action', 'targetPct'];
const TIMER_KEYS = ['id', 'time', 'days', 'action', 'targetPct', 'mode', 'durationS'];
const RULE_KEYS = ['deviceId', 'enabled', 'version'];

const pickKeys = (row, keys) => Object.fromEntries(keys.map((key) => [key, row[key]]));
const isPendingSync = (record, unit) => unit.state.configVersion < record.firstConfigVersion;

export const serializeUser = (user) =>
  pickKeys(user, ['id', 'email', 'tempUnit', 'createdAt', 'version']);

export const serializeCommand = ({ sequence, ...command }) => command;

export function serializeDevice(device, unit) {
  const { state } = unit;
  const online = unit.connectionId !== null;
  return {
    id: device.id,
    serial: device.serial,
    ownerId: device.ownerId,
    name: device.name,
    online,
    lastSeen: unit.lastSeen,
    firmware: unit.firmware,
    // A move that was last reported by a unit that is now offline may have ended long ago.
    motorState: online ? state.motorState : 'stopped',
    targetPct: online ? state.targetPct : null,
    positionPct: state.positionPct,
    reportedAt: unit.reportedAt,
    strokeTimeS: device.strokeTimeS,
    lastTempC: state.tempC,
    warnings: state.warnings,
    pendingSync: state.configVersion !== unit.configVersion,
    version: device.version,
    revision: unit.revision,
  };
}

export const serializeSettings = (device, unit) => ({
  deviceId: device.id,
  ...pickKeys(device, ['name', ...SETTINGS_KEYS, 'version']),
  pendingSync: isPendingSync(device, unit),
});

export function serializeThermoEvent(event, unit) {
  const pendingSync = isPendingSync(event, unit);
  const isArmed = pendingSync ? event.startsArmed : unit.state.armedEventIds.includes(event.id);
  return {
    ...pickKeys(event, [...EVENT_KEYS, ...RULE_KEYS, 'lastFiredAt']),
    armed: event.enabled && isArmed,
    pendingSync,
  };
}

export const serializeTimer = (timer, unit) => ({
  ...pickKeys(timer, [...TIMER_KEYS, ...RULE_KEYS]),
  pendingSync: isPendingSync(timer, unit),
});

export function serializeConfig({ configVersion, device }) {
  const listEnabled = (rules = []) => rules.filter(({ enabled }) => enabled);
  return {
    type: 'config',
    deviceId: device && device.id,
    version: configVersion,
    settings: device && pickKeys(device, SETTINGS_KEYS),
    events: listEnabled(device?.events).map((event) => ({
      ...pickKeys(event, [...EVENT_KEYS, 'startsArmed']),
      revision: event.firstConfigVersion,
    })),
    timers: listEnabled(device?.timers).map((timer) => ({
      ...pickKeys(timer, TIMER_KEYS),
      savedAt: timer.savedAt.getTime(),
    })),
  };
}
