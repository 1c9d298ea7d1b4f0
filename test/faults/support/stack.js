import pg from 'pg';
import { writeAgentConfig } from '../../device-agent/support/agentFiles.js';
import { claimUnit, signUp } from '../../support/account.js';
import { createTestDatabase } from '../../support/database.js';
import { provisionUnits, startProcess, startServerProcess } from '../../support/process.js';
import { waitUntil } from '../../support/wait.js';
import { startMqttRelay } from './mqttRelay.js';
import { startSensorFeed } from './sensorFeed.js';
import { startTcpProxy } from './tcpProxy.js';

const RECOVERY_TIMEOUT_MS = 60_000;
const SAMPLE_INTERVAL_MS = 250;
const TRACE_MODULE_URL = new URL('traceOutputs.js', import.meta.url).href;

/** Retracts, while manual moves only extend, so that each run's output shows its kind of cause. */
export const FIRING_EVENT = {
  direction: 'rise',
  thresholdC: 28,
  hysteresisC: 1,
  action: 'retract',
};

/** Each sample is logged, and the last one fires. */
const TEMPERATURE_CYCLE = [20, 21, 22, 23, 24, 25, 26, 30];
const getTemperature = (index) => TEMPERATURE_CYCLE[index % TEMPERATURE_CYCLE.length];

export const waitForRecovery = (getValue) => waitUntil(getValue, RECOVERY_TIMEOUT_MS);

async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const proxy = await startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxy.port}` });
  url.searchParams.delete('host');
  return { ...proxy, url: url.href };
}

/**
 * The server and a claimed agent as processes, until the end of test `t`:
 *
 *     agent → link → relay → server → databaseProxy → PostgreSQL
 */
export async function startStack(t) {
  const cleanups = [];
  t.after(async () => {
    for (const cleanUp of cleanups.reverse()) await cleanUp();
  });

  const database = await createTestDatabase();
  const pool = new pg.Pool({ connectionString: database.url }).on('error', () => {});
  const databaseProxy = await startDatabaseProxy(database.url);
  cleanups.push(database.drop, () => pool.end(), databaseProxy.close);

  let server = await startServerProcess(databaseProxy.url);
  const relay = await startMqttRelay(server.brokerUrl);
  const link = await startTcpProxy({ host: '127.0.0.1', port: relay.port });
  cleanups.push(() => server.stop('SIGKILL'), relay.close, link.close);

  const [unit] = await provisionUnits(database.url, 1);
  const account = await signUp(server.url);
  const devicePath = `/devices/${(await claimUnit(account, unit)).id}`;
  await account.post(`${devicePath}/thermo-events`, FIRING_EVENT);

  const brokerUrl = `ws://127.0.0.1:${link.port}/mqtt`;
  const agentConfig = writeAgentConfig({
    ...unit,
    brokerUrl,
    sampleIntervalMs: SAMPLE_INTERVAL_MS,
  });
  const agents = [];

  const stack = {
    account,
    agentConfig,
    databaseProxy,
    devicePath,
    link,
    relay,
    serverUrl: server.url,
    getDevice: () => account.get(devicePath),
    getAgentLog: () => agents.flatMap(({ logLines }) => logLines.map((line) => JSON.parse(line))),
    queryRows: async (text) => (await pool.query(text)).rows,
    sendCommand: (kind) => account.post(`${devicePath}/commands`, { kind }),
    stopServer: (signal) => server.stop(signal),

    async startServer() {
      server = await startServerProcess(databaseProxy.url, { PORT: server.port });
    },

    async startAgent() {
      const args = ['--import', TRACE_MODULE_URL, 'device-agent/index.js', agentConfig.configPath];
      agents.push(startProcess(process.execPath, args));
      await agents.at(-1).waitForOutput(/Started/);
    },

    async killAgent() {
      await agents.at(-1).stop('SIGKILL');
      stack.sensorFeed?.repeatSample();
    },

    waitForCommandEnd: ({ id }) =>
      waitForRecovery(async () => {
        const command = await account.get(`/commands/${id}`);
        return command.status !== 'sent' && command;
      }),

    waitForSync: () =>
      waitForRecovery(async () => {
        const { body } = await account.request('GET', devicePath);
        return body.online && !body.pendingSync;
      }),
  };

  cleanups.push(stack.killAgent);
  await stack.startAgent();
  await stack.waitForSync();
  stack.sensorFeed = startSensorFeed(agentConfig.sensorPath, getTemperature);
  cleanups.push(stack.sensorFeed.close);
  return stack;
}
