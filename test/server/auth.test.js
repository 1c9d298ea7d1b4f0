import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { claimUnit, createApiClient, sendRequest } from '../support/account.js';
import { waitUntil } from '../support/wait.js';
import { assertError, setUpServer } from './fixtures.js';

const { server, clock, advanceUntil, createOnlineDevice } = await setUpServer({
  trustProxy: 'loopback',
});

const postAuth = (path, body, headers) =>
  sendRequest(`${server.url}/auth/${path}`, { method: 'POST', body, headers });
const refreshSession = ({ refreshToken }) => postAuth('refresh', { refreshToken });
const getProfile = (session) => createApiClient(server.url, session).request('GET', '/me');
const countStatus = (responses, expectedStatus) =>
  responses.filter(({ status }) => status === expectedStatus).length;
const sendConcurrently = (length, sendOne) => Promise.all(Array.from({ length }, sendOne));

const submitForm = (path, { email = '', password }, headers) =>
  fetch(`${server.url}/auth/${path}`, {
    method: 'POST',
    redirect: 'manual',
    headers: { origin: server.url, ...headers },
    body: new URLSearchParams({ email, password }),
  });

test('an e-mail address as people type it is the same account', async () => {
  const password = randomUUID();
  assert.equal((await postAuth('sign-up', { email: ' Ann@Example.com ', password })).status, 201);
  assertError(
    await postAuth('sign-up', { email: 'ann@example.com', password }),
    422,
    'email_taken',
  );
  const { body: session } = await postAuth('sign-in', { email: 'ANN@example.com', password });
  assert.equal(session.expiresAt, clock.now() + 15 * 60_000);
  const { body, headers } = await getProfile(session);
  assert.deepEqual([body.email, body.tempUnit], ['ann@example.com', 'C']);
  assert.equal(headers.get('x-server-time'), String(clock.now()));
});

test('a refused form keeps the typed address as text', async () => {
  const response = await submitForm('sign-in', {
    email: '"><b>@example.com',
    password: 'incorrect',
  });
  const html = await response.text();
  assert.equal(response.status, 401);
  assert.match(html, /E-mail or password incorrect/);
  assert.match(html, /value="&quot;&gt;&lt;b&gt;@example.com"/);
});

test('a browser gets its refresh token only as an HttpOnly cookie', async () => {
  const response = await submitForm('sign-in', await server.signUp());
  const cookie = response.headers.get('set-cookie');
  assert.match(cookie, /HttpOnly; SameSite=Strict/);
  const { body, headers } = await postAuth('refresh', undefined, { cookie });
  assert.deepEqual(Object.keys(body), ['accessToken', 'expiresAt']);
  await postAuth('sign-out', undefined, { cookie: headers.get('set-cookie') });
  assertError(await getProfile(body), 401, 'unauthorized');
});

test('the cookie is Secure behind a TLS proxy', async () => {
  const headers = { 'x-forwarded-proto': 'https', origin: server.url.replace('http', 'https') };
  const response = await submitForm('sign-in', await server.signUp(), headers);
  assert.match(response.headers.get('set-cookie'), /; Secure/);
});

test('sign-in redirects only to a path on this server', async () => {
  const account = await server.signUp();
  const expectedLocations = {
    '/device/1/thermo': '/device/1/thermo',
    '//example.com': '/',
    '/\\example': '/',
    'https://example.com': '/',
  };
  for (const [next, expectedLocation] of Object.entries(expectedLocations)) {
    const response = await submitForm(`sign-in?${new URLSearchParams({ next })}`, account);
    assert.equal(response.headers.get('location'), expectedLocation);
  }
});

test('a phone gets its tokens in the page, with no cookie', async () => {
  const response = await submitForm('sign-in?client=app', await server.signUp());
  const [, accessToken] = (await response.text()).match(/accessToken&quot;:&quot;([\w-]+)/);
  assert.equal((await getProfile({ accessToken })).status, 200);
  assert.equal(response.headers.get('set-cookie'), null);
  assert.equal(response.headers.get('cache-control'), 'no-store');
});

test('a foreign origin is refused', async () => {
  const { email, password } = await server.signUp();
  for (const origin of ['https://example.com', 'null']) {
    assertError(await postAuth('sign-in', { email, password }, { origin }), 403, 'foreign_origin');
  }
});

