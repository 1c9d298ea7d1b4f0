import { MAX_RULE_COUNT } from './limits.js';

/** Every refusal by its `code`. `field` is the input that a form shows the message beside. */
export const ERRORS = {
  malformed_request: { status: 400, message: 'The request could not be read' },
  unauthorized: { status: 401, message: 'Sign in again' },
  credentials_incorrect: { status: 401, message: 'E-mail or password incorrect' },
  foreign_origin: { status: 403, message: 'This request came from another site' },
  not_found: { status: 404, message: 'Not found' },
  unit_not_found: { status: 404, message: 'Unit not found', field: 'serial' },
  stale_version: { status: 409, message: 'Changed elsewhere; reloaded' },
  body_too_large: { status: 413, message: 'The request is larger than 16 KB' },
  invalid_input: { status: 422, message: 'Some values are not valid' },
  code_incorrect: { status: 422, message: 'Code incorrect', field: 'code' },
  already_claimed: { status: 422, message: 'Already on another account', field: 'serial' },
  already_added: { status: 422, message: 'Already on your account', field: 'serial' },
  email_taken: { status: 422, message: 'This e-mail already has an account', field: 'email' },
  password_incorrect: { status: 422, message: 'Password incorrect', field: 'password' },
  reset_link_invalid: { status: 422, message: 'This link has expired or was already used' },
  duplicate_timer: { status: 422, message: 'A timer already exists at this time', field: 'time' },
  duplicate_threshold: {
    status: 422,
    message: 'An event already exists at this temperature',
    field: 'thresholdC',
  },
  event_limit: { status: 422, message: `A unit holds at most ${MAX_RULE_COUNT} thermostat events` },
  timer_limit: { status: 422, message: `A unit holds at most ${MAX_RULE_COUNT} timers` },
  rate_limited: { status: 429, message: 'Too many attempts. Try again later.' },
  internal_error: { status: 500, message: 'Something went wrong. Try again.' },
  unavailable: { status: 503, message: 'Pushrod is unavailable. Try again in a moment.' },
  no_connection: { status: 0, message: 'No connection' },
};

/** Thrown by the server's services, and by the app's client for the same response. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor(code, fields) {
    const { status, message, field } = ERRORS[code];
    super(message);
    this.code = code;
    this.status = status;
    this.fields = fields ?? (field && { [field]: message });
  }
}

/** One message per input field, in i18next's format. `min` and `max` come from LIMITS. */
export const FIELD_MESSAGES = {
  email: 'Enter an e-mail address, like ann@example.com',
  password: 'Enter a password of {{min}} to {{max}} characters',
  tempUnit: 'Choose C or F',
  serial: 'Enter the 12 characters of the serial (0–9, A–F)',
  code: 'Enter the 8 digits of the claim code',
  name: 'Enter a name of {{min}} to {{max}} characters',
  strokeTimeS: 'Enter whole seconds from {{min}} to {{max}}',
  maxRunS: 'Enter whole seconds from {{min}} to {{max}}',
  tempOffsetC: 'Enter an offset from {{min}} to {{max}} {{unit}}',
  timeZone: 'Choose a time zone, like Europe/London',
  invert: 'Choose true or false',
  kind: 'Choose extend, retract, position or stop',
  action: 'Choose extend, retract or position',
  targetPct: 'Enter a position from {{min}} to {{max}}%',
  direction: 'Choose rise or fall',
  thresholdC: 'Enter a threshold from {{min}} to {{max}} {{unit}}',
  hysteresisC: 'Enter a hysteresis from {{min}} to {{max}} {{unit}}',
  time: 'Enter a time from 00:00 to 23:59',
  days: 'Choose at least one weekday',
  mode: 'Choose latching or timed',
  durationS: 'Enter a duration of {{min}} to {{max}} whole seconds',
  enabled: 'Choose true or false',
  version: 'Send the version of the record that you read',
  id: 'Send a UUID',
  issuedAt: 'Send an ISO 8601 time with its UTC offset',
  range: 'Choose 24h, 7d or 30d',
  limit: 'Send an integer from {{min}} to {{max}}',
  before: 'Send the id of a command',
};
