import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { inspect } from 'node:util';
import { ERRORS } from '@pushrod/domain/errors';
import { createClient } from '../../app/api/client.js';
import { createMemoryTokenStorage } from './support/tokenStorage.js';

const HOUR_MS = 3_600_000;

const createTokens = (name) => ({
  accessToken: `${name}-access`,
  refreshToken: `${name}-refresh`,
  expiresAt: Date.now() + HOUR_MS,
});

const createErrorResponse = (code) => ({ status: ERRORS[code].status, body: { error: { code } } });

/** A signed-in client, and a server on which `handleRequest` returns `{status, body, headers}`. */
async function startClient(context, handleRequest) {
  const server = http.createServer(async (request, response) => {
    const {
      status = 200,
      body = {},
      headers = { 'X-Server-Time': Date.now() },
    } = await handleRequest(request);
    response.writeHead(status, { ...headers, Connection: 'close' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close());

  const reports = [];
  const tokenStorage = createMemoryTokenStorage();
  const client = createClient({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    tokenStorage,
    crashReporter: { recordError: (error) => reports.push(error) },
  });
  await client.startSession(createTokens('old'));
  return { client, tokenStorage, reports };
}

test('concurrent calls with a refused token share one refresh', async (context) => {
  let refreshCount = 0;
  const { client, tokenStorage } = await startClient(context, ({ url, headers }) => {
    if (url !== '/auth/refresh') {
      return headers.authorization === 'Bearer new-access'
        ? {}
        : createErrorResponse('unauthorized');
    }
    refreshCount += 1;
    return { body: createTokens('new') };
  });
  await Promise.all([client.getUser(), client.listDevices(), client.getUser()]);
  assert.equal(refreshCount, 1);
  assert.equal((await tokenStorage.loadTokens()).refreshToken, 'new-refresh');
});

for (const [code, refreshResponse] of [
  ['unavailable', createErrorResponse('unavailable')],
  ['no_connection', { status: 502, body: 'Bad Gateway', headers: {} }],
  ['no_connection', { status: 401, body: 'Proxy login', headers: {} }],
  ['no_connection', { status: 200, body: 'Hotel Wi-Fi', headers: {} }],
]) {
  test(`a refresh answered with a foreign or transient ${refreshResponse.status} keeps the session`, async (context) => {
    const { client, tokenStorage } = await startClient(context, ({ url }) =>
      url === '/auth/refresh' ? refreshResponse : createErrorResponse('unauthorized'),
    );
    await assert.rejects(client.getUser(), { code });
    assert.equal((await tokenStorage.loadTokens()).refreshToken, 'old-refresh');
  });
}

test('a failed keychain write after a refresh does not fail the call', async (context) => {
  const { client, tokenStorage } = await startClient(context, ({ url, headers }) => ({
    body: url === '/auth/refresh' ? createTokens('new') : headers.authorization,
  }));
  await client.startSession({ ...createTokens('old'), expiresAt: 0 });
  tokenStorage.saveTokens = () => Promise.reject(new Error('The keychain is locked'));
  assert.equal(await client.sendCommand('vent', { kind: 'stop' }), 'Bearer new-access');
});

test('a refresh that ends after the sign-out stores nothing', async (context) => {
  const { client, tokenStorage } = await startClient(context, async ({ url }) => {
    if (url === '/me') return createErrorResponse('unauthorized');
    if (url === '/auth/refresh') await client.signOut();
    return { body: createTokens('new') };
  });
  await assert.rejects(client.getUser(), { code: 'unauthorized' });
  assert.equal(await tokenStorage.loadTokens(), null);
});

test('without the server, a phone signs out but a browser cannot', async (context) => {
  const { client, tokenStorage } = await startClient(context, () =>
    createErrorResponse('unavailable'),
  );
  await client.signOut();
  assert.equal(await tokenStorage.loadTokens(), null);

  await client.startSession({ ...createTokens('cookie'), refreshToken: undefined });
  await assert.rejects(client.signOut(), { code: 'unavailable' });
});

test('a failed call is reported once, with no token, claim code or password', async (context) => {
  const { client, reports } = await startClient(context, ({ url }) =>
    createErrorResponse(url === '/me' ? 'password_incorrect' : 'code_incorrect'),
  );
  await assert.rejects(client.claimDevice({ code: '87654321' }));
  await assert.rejects(client.claimDevice({ code: '87654321' }));
  await assert.rejects(client.deleteUser({ password: 'correct horse' }));
  assert.deepEqual(
    reports.map(({ message }) => message),
    ['POST /devices/claim failed with code_incorrect', 'DELETE /me failed with password_incorrect'],
  );
  assert.doesNotMatch(
    inspect(reports, { depth: null, showHidden: true }),
    /old-(access|refresh)|87654321|horse/,
  );
});

test('the server time is right whether the phone clock is ahead or behind', async (context) => {
  let offsetMs;
  const { client } = await startClient(context, () => ({
    headers: { 'X-Server-Time': Date.now() + offsetMs },
  }));
  for (offsetMs of [-HOUR_MS, HOUR_MS / 2]) {
    const startTime = Date.now();
    await client.getUser();
    const errorMs = Math.abs(client.getServerTime() - Date.now() - offsetMs);
    assert.ok(errorMs <= Date.now() - startTime, `The server time is off by ${errorMs} ms`);
  }
});
