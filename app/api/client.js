import { createHttp } from './http.js';
import { createSession } from './session.js';
import { subscribeToUpdates } from './updates.js';

const RULE_PATHS = { events: 'thermo-events', timers: 'timers' };

const getRulesPath = (deviceId, ruleType) => `/devices/${deviceId}/${RULE_PATHS[ruleType]}`;

/**
 * The calls of docs/api.md. Each rejects with an ApiError, and with `unauthorized` only when the
 * session has ended. `ruleType` is `events` or `timers`.
 */
export function createClient({
  baseUrl,
  tokenStorage,
  crashReporter,
  WebSocket = globalThis.WebSocket,
}) {
  const http = createHttp({ baseUrl, crashReporter });
  const session = createSession({ http, tokenStorage });
  const updatesUrl = `${baseUrl.replace(/^http/, 'ws')}/updates`;

  async function callApi(method, url, options) {
    const sendWithToken = (token) =>
      http.sendRequest({ method, url, ...options, headers: { Authorization: `Bearer ${token}` } });
    const accessToken = await session.getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (error.code !== 'unauthorized') throw error;
      return sendWithToken(await session.getAccessToken(accessToken));
    }
  }

  return {
    signInUrl: `${baseUrl}/auth/sign-in`,
    restoreSession: session.restoreTokens,
    startSession: session.storeTokens,
    signOut: session.revokeTokens,
    getServerTime: http.getServerTime,
    subscribeToUpdates: (onMessage) =>
      subscribeToUpdates({ url: updatesUrl, session, WebSocket, onMessage }),

    getUser: () => callApi('GET', '/me'),
    updateUser: (data) => callApi('PUT', '/me', { data }),
    async deleteUser(data) {
      await callApi('DELETE', '/me', { data });
      await session.storeTokens(null);
    },

    listDevices: () => callApi('GET', '/devices'),
    getDevice: (deviceId) => callApi('GET', `/devices/${deviceId}`),
    claimDevice: (data) => callApi('POST', '/devices/claim', { data }),
    removeDevice: ({ id, version }) => callApi('DELETE', `/devices/${id}`, { params: { version } }),
    getSettings: (deviceId) => callApi('GET', `/devices/${deviceId}/settings`),
    updateSettings: (deviceId, data) => callApi('PUT', `/devices/${deviceId}/settings`, { data }),
    getReadings: (deviceId, range) =>
      callApi('GET', `/devices/${deviceId}/readings`, { params: { range } }),

    sendCommand: (deviceId, data) => callApi('POST', `/devices/${deviceId}/commands`, { data }),
    getCommand: (commandId) => callApi('GET', `/commands/${commandId}`),
    listCommands: (deviceId, params) => callApi('GET', `/devices/${deviceId}/commands`, { params }),

    listRules: (deviceId, ruleType) => callApi('GET', getRulesPath(deviceId, ruleType)),
    saveRule(deviceId, ruleType, { id, ...data }) {
      const path = getRulesPath(deviceId, ruleType);
      return id ? callApi('PUT', `${path}/${id}`, { data }) : callApi('POST', path, { data });
    },
    deleteRule: (deviceId, ruleType, { id, version }) =>
      callApi('DELETE', `${getRulesPath(deviceId, ruleType)}/${id}`, { params: { version } }),
    previewEvent: (deviceId, data) =>
      callApi('POST', `${getRulesPath(deviceId, 'events')}/preview`, { data }),
  };
}
