import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { listRoutes } from '../../server/routes/api.js';
import { openUpdates, sendRequest } from '../support/account.js';
import { waitUntil } from '../support/wait.js';
import { assertError, buildReading, DAILY_TIMER, RISE_EVENT, setUpServer } from './fixtures.js';

const { server, clock, createOnlineDevice } = await setUpServer();
const API_ROUTES = Object.keys(listRoutes(server.services));
const AUTH_ROUTES = ['sign-in', 'sign-up', 'reset-password', 'refresh', 'sign-out'].flatMap(
  (name) => [`get /auth/${name}`, `post /auth/${name}`],
);

/** A device with one record of each kind, and one body that is valid for every route. */
async function createFixture() {
  const fixture = await createOnlineDevice();
  const { account, credentials, path } = fixture;
  const body = {
    ...(await account.get(`${path}/settings`)),
    ...DAILY_TIMER,
    ...RISE_EVENT,
    ...{
      kind: 'position',
      id: null,
      issuedAt: null,
      enabled: true,
      durationS: null,
      tempUnit: 'F',
    },
    ...{
      serial: credentials.serial,
      code: credentials.claimCode,
      email: account.email,
      password: 'incorrect',
      refreshToken: '',
    },
  };
  const recordIds = {};
  for (const name of ['commands', 'thermo-events', 'timers'])
    recordIds[name] = (await account.post(`${path}/${name}`, body)).id;
  return { ...fixture, body, recordIds };
}

function callRoute(
  route,
  fixture,
  { accessToken, deviceId = fixture.device.id, recordId, query = '', body = fixture.body },
) {
  const [method, pattern] = route.split(' ');
  const path = pattern
    .replace(':deviceId', () => deviceId)
    .replace(/([\w-]+)\/:recordId/, (_, name) => `${name}/${recordId ?? fixture.recordIds[name]}`);
  return sendRequest(`${server.url}${path}?${query}`, {
    method: method.toUpperCase(),
    accessToken,
    body: method === 'get' ? undefined : body,
  });
}

test('every route refuses a missing, a refresh and an expired token', async () => {
  const fixture = await createFixture();
  const { session } = fixture.account;
  clock.advanceTime(15 * 60_000);
  for (const accessToken of ['', session.refreshToken, session.accessToken]) {
    for (const route of API_ROUTES)
      assertError(await callRoute(route, fixture, { accessToken }), 401, 'unauthorized');
    assert.equal((await openUpdates(server.url, accessToken)).closeCode, 4401);
  }
});

test("another account's records are not found, also under one's own device", async () => {
  const [fixture, other] = await Promise.all([createFixture(), createOnlineDevice()]);
  const { accessToken } = other.account.session;
  for (const route of API_ROUTES.filter((key) => key.includes(':'))) {
    assertError(await callRoute(route, fixture, { accessToken }), 404, 'not_found');
    if (!route.includes(':recordId')) continue;
    assertError(
      await callRoute(route, fixture, { accessToken, deviceId: other.device.id }),
      404,
      'not_found',
    );
  }
  assert.deepEqual(
    (await other.account.get('/devices')).map(({ id }) => id),
    [other.device.id],
  );
});

test('pushes reach only their owner', async () => {
  const [{ account, device, path, unit }, other] = await Promise.all([
    createOnlineDevice(),
    server.signUp(),
  ]);
  const [updates, otherUpdates] = await Promise.all([account.openUpdates(), other.openUpdates()]);
  const listTypes = ({ messages }) => [...new Set(messages.map(({ type }) => type))].sort();
  await account.post(`${path}/commands`, { kind: 'extend' });
  await account.post(`${path}/timers`, DAILY_TIMER);
  await unit.sendRecords(device.id, [buildReading(clock.now(), 20)]);
  await account.delete(path);
  await other.put('/me', { tempUnit: 'F', version: 1 });
  await waitUntil(
    () => listTypes(otherUpdates).includes('user') && listTypes(updates).includes('device_removed'),
  );
  assert.deepEqual(listTypes(updates), [
    'command',
    'config_changed',
    'device',
    'device_removed',
    'readings_added',
    'ready',
  ]);
  assert.deepEqual(listTypes(otherUpdates), ['ready', 'user']);
});

