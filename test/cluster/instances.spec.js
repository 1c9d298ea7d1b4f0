import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { findFreePort } from '../../dev/network.js';
import { createSimulatedUnit } from '../../dev/simulation/simulatedUnit.js';
import { startTcpProxy } from '../faults/support/tcpProxy.js';
import { RISE_EVENT } from '../server/fixtures.js';
import { claimUnit, openUpdates, sendRequest, signUp } from '../support/account.js';
import { createTestDatabase } from '../support/database.js';
import { provisionUnits, startProcess, startServerProcess } from '../support/process.js';
import { connectScriptedUnit } from '../support/scriptedUnit.js';
import { waitUntil } from '../support/wait.js';

const redisPort = await findFreePort();
const database = await createTestDatabase();

async function startRedis() {
  const redisProcess = startProcess('redis-server', [
    '--bind',
    '127.0.0.1',
    '--port',
    redisPort,
    '--save',
    '',
  ]);
  await redisProcess.waitForOutput(/Ready to accept connections/);
  return redisProcess;
}

let redis = await startRedis();

after(async () => {
  await redis.stop();
  await database.drop();
});

/** The owner talks to one instance and the unit to another. */
async function setUpCluster(context) {
  const startInstance = () =>
    startServerProcess(database.url, { REDIS_URL: `redis://127.0.0.1:${redisPort}` });
  const [appInstance, unitInstance, [credentials]] = await Promise.all([
    startInstance(),
    startInstance(),
    provisionUnits(database.url, 1),
  ]);
  context.after(() => Promise.all([appInstance.stop(), unitInstance.stop()]));
  const account = await signUp(appInstance.url);
  const device = await claimUnit(account, credentials);
  const unit = await connectScriptedUnit(unitInstance.brokerUrl, credentials);
  return {
    appInstance,
    unitInstance,
    credentials,
    account,
    device,
    unit,
    path: `/devices/${device.id}`,
  };
}

test('a command and a configuration cross to the unit, and the push crosses back', async (context) => {
  const { account, path, unit } = await setUpCluster(context);
  const updates = await account.openUpdates();
  const command = await account.post(`${path}/commands`, { kind: 'extend' });
  unit.acknowledgeCommand(await unit.takeMessage('command'));
  const push = await waitUntil(() =>
    updates.messages.find((update) => update.command?.status === 'acked'),
  );
  assert.equal(push.command.id, command.id);

  const event = await account.post(`${path}/thermo-events`, RISE_EVENT);
  assert.equal((await unit.takeMessage('config')).events[0].id, event.id);
});

test('sign-out closes the socket on the other instance', async (context) => {
  const { account, appInstance, unitInstance } = await setUpCluster(context);
  const updates = await openUpdates(unitInstance.url, account.session.accessToken);
  await sendRequest(`${appInstance.url}/auth/sign-out`, { method: 'POST', body: account.session });
  assert.equal(await waitUntil(() => updates.closeCode), 4401);
});

test('a move that was held by a Redis outage does not reach the next connection', async (context) => {
  const { account, credentials, path, unitInstance } = await setUpCluster(context);
  await redis.stop('SIGKILL');
  await account.post(`${path}/commands`, { kind: 'extend' });
  const unitPromise = connectScriptedUnit(unitInstance.brokerUrl, credentials);
  redis = await startRedis();
  const unit = await unitPromise;
  await account.post(`${path}/thermo-events`, RISE_EVENT);
  await waitUntil(() => unit.messages.some(({ events }) => events?.length === 1));
  assert.deepEqual(
    unit.messages.filter(({ type }) => type === 'command'),
    [],
  );
});

test('an agent whose instance is killed reconnects to the other, and nothing is lost', async (context) => {
  const { account, appInstance, credentials, path, unitInstance } = await setUpCluster(context);
  const backend = { host: '127.0.0.1', port: unitInstance.port };
  const loadBalancer = await startTcpProxy(backend);
  const unit = createSimulatedUnit({
    ...credentials,
    brokerUrl: `ws://127.0.0.1:${loadBalancer.port}/mqtt`,
  });
  context.after(unit.close);
  context.after(loadBalancer.close);
  const getAgentState = () => unit.getStatus().agentState;
  await account.post(`${path}/thermo-events`, RISE_EVENT);
  await waitUntil(
    async () =>
      getAgentState().armedEventIds.length === 1 && (await account.get(`${path}/readings`)).minC,
  );

  await unitInstance.stop('SIGKILL');
  const fallEvent = await account.post(`${path}/thermo-events`, {
    ...RISE_EVENT,
    direction: 'fall',
    thresholdC: 5,
  });
  unit.setTemperature(29);
  await waitUntil(() => getAgentState().targetPct === 80);
  backend.port = appInstance.port;

  await waitUntil(async () => (await account.get(`${path}/commands`)).length > 0, 30_000);
  const stop = await account.post(`${path}/commands`, { kind: 'stop' });
  await waitUntil(async () => (await account.get(`/commands/${stop.id}`)).status === 'acked');
  assert.deepEqual(
    (await account.get(`${path}/commands`)).map(({ triggerType }) => triggerType),
    ['manual', 'thermostat'],
  );
  assert.deepEqual(
    (await account.get(`${path}/readings`)).points.map(({ tempC }) => tempC),
    [20, 29],
  );
  assert.deepEqual(getAgentState().armedEventIds, [fallEvent.id]);
});
