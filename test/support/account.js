import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';

/** Resolves to `{status, headers, body}` for any status. */
export async function sendRequest(url, { method = 'GET', body, accessToken, headers } = {}) {
  const response = await fetch(url, {
    method,
    body: JSON.stringify(body),
    headers: {
      accept: 'application/json',
      'content-type': 'application/json',
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...headers,
    },
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  const responseBody = await (isJson ? response.json() : response.text());
  return { status: response.status, headers: response.headers, body: responseBody };
}

/** Opens /updates. `messages` collects the pushes, and `closeCode` is set when the socket closes. */
export async function openUpdates(serverUrl, accessToken) {
  const socket = new WebSocket(`${serverUrl}/updates`);
  const updates = { socket, messages: [], closeCode: null };
  socket.on('message', (data) => updates.messages.push(JSON.parse(data)));
  socket.on('close', (code) => (updates.closeCode = code));
  await once(socket, 'open');
  socket.send(accessToken);
  await Promise.race([once(socket, 'message'), once(socket, 'close')]);
  return updates;
}

/** `request` resolves to any response; `get`, `post`, `put` and `delete` to a successful body. */
export function createApiClient(serverUrl, session) {
  const request = (method, path, body) =>
    sendRequest(serverUrl + path, { method, body, accessToken: session.accessToken });
  const bindMethod = (method) => async (path, requestBody) => {
    const { status, body } = await request(method, path, requestBody);
    assert.ok(status < 300, `${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  };
  return {
    request,
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    delete: bindMethod('DELETE'),
    openUpdates: () => openUpdates(serverUrl, session.accessToken),
  };
}

/** Signs up with generated credentials, and returns them with the session and an API client. */
export async function signUp(serverUrl) {
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  const { status, body: session } = await sendRequest(`${serverUrl}/auth/sign-up`, {
    method: 'POST',
    body: credentials,
  });
  assert.equal(status, 201);
  return { ...credentials, session, ...createApiClient(serverUrl, session) };
}

export const claimUnit = (account, { serial, claimCode }, name = 'Greenhouse vent') =>
  account.post('/devices/claim', { serial, code: claimCode, name });