test('an oversized, a malformed and an invalid body each get a clear refusal', async () => {
  const { account, path } = await createOnlineDevice();
  const postTimer = (body) => account.request('POST', `${path}/timers`, body);
  assertError(await postTimer({ padding: 'x'.repeat(16_384) }), 413, 'body_too_large');
  assertError(await postTimer('text'), 400, 'malformed_request');
  const response = await postTimer({ ...DAILY_TIMER, mode: 'timed' });
  assertError(response, 422, 'invalid_input');
  assert.deepEqual(response.body.error.fields, {
    durationS: 'Enter a duration of 1 to 86400 whole seconds',
  });
});

const EDGE_VALUES = [
  '',
  '\0',
  '\ud800',
  '0x10',
  'constructor',
  '2027-02-31T00:00Z',
  '0000-01-01T00:00Z',
  '1000-01-01T00:00:00+19:00',
  -1,
  1e-320,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  null,
  [5],
  { toString: 1 },
  { __isYupRef: true },
];
const edgeValue = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...EDGE_VALUES) },
  fc.jsonValue(),
);
const urlText = fc.oneof(
  fc.constantFrom('%', '%00', '-1', '1'.repeat(30), randomUUID()),
  fc.string({ unit: 'binary' }).map(encodeURIComponent),
);
const queryName = fc.constantFrom(
  'limit',
  'before',
  'range',
  'version',
  'token',
  'next',
  'client',
  '__proto__',
);
const rareText = fc.oneof({ weight: 5, arbitrary: fc.constant(undefined) }, urlText);

for (const route of [...API_ROUTES, ...AUTH_ROUTES]) {
  test(`${route} answers malformed input without a server error`, async () => {
    await server.services.db.execute('truncate rate_limits');
    const fixture = await createFixture();
    const changes = fc.dictionary(
      fc.constantFrom(...Object.keys(fixture.body), '__proto__'),
      edgeValue,
      { maxKeys: 6 },
    );
    const request = fc.record({
      accessToken: fc.constant(fixture.account.session.accessToken),
      deviceId: rareText,
      recordId: rareText,
      query: fc
        .array(fc.tuple(queryName, urlText), { maxLength: 3 })
        .map((pairs) => pairs.map((pair) => pair.join('=')).join('&')),
      body: fc.oneof(
        { weight: 5, arbitrary: changes.map((fields) => ({ ...fixture.body, ...fields })) },
        edgeValue,
      ),
    });
    const property = fc.asyncProperty(request, async (options) => {
      assert.ok((await callRoute(route, fixture, options)).status < 500);
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
}

test('the log holds no secret, also when queries fail', async () => {
  const fixture = await createFixture();
  const { account, credentials } = fixture;
  const resetToken = await server.services.accounts.createResetToken(account.email);
  const body = { ...fixture.body, ...account.session, password: account.password };
  await server.services.db.execute('alter table users rename to renamed_users');
  for (const route of [
    'post /devices/claim',
    'delete /me',
    ...AUTH_ROUTES.filter((key) => key.startsWith('post')),
  ]) {
    await callRoute(route, fixture, { ...account.session, body, query: `token=${resetToken}` });
  }
  const log = server.logLines.join('');
  assert.match(log, /relation \\"users\\" does not exist/);
  const { accessToken, refreshToken } = account.session;
  for (const secret of [
    accessToken,
    refreshToken,
    resetToken,
    account.password,
    account.email,
    credentials.secret,
    credentials.claimCode,
    '$argon2',
  ]) {
    assert.ok(!log.includes(secret), `log contains ${secret}`);
  }
});
