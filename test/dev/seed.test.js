import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SPARE_UNIT, TEST_LOGIN } from '../../dev/seed/data.js';
import { seedDatabase } from '../../dev/seed/index.js';
import { createTemporaryDirectory } from '../device-agent/support/temporaryDirectory.js';
import { claimUnit, createApiClient, sendRequest } from '../support/account.js';
import { startTestServer } from '../support/server.js';

test('seeding gives the test account three units with history, once, and leaves a spare', async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const stateDirectory = createTemporaryDirectory();
  await seedDatabase(server.services, stateDirectory);

  const { body: session } = await sendRequest(`${server.url}/auth/sign-in`, {
    method: 'POST',
    body: TEST_LOGIN,
  });
  const account = createApiClient(server.url, session);
  const [{ id }] = await account.get('/devices');
  const { points, gaps } = await account.get(`/devices/${id}/readings?range=30d`);
  const events = await account.get(`/devices/${id}/thermo-events`);
  assert.deepEqual([points.length, gaps], [300, []]);
  assert.equal(events.filter(({ lastFiredAt }) => lastFiredAt).length, 3);

  await claimUnit(account, SPARE_UNIT);
  await seedDatabase(server.services, stateDirectory);
  assert.equal((await account.get('/devices')).length, 4);
});
