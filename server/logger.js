import pino from 'pino';

// The serializers are allowlists: headers, query strings and bodies hold secrets, and so does a
// Drizzle error, whose message lists the SQL parameters. Its cause does not.
const serializers = {
  req: ({ method, originalUrl }) => ({ method, path: originalUrl.split('?')[0] }),
  res: ({ statusCode }) => ({ statusCode }),
  err(error) {
    const { code, message, stack } = error.cause ?? error;
    return { code, message, stack };
  },
};

export const createLogger = (destination) => pino({ serializers }, destination);

function getLogLevel(request, { statusCode }) {
  if (statusCode >= 500) return 'error';
  return statusCode >= 400 ? 'info' : 'silent';
}

export const requestLogOptions = {
  serializers,
  wrapSerializers: false,
  customLogLevel: getLogLevel,
};
