// The messages of docs/protocol.md. The schemas are zod's, not yup's, because the server validates
// every message of every unit, and yup would take longer than all its other work on one.
import { z } from 'zod';
import { ACTIONS, COMMAND_KINDS, DIRECTIONS, LIMITS, TIMER_MODES } from './limits.js';
import { TIME_PATTERN, TIME_ZONES } from './timers.js';

export const PROTOCOL_VERSION = 1;
export const KEEPALIVE_S = 15;
export const MAX_MESSAGE_BYTES = 64 * 1024;
export const MAX_BATCH_RECORD_COUNT = 100;

/** The `state` of a unit that has not reported yet. */
export const INITIAL_STATE = {
  configVersion: 0,
  motorState: 'stopped',
  positionPct: 0,
  targetPct: null,
  tempC: null,
  warnings: [],
  armedEventIds: [],
};

export const getUplinkTopic = (serial) => `units/${serial}/uplink`;
export const getDownlinkTopic = (serial) => `units/${serial}/downlink`;

const defineNumber = (name) => z.number().min(LIMITS[name].min).max(LIMITS[name].max);

const defineUnion = (shapesByType) =>
  z.discriminatedUnion(
    'type',
    Object.entries(shapesByType).map(([type, shape]) =>
      z.object({ type: z.literal(type), ...shape }),
    ),
  );

const uuid = z.guid().toLowerCase();
const counter = z.int().nonnegative();
const configVersion = z.int32().nonnegative();
const epochMs = z.int().min(0).max(Date.UTC(3000, 0));
const tempC = z.number().min(-60).max(130);
const positionPct = defineNumber('targetPct');
const targetPct = positionPct.nullable();

const rule = z.object({ id: uuid, action: z.enum(ACTIONS), targetPct });

const thermoEvent = rule.extend({
  direction: z.enum(DIRECTIONS),
  thresholdC: defineNumber('thresholdC'),
  hysteresisC: defineNumber('hysteresisC'),
});

const timer = rule.extend({
  time: z.string().regex(TIME_PATTERN),
  days: defineNumber('days').int(),
  mode: z.enum(TIMER_MODES),
  durationS: defineNumber('durationS').nullable(),
});

const settings = z.object({
  strokeTimeS: defineNumber('strokeTimeS'),
  invert: z.boolean(),
  maxRunS: defineNumber('maxRunS'),
  tempOffsetC: defineNumber('tempOffsetC'),
  timeZone: z.enum(TIME_ZONES),
});

const state = z.object({
  configVersion,
  motorState: z.enum(['stopped', 'extending', 'retracting']),
  positionPct,
  targetPct,
  tempC: tempC.nullable(),
  warnings: z.array(z.enum(['position_uncertain', 'run_limit', 'sensor_fault'])).max(3),
  armedEventIds: z.array(uuid),
});

export const uplinkSchema = defineUnion({
  handshake: {
    protocolVersion: z.literal(PROTOCOL_VERSION),
    firmware: z.string().regex(/^[ -~]{1,64}$/),
  },
  time_request: { requestId: counter },
  state_report: { state },
  command_ack: { id: uuid, failureReason: z.enum(['expired', 'superseded']).nullish(), state },
  // Records are validated one by one, so that an invalid one does not block its batch.
  record_batch: {
    deviceId: uuid,
    batchId: counter,
    records: z.array(z.unknown()).max(MAX_BATCH_RECORD_COUNT),
  },
});

export const downlinkSchema = defineUnion({
  config: {
    deviceId: uuid.nullable(),
    version: configVersion,
    settings: settings.nullable(),
    events: z.array(thermoEvent.extend({ revision: configVersion, startsArmed: z.boolean() })),
    timers: z.array(timer.extend({ savedAt: epochMs })),
  },
  time_response: { requestId: counter, serverTime: epochMs },
  command: {
    id: uuid,
    sequence: counter,
    kind: z.enum(COMMAND_KINDS),
    targetPct,
    deadline: epochMs,
  },
  record_ack: { batchId: counter },
});

const action = z.object({
  type: z.literal('action'),
  id: uuid,
  at: epochMs,
  kind: z.enum(ACTIONS),
  targetPct,
});

export const recordSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('reading'), at: epochMs, tempC }),
  z.discriminatedUnion('triggerType', [
    action.extend({ triggerType: z.literal('thermostat'), triggerSnapshot: thermoEvent }),
    action.extend({ triggerType: z.enum(['timer', 'timer_return']), triggerSnapshot: timer }),
  ]),
]);
