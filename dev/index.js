import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { createLogger, unwrapError } from '@pushrod/server/logger.js';
import { createServer } from '@pushrod/server/server.js';
import { Router } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import qrCode from 'qrcode-terminal';
import { createDatabase } from './database.js';
import { startMetro } from './metro.js';
import { findFreePort, findLanAddress } from './network.js';
import { ALL_UNITS, SPARE_UNIT, TEST_LOGIN } from './seed/data.js';
import { computeTemperature } from './seed/history.js';
import { seedDatabase } from './seed/index.js';
import { createSimulatedUnit } from './simulation/simulatedUnit.js';
import { createSimulatorRouter } from './simulator/router.js';

const DATABASE_NAME = 'pushrod_dev';
const STATE_DIRECTORY = join(import.meta.dirname, '.state');
const PORT = Number(process.env.PORT || 3000);

const units = [];
let server;
let isShuttingDown = false;

async function shutDown(errorMessage) {
  if (isShuttingDown) return;
  isShuttingDown = true;
  if (errorMessage) console.error(`\n${errorMessage}`);
  for (const unit of units) unit.close();
  await server?.close();
  process.exit(errorMessage ? 1 : 0);
}

// Fast Refresh evaluates code, which the server's content security policy forbids.
function removeSecurityPolicy(request, response, next) {
  response.removeHeader('Content-Security-Policy');
  next();
}

async function startServer({ host, metroPort }) {
  const metroProxy = createProxyMiddleware({ target: `http://localhost:${metroPort}` });
  const webClient = Router()
    .use('/simulator', createSimulatorRouter(units))
    .use(removeSecurityPolicy, metroProxy);
  return createServer({
    databaseUrl: await createDatabase(DATABASE_NAME),
    host,
    port: PORT,
    webClient,
    handleUpgrade: metroProxy.upgrade,
    logger: createLogger().child({}, { level: 'warn' }),
  }).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${PORT} is in use. Free it, or choose another: PORT=${PORT + 1} npm run dev`,
    );
  });
}

function startUnit({ name, serial, claimCode, secret, climate, offlineMs }) {
  const unit = createSimulatedUnit({
    brokerUrl: `ws://127.0.0.1:${server.port}/mqtt`,
    serial,
    secret,
    stateDirectory: join(STATE_DIRECTORY, serial),
    getTemperature: climate && (() => computeTemperature(climate, Date.now())),
    hasWifi: !offlineMs,
  });
  return { ...unit, name, claimCode };
}

function printInstructions(url, phoneUrl) {
  if (phoneUrl) qrCode.generate(phoneUrl, { small: true });
  console.log(`
Pushrod is ready. Ctrl-C stops it.

  App         ${url}
  Simulator   ${url}/simulator/
  Phone       ${phoneUrl ? `${phoneUrl} in Expo Go, or scan the code above` : 'npm run dev -- --lan'}
  Test login  ${TEST_LOGIN.email}, password ${TEST_LOGIN.password}
  Spare unit  serial ${SPARE_UNIT.serial}, claim code ${SPARE_UNIT.claimCode}
`);
}

for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) process.on(signal, () => shutDown());

try {
  const { values: flags } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const lanAddress = flags.lan && findLanAddress();
  const metroPort = await findFreePort();

  server = await startServer({ host: lanAddress ? '0.0.0.0' : '127.0.0.1', metroPort });
  await seedDatabase(server.services, STATE_DIRECTORY);
  units.push(...ALL_UNITS.map(startUnit));

  const url = `http://${lanAddress ?? 'localhost'}:${server.port}`;
  await startMetro({
    port: metroPort,
    apiUrl: url,
    lanAddress,
    onExit: (exitCode) => shutDown(exitCode && `Expo exited with code ${exitCode}`),
  });
  printInstructions(url, lanAddress && `exp://${lanAddress}:${metroPort}`);
} catch (error) {
  await shutDown(unwrapError(error).message);
}
