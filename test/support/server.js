import { createLogger } from '../../server/logger.js';
import { createServer } from '../../server/server.js';
import { signUp } from './account.js';
import { createTestDatabase } from './database.js';

export const getBrokerUrl = (serverUrl) => `${serverUrl.replace('http', 'ws')}/mqtt`;

/** Runs the server in this process, on its own database and a free port. Takes its options. */
export async function startTestServer(options) {
  const database = await createTestDatabase();
  const logLines = [];
  const logger = createLogger({ write: (line) => logLines.push(line) });
  const serverOptions = { databaseUrl: database.url, logger, ...options };
  let server = await createServer(serverOptions);

  return {
    url: server.url,
    brokerUrl: getBrokerUrl(server.url),
    databaseUrl: database.url,
    logLines,
    get services() {
      return server.services;
    },
    signUp: () => signUp(server.url),
    provisionUnit: () => server.services.units.provisionUnit(),

    async restart() {
      await server.close();
      server = await createServer({ ...serverOptions, port: server.port });
    },

    async close() {
      await server.close();
      await database.drop();
    },
  };
}
