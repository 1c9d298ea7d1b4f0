import pino from 'pino';

/** A Drizzle error's message lists the SQL parameters; its cause's does not. */
export const unwrapError = (error) => error.cause ?? error;

/** An allowlist of the fields that hold no secret. */
function serializeError(error) {
  const { code, message, stack } = unwrapError(error);
  return { code, message, stack };
}

export const createLogger = (destination) =>
  pino({ serializers: { err: serializeError } }, destination);
