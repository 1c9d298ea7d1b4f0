import { unwrapError } from './logger.js';
import { createServer } from './server.js';
import { readSettings } from './settings.js';
import { createStaticWebClient } from './webClient.js';

const server = await createServer({ ...readSettings(), webClient: createStaticWebClient() }).catch(
  (error) => {
    console.error(unwrapError(error).message);
    process.exit(1);
  },
);
server.services.logger.info(`Listening on ${server.url}`);

await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
await server.close();