test('a refresh token stays valid until a newer one is used', async () => {
  const { session } = await server.signUp();
  const responses = await sendConcurrently(5, () => refreshSession(session));
  assert.equal(countStatus(responses, 200), 5);
  assert.equal((await refreshSession(responses[2].body)).status, 200);
  assertError(await refreshSession(session), 401, 'unauthorized');
  await server.services.sessions.deleteExpiredTokens();
  for (const { body } of responses) assert.equal((await getProfile(body)).status, 200);
});

test('an access token lasts 15 minutes and a refresh token 90 days', async () => {
  const account = await server.signUp();
  const updates = await account.openUpdates();
  clock.advanceTime(15 * 60_000);
  assertError(await getProfile(account.session), 401, 'unauthorized');
  assert.equal(await advanceUntil(() => updates.closeCode), 4401);
  clock.advanceTime(89 * 86_400_000);
  assert.equal((await refreshSession(account.session)).status, 200);
  clock.advanceTime(86_400_000);
  assertError(await refreshSession(account.session), 401, 'unauthorized');
});

test('sign-out ends that session and its socket at once, and no other', async () => {
  const { email, password, session, openUpdates } = await server.signUp();
  const { body: otherSession } = await postAuth('sign-in', { email, password });
  const updates = await openUpdates();
  assert.equal((await postAuth('sign-out', session)).status, 204);
  assertError(await getProfile(session), 401, 'unauthorized');
  assertError(await refreshSession(session), 401, 'unauthorized');
  assert.equal(await waitUntil(() => updates.closeCode), 4401);
  assert.equal((await getProfile(otherSession)).status, 200);
});

test('failed sign-ins are limited without locking out another address', async () => {
  const { email, password } = await server.signUp();
  const headers = { 'x-forwarded-for': '127.0.0.2' };
  const responses = await sendConcurrently(14, () =>
    postAuth('sign-in', { email, password: 'incorrect' }, headers),
  );
  assert.deepEqual([countStatus(responses, 401), countStatus(responses, 429)], [10, 4]);
  const response = await postAuth('sign-in', { email, password }, headers);
  assertError(response, 429, 'rate_limited');
  assert.ok(Number(response.headers.get('retry-after')) > 0);
  assert.equal((await postAuth('sign-in', { email, password })).status, 200);
});

test('sign-ups are limited per address', async () => {
  const headers = { 'x-forwarded-for': '127.0.0.3' };
  const responses = await sendConcurrently(51, () =>
    postAuth('sign-up', { email: `${randomUUID()}@example.com`, password: randomUUID() }, headers),
  );
  assert.deepEqual([countStatus(responses, 201), countStatus(responses, 429)], [50, 1]);
});

test('a reset link works once, and ends every session', async () => {
  const { email, password, session } = await server.signUp();
  const path = `reset-password?token=${await server.services.accounts.createResetToken(email)}`;
  const newPassword = randomUUID();
  assert.equal((await submitForm(path, { password: 'short' })).status, 422);
  assert.equal((await submitForm(path, { password: newPassword })).status, 200);
  assert.match(await (await submitForm(path, { password })).text(), /already used/);
  assertError(await getProfile(session), 401, 'unauthorized');
  assertError(await postAuth('sign-in', { email, password }), 401, 'credentials_incorrect');
  assert.equal((await postAuth('sign-in', { email, password: newPassword })).status, 200);
});

test('the temperature unit is stored and pushed, and a stale write is refused', async () => {
  const account = await server.signUp();
  const updates = await account.openUpdates();
  const user = await account.put('/me', { tempUnit: 'F', version: 1 });
  assert.deepEqual([user.tempUnit, user.version], ['F', 2]);
  assert.deepEqual(await waitUntil(() => updates.messages[1]), { type: 'user', user });
  assertError(
    await account.request('PUT', '/me', { tempUnit: 'C', version: 1 }),
    409,
    'stale_version',
  );
});

test('deleting an account needs its password, and frees its units', async () => {
  const { account, credentials, unit } = await createOnlineDevice();
  assertError(
    await account.request('DELETE', '/me', { password: 'incorrect' }),
    422,
    'password_incorrect',
  );
  await account.delete('/me', { password: account.password });
  assertError(await getProfile(account.session), 401, 'unauthorized');
  assert.equal((await unit.takeMessage('config')).deviceId, null);
  assert.equal((await claimUnit(await server.signUp(), credentials)).online, true);
});
