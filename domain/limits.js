export const COMMAND_TIMEOUT_MS = 10_000;
export const MAX_RULE_COUNT = 50;

/** Inclusive bounds by field name. For `name` and `password` they count characters. */
export const LIMITS = {
  name: { min: 1, max: 32 },
  password: { min: 8, max: 128 },
  targetPct: { min: 0, max: 100 },
  thresholdC: { min: -20, max: 80 },
  hysteresisC: { min: 0.5, max: 10 },
  days: { min: 1, max: 127 },
  durationS: { min: 1, max: 86_400 },
  strokeTimeS: { min: 1, max: 600 },
  maxRunS: { min: 1, max: 3600 },
  tempOffsetC: { min: -5, max: 5 },
  limit: { min: 1, max: 200 },
};

export const ACTIONS = ['extend', 'retract', 'position'];
export const COMMAND_KINDS = [...ACTIONS, 'stop'];
export const DIRECTIONS = ['rise', 'fall'];
export const TIMER_MODES = ['latching', 'timed'];
export const TEMPERATURE_UNITS = ['C', 'F'];

export const DEFAULT_SETTINGS = {
  strokeTimeS: 20,
  invert: false,
  maxRunS: 60,
  tempOffsetC: 0,
  timeZone: 'UTC',
};
