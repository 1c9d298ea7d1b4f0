import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createServer } from '../../server/server.js';
import { connectScriptedUnit } from '../support/scriptedUnit.js';
import { getBrokerUrl } from '../support/server.js';
import { waitUntil } from '../support/wait.js';
import { createManualClock, setUpServer } from './fixtures.js';

const { server, clock, advanceUntil, createOfflineDevice, createOnlineDevice } =
  await setUpServer();

/** A second instance. Its clock stands still, so it renews its lease no more than a dead one would. */
async function connectToStalledInstance(context, credentials) {
  const stalledClock = createManualClock(clock.now());
  const instance = await createServer({
    databaseUrl: server.databaseUrl,
    clock: stalledClock,
    logger: server.services.logger,
  });
  context.after(instance.close);
  return { stalledClock, unit: await connectScriptedUnit(getBrokerUrl(instance.url), credentials) };
}

test('a closed socket is offline, last seen when it was last heard, and not moving', async () => {
  const { unit, waitForDevice } = await createOnlineDevice();
  unit.reportState({ motorState: 'extending', targetPct: 100 });
  const { lastSeen } = await waitForDevice(({ motorState }) => motorState === 'extending');
  clock.advanceTime(4000);
  await unit.disconnect();
  const device = await waitForDevice(({ online }) => !online);
  assert.deepEqual(
    [device.lastSeen, device.motorState, device.targetPct],
    [lastSeen, 'stopped', null],
  );
});

test('a silent socket is offline after its keep-alive', async () => {
  const { connectUnit, waitForDevice } = await createOfflineDevice();
  const { client } = await connectUnit({
    keepalive: 1,
    timerVariant: { set: () => 0, clear: () => {} },
  });
  await waitForDevice(({ online }) => !online);
  assert.ok(
    server.logLines.some(
      (line) => line.includes(client.options.clientId) && line.includes('keep alive'),
    ),
  );
});

test('a reconnect that replaces an open socket leaves the unit online', async () => {
  const { account, path, unit, connectUnit } = await createOnlineDevice();
  const updates = await account.openUpdates();
  const newUnit = await connectUnit();
  await waitUntil(() => !unit.client.connected);
  const command = await account.post(`${path}/commands`, { kind: 'extend' });
  assert.equal((await newUnit.takeMessage('command')).id, command.id);
  assert.ok(!updates.messages.some(({ device }) => device?.online === false));
});

test('a replaced connection on another instance changes neither state nor presence', async (context) => {
  const { account, credentials, path, connectUnit, waitForDevice } = await createOfflineDevice();
  const { unit: replacedUnit } = await connectToStalledInstance(context, credentials);
  const unit = await connectUnit();
  replacedUnit.reportState({ positionPct: 99 });
  await waitUntil(() => !replacedUnit.client.connected);
  assert.equal((await account.get(path)).positionPct, 0);
  unit.reportState({ positionPct: 1 });
  assert.equal((await waitForDevice(({ positionPct }) => positionPct === 1)).online, true);
});

test("a dead instance's units are offline within 30 s, and reconnect if it revives", async (context) => {
  const { account, credentials, path } = await createOfflineDevice();
  const { unit, stalledClock } = await connectToStalledInstance(context, credentials);
  const startTime = clock.now();
  await advanceUntil(async () => {
    await server.services.leases.expireLeases();
    return !(await account.get(path)).online;
  });
  assert.equal(clock.now() - startTime, 20_000);
  stalledClock.advanceTime(30_000);
  await waitUntil(() => !unit.client.connected);
});
