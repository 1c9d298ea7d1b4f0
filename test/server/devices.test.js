import assert from 'node:assert/strict';
import { test } from 'node:test';
import { claimUnit } from '../support/account.js';
import {
  assertError,
  buildFiring,
  buildReading,
  DAILY_TIMER,
  RISE_EVENT,
  setUpServer,
} from './fixtures.js';

const { server, clock, createOfflineDevice, createOnlineDevice } = await setUpServer();

const requestClaim = (account, { serial, claimCode }) =>
  account.request('POST', '/devices/claim', { serial, code: claimCode, name: 'Vent' });

test('a claim accepts input as people type it, and applies the default settings', async () => {
  await server.services.units.provisionUnit({ serial: 'A1B2C3D4E5F6', claimCode: '12345678' });
  const account = await server.signUp();
  const claim = {
    serial: 'a1:b2:c3:d4:e5:f6',
    code: '1234 5678',
    name: ' Cafe\u0301 🌱 ',
    timeZone: 'Europe/Berlin',
  };
  const device = await account.post('/devices/claim', claim);
  assert.deepEqual([device.serial, device.online, device.lastSeen], ['A1B2C3D4E5F6', false, null]);
  assert.deepEqual(await account.get('/devices'), [device]);
  assert.deepEqual(await account.get(`/devices/${device.id}/settings`), {
    deviceId: device.id,
    name: 'Café 🌱',
    strokeTimeS: 20,
    invert: false,
    maxRunS: 60,
    tempOffsetC: 0,
    timeZone: 'Europe/Berlin',
    version: 1,
    pendingSync: true,
  });
});

test('a refused claim says why, and adds nothing', async () => {
  const { credentials, account: owner } = await createOfflineDevice();
  const account = await server.signUp();
  const getMessage = async (...args) => (await requestClaim(...args)).body.error.message;
  assert.equal(
    await getMessage(account, { ...credentials, serial: '000000000000' }),
    'Unit not found',
  );
  assert.equal(
    await getMessage(account, { ...credentials, claimCode: '00000000' }),
    'Code incorrect',
  );
  assert.equal(await getMessage(account, credentials), 'Already on another account');
  assert.equal(await getMessage(owner, credentials), 'Already on your account');
  assert.deepEqual(await account.get('/devices'), []);
});

test('failed claims are limited', async () => {
  const [account, credentials] = await Promise.all([server.signUp(), server.provisionUnit()]);
  for (let attempt = 0; attempt < 10; attempt++) {
    assertError(
      await requestClaim(account, { ...credentials, claimCode: '00000000' }),
      422,
      'code_incorrect',
    );
  }
  assertError(await requestClaim(account, credentials), 429, 'rate_limited');
});

test('one of several concurrent claims succeeds', async () => {
  const credentials = await server.provisionUnit();
  const accounts = await Promise.all(Array.from({ length: 5 }, server.signUp));
  const responses = await Promise.all(
    accounts.map((account) => requestClaim(account, credentials)),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 422, 422, 422, 422]);
});

test('one of several concurrent saves succeeds, and the unit gets that one', async () => {
  const { account, path, unit } = await createOnlineDevice();
  const settings = await account.get(`${path}/settings`);
  const responses = await Promise.all(
    [30, 40, 50].map((strokeTimeS) =>
      account.request('PUT', `${path}/settings`, { ...settings, strokeTimeS }),
    ),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409, 409]);
  const { body } = responses.find(({ status }) => status === 200);
  assert.deepEqual(await account.get(`${path}/settings`), body);
  assert.equal((await unit.takeMessage('config')).settings.strokeTimeS, body.strokeTimeS);
  assertError(await account.request('DELETE', `${path}?version=1`), 409, 'stale_version');
  assert.equal((await account.get(path)).version, 2);
});

test('telemetry raises the revision and leaves the version', async () => {
  const { account, path, unit, waitForDevice } = await createOnlineDevice();
  const before = await account.get(path);
  unit.reportState({ tempC: 27.4, warnings: ['run_limit'] });
  const after = await waitForDevice(({ lastTempC }) => lastTempC === 27.4);
  assert.deepEqual(
    [after.version, after.warnings, after.firmware],
    [before.version, ['run_limit'], '9.9.9'],
  );
  assert.ok(after.revision > before.revision);
});

test('nothing recorded under one claim reaches the next', async () => {
  const { account, credentials, device, path, unit } = await createOnlineDevice();
  const event = await account.post(`${path}/thermo-events`, RISE_EVENT);
  await account.post(`${path}/timers`, DAILY_TIMER);
  const command = await account.post(`${path}/commands`, { kind: 'extend' });
  const records = [buildReading(clock.now(), 29), buildFiring(clock.now(), event)];
  await unit.sendRecords(device.id, records);
  unit.messages.length = 0;

  await account.delete(`${path}?version=1`);
  const { deviceId, events, timers } = await unit.takeMessage('config');
  assert.deepEqual([deviceId, events, timers], [null, [], []]);
  assertError(await account.request('GET', `/commands/${command.id}`), 404, 'not_found');

  const nextOwner = await server.signUp();
  const nextPath = `/devices/${(await claimUnit(nextOwner, credentials)).id}`;
  await unit.sendRecords(device.id, records);
  for (const name of ['thermo-events', 'timers', 'commands'])
    assert.deepEqual(await nextOwner.get(`${nextPath}/${name}`), []);
  assert.deepEqual((await nextOwner.get(`${nextPath}/readings`)).points, []);
});

test("a new claim keeps an offline unit's position, but not its last temperature", async () => {
  const { account, credentials, path, unit, waitForDevice } = await createOnlineDevice();
  unit.reportState({ positionPct: 40 });
  await waitForDevice(({ positionPct }) => positionPct === 40);
  await unit.disconnect();
  await waitForDevice(({ online }) => !online);
  await account.delete(path);
  const device = await claimUnit(account, credentials);
  assert.deepEqual([device.positionPct, device.lastTempC], [40, null]);
});
