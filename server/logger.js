import pino from 'pino';

/** An allowlist. A Drizzle error's message lists the SQL parameters; its cause's does not. */
function serializeError(error) {
  const { code, message, stack } = error.cause ?? error;
  return { code, message, stack };
}

export const createLogger = (destination) =>
  pino({ serializers: { err: serializeError } }, destination);
