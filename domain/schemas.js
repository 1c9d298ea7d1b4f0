// The rules of every input, for the app's forms and the server's requests. Fields are `mixed`
// because yup's typed schemas cast '0x10' and [5] to numbers, and echo the value in their errors.
import moment from 'moment-timezone';
import { mixed, object, ValidationError } from 'yup';
import { ApiError, FIELD_MESSAGES } from './errors.js';
import { normalizeEmail, normalizeIdentifier, normalizeName, normalizeTime } from './input.js';
import {
  ACTIONS,
  COMMAND_KINDS,
  DEFAULT_SETTINGS,
  DIRECTIONS,
  LIMITS,
  TEMPERATURE_UNITS,
  TIMER_MODES,
} from './limits.js';
import { RANGE_DURATIONS_MS } from './readings.js';
import { TIME_PATTERN, TIME_ZONES } from './timers.js';

const DEFAULT_PAGE_SIZE = 50;
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const EMAIL_PATTERN = /^(?=.{0,254}$)[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const ISO_TIME_PATTERN = /^[12]\d{3}-\d\d-\d\dT[\d:.]+(Z|[+-][01]\d:[0-5]\d)$/;
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Cs}]/u;

export const isSerial = (text) => /^[\dA-F]{12}$/.test(text);
export const isUuid = (text) => UUID_PATTERN.test(text);

const isIsoTime = (text) =>
  ISO_TIME_PATTERN.test(text) &&
  !Number.isNaN(Date.parse(text)) &&
  moment(text, moment.ISO_8601).isValid();

const isWithinLimits = (name, value) => value >= LIMITS[name].min && value <= LIMITS[name].max;

function defineField(name, test) {
  const parameters = { ...LIMITS[name], unit: '°C' };
  const message = FIELD_MESSAGES[name].replace(/\{\{(\w+)\}\}/g, (_, key) => parameters[key]);
  return mixed().required(message).test({ name, message, test, skipAbsent: true });
}

function defineText(name, test, normalize = (text) => text) {
  const isText = (value) => typeof value === 'string';
  const isValid = (value) => isText(value) && !UNPRINTABLE_PATTERN.test(value) && test(value);
  return defineField(name, isValid).transform((value) =>
    isText(value) ? normalize(value) : value,
  );
}

const defineChoice = (name, choices) => defineField(name, (value) => choices.includes(value));

const defineNumber = (name, isNumber = Number.isFinite) =>
  defineField(name, (value) => isNumber(value) && isWithinLimits(name, value));

const defineInteger = (name) => defineNumber(name, Number.isInteger);

const definePattern = (name, pattern, normalize) =>
  defineText(name, (text) => pattern.test(text), normalize);

const defineBoundedText = (name, normalize) =>
  defineText(name, (text) => isWithinLimits(name, [...text].length), normalize);

const defineUuid = (name) => defineText(name, isUuid, (text) => text.toLowerCase());

/** `field` is required when the sibling field has `siblingValue`, and is null otherwise. */
function requireWhen(siblingName, siblingValue, field) {
  const message = `Leave this empty unless ${siblingName} is ${siblingValue}`;
  const nullField = mixed()
    .nullable()
    .default(null)
    .test('null', message, (value) => value === null);
  return mixed().when(siblingName, ([value]) => (value === siblingValue ? field : nullField));
}

const parseQueryInteger = (value) =>
  typeof value === 'string' && /^\d+$/.test(value) ? Number(value) : value;

const name = defineBoundedText('name', normalizeName);
const version = defineField('version', Number.isSafeInteger);
const email = definePattern('email', EMAIL_PATTERN, normalizeEmail);
const normalizePassword = (text) => text.normalize('NFKC');

const ruleFields = {
  action: defineChoice('action', ACTIONS),
  targetPct: requireWhen('action', 'position', defineNumber('targetPct')),
  enabled: defineChoice('enabled', [true, false]).default(true),
};

export const newPasswordSchema = object({
  password: defineBoundedText('password', normalizePassword),
});
export const passwordSchema = object({
  password: defineText('password', (text) => text !== '', normalizePassword),
});
export const signUpSchema = newPasswordSchema.shape({ email });
export const signInSchema = passwordSchema.shape({ email });
export const userSchema = object({ tempUnit: defineChoice('tempUnit', TEMPERATURE_UNITS) });

export const claimSchema = object({
  serial: defineText('serial', isSerial, normalizeIdentifier),
  code: definePattern('code', /^\d{8}$/, normalizeIdentifier),
  name,
  timeZone: defineChoice('timeZone', TIME_ZONES).default(DEFAULT_SETTINGS.timeZone),
});

export const settingsSchema = object({
  name,
  strokeTimeS: defineInteger('strokeTimeS'),
  invert: defineChoice('invert', [true, false]),
  maxRunS: defineInteger('maxRunS'),
  tempOffsetC: defineNumber('tempOffsetC'),
  timeZone: defineChoice('timeZone', TIME_ZONES),
});

export const commandSchema = object({
  kind: defineChoice('kind', COMMAND_KINDS),
  targetPct: requireWhen('kind', 'position', defineNumber('targetPct')),
  id: defineUuid('id').notRequired(),
  issuedAt: defineText('issuedAt', isIsoTime).notRequired(),
});

export const thresholdSchema = object({
  direction: defineChoice('direction', DIRECTIONS),
  thresholdC: defineNumber('thresholdC'),
  hysteresisC: defineNumber('hysteresisC'),
});

export const thermoEventSchema = thresholdSchema.shape(ruleFields);

export const timerSchema = object({
  time: definePattern('time', TIME_PATTERN, normalizeTime),
  days: defineInteger('days'),
  mode: defineChoice('mode', TIMER_MODES),
  durationS: requireWhen('mode', 'timed', defineInteger('durationS')),
  ...ruleFields,
});

export const versionSchema = object({ version });
export const deleteQuerySchema = object({
  version: version.transform(parseQueryInteger).optional(),
});
export const readingsQuerySchema = object({
  range: defineChoice('range', Object.keys(RANGE_DURATIONS_MS)).default('24h'),
});
export const commandsQuerySchema = object({
  limit: defineInteger('limit').transform(parseQueryInteger).default(DEFAULT_PAGE_SIZE),
  before: defineUuid('before').optional(),
});

// No field takes an object, and yup would treat some as its own references. Every field refuses NaN.
const replaceObject = (value) => (value && typeof value === 'object' ? NaN : value);

/** Returns the fields that `schema` declares, normalized, or throws `invalid_input`. */
export function parseInput(schema, input) {
  const entries = Object.keys(schema.fields).map((key) => [key, replaceObject(input?.[key])]);
  try {
    return schema.validateSync(Object.fromEntries(entries), { abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields = error.inner.map(({ path, message }) => [path, message]);
    throw new ApiError('invalid_input', Object.fromEntries(fields));
  }
}
