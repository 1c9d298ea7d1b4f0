import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { claimUnit, signUp } from '../support/account.js';
import { createTestDatabase } from '../support/database.js';
import { provisionUnits, runAdminCommand, startServerProcess } from '../support/process.js';
import { connectScriptedUnit } from '../support/scriptedUnit.js';

const database = await createTestDatabase();
// Both programs migrate the empty database, at the same time.
const [server, units] = await Promise.all([
  startServerProcess(database.url),
  provisionUnits(database.url, 2),
]);
const account = await signUp(server.url);

after(async () => {
  await server.stop();
  await database.drop();
});

test('a provisioned unit can connect and be claimed, and release frees it', async () => {
  assert.deepEqual(units.map(Object.keys), Array(2).fill(['serial', 'claimCode', 'secret']));
  const device = await claimUnit(account, units[0]);
  const unit = await connectScriptedUnit(server.brokerUrl, units[0]);
  assert.equal(unit.initialConfig.deviceId, device.id);

  await runAdminCommand(database.url, ['release', units[0].serial.toLowerCase()]);
  assert.deepEqual(await account.get('/devices'), []);
  assert.equal((await unit.takeMessage('config')).deviceId, null);
  await assert.rejects(
    runAdminCommand(database.url, ['release', units[1].serial]),
    /No claimed unit has serial/,
  );
});

test('reset-password prints a link to the hosted page', async () => {
  const [link] = await runAdminCommand(database.url, [
    'reset-password',
    account.email.toUpperCase(),
  ]);
  const { pathname, search } = new URL(link);
  const response = await fetch(server.url + pathname + search);
  assert.equal(response.status, 200);
  assert.match(await response.text(), /Set password/);
  await assert.rejects(
    runAdminCommand(database.url, ['reset-password', 'unknown@example.com']),
    /No account has email/,
  );
});
