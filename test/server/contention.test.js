import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import pg from 'pg';
import { claimUnit } from '../support/account.js';
import { connectMqtt, HANDSHAKE } from '../support/scriptedUnit.js';
import { waitUntil } from '../support/wait.js';
import { buildReading, DAILY_TIMER, setUpServer } from './fixtures.js';

const { server, clock, advanceUntil, createOnlineDevice } = await setUpServer();

/** Holds the locks of `statement` in an open transaction, to force an order of events. */
async function acquireLocks(statement, parameters) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  await client.query('begin');
  await client.query(statement, parameters);
  const waitingQuery = 'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))';
  return {
    runQuery: (...args) => client.query(...args),
    waitUntilBlocking: () => waitUntil(async () => (await client.query(waitingQuery)).rowCount),
    releaseLocks: () => client.end(),
  };
}

async function assertStopIsAcknowledged({ account, path, unit }) {
  const updates = await account.openUpdates();
  await account.post(`${path}/commands`, { kind: 'stop' });
  unit.acknowledgeCommand(await unit.takeMessage('command'));
  await waitUntil(() => updates.messages.some(({ command }) => command?.status === 'acked'));
}

test('a Stop reaches a unit that reconnects while the Stop is being stored', async () => {
  const [{ account, path, connectUnit }, other] = await Promise.all([
    createOnlineDevice(),
    createOnlineDevice(),
  ]);
  const id = randomUUID();
  const locks = await acquireLocks(
    `insert into commands (id, device_id, kind, status, trigger_type, created_at)
     values ($1, $2, 'stop', 'sent', 'manual', now())`,
    [id, other.device.id],
  );
  const request = account.post(`${path}/commands`, { id, kind: 'stop' });
  await locks.waitUntilBlocking();
  const unit = await connectUnit();
  await locks.releaseLocks();
  await request;
  assert.equal((await unit.takeMessage('command')).id, id);
});

test("deleting a long history delays neither another owner's Stop nor the next claim", async () => {
  const [{ account, credentials, device, path, unit }, other] = await Promise.all([
    createOnlineDevice(),
    createOnlineDevice(),
  ]);
  await unit.sendRecords(device.id, [buildReading(clock.now(), 20)]);
  const locks = await acquireLocks('select from readings for update');
  const removal = account.delete(path);
  await locks.waitUntilBlocking();
  unit.reportState({ positionPct: 1 });
  await assertStopIsAcknowledged(other);
  await claimUnit(other.account, credentials);
  await locks.releaseLocks();
  await removal;
  assert.equal((await server.services.db.execute('select from readings')).rowCount, 0);
});

test("edits that wait for a lock do not delay another owner's Stop", async () => {
  const [{ account, device, path }, other] = await Promise.all([
    createOnlineDevice(),
    createOnlineDevice(),
  ]);
  const locks = await acquireLocks('select from units where serial = $1 for update', [
    device.serial,
  ]);
  const edits = Array.from({ length: 20 }, () =>
    account.request('POST', `${path}/timers`, DAILY_TIMER),
  );
  await locks.waitUntilBlocking();
  await assertStopIsAcknowledged(other);
  await locks.releaseLocks();
  assert.deepEqual(
    new Set((await Promise.all(edits)).map(({ status }) => status)),
    new Set([201, 422]),
  );
});

test('a transaction that loses a deadlock is repeated', async () => {
  const { account, device, path } = await createOnlineDevice();
  const locks = await acquireLocks('select from devices where id = $1 for share', [device.id]);
  const removal = account.request('DELETE', path);
  await locks.waitUntilBlocking();
  await locks
    .runQuery('select from units where serial = $1 for update', [device.serial])
    .catch(() => {});
  await locks.releaseLocks();
  assert.equal((await removal).status, 204);
});

test('a unit is offline after all of its simultaneous connections have closed', async () => {
  const { account, credentials, path } = await createOnlineDevice();
  const locks = await acquireLocks('lock table units');
  const attempts = [1, 2, 3].map(() => connectMqtt(server.brokerUrl, credentials).catch(() => []));
  await locks.waitUntilBlocking();
  await locks.releaseLocks();
  for (const client of (await Promise.all(attempts)).flat()) {
    client
      .on('error', () => {})
      .publish(`units/${credentials.serial}/uplink`, JSON.stringify(HANDSHAKE), { qos: 1 }, () =>
        client.end(true),
      );
    await waitUntil(() => !client.connected);
  }
  assert.ok(await advanceUntil(async () => !(await account.get(path)).online));
});
