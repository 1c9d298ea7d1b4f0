import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ApiError } from '@pushrod/domain/errors';
import { COMMAND_TIMEOUT_MS } from '@pushrod/domain/limits';
import { install } from '@sinonjs/fake-timers';
import { getCommandOutcome } from '../../app/helpers/commands.js';
import { createAppStore } from '../../app/stores/createAppStore.js';

const USER = { id: 'ann', tempUnit: 'C', version: 1 };
const DEVICE = { id: 'vent', revision: 5, positionPct: 50 };
const COMMAND = { id: 'move', deviceId: 'vent', status: 'sent', createdAt: '2027-01-01T00:00:00Z' };

/** A store restored from a cache. Each client call waits in `calls` until the test settles it. */
async function startStore({ cacheVersion = 1 } = {}) {
  const calls = [];
  let pushMessage;
  const methods = {
    restoreSession: async () => true,
    getServerTime: () => Date.now(),
    subscribeToUpdates: (listener) => (pushMessage = listener),
  };
  const createCall = (name) => () =>
    new Promise((resolve, reject) => calls.push({ name, resolve, reject }));
  const client = new Proxy(methods, { get: (target, name) => target[name] ?? createCall(name) });
  const cache = { version: cacheVersion, state: { user: USER, devices: { vent: DEVICE } } };
  const cacheStorage = { getItem: async () => cache, setItem() {}, removeItem() {} };

  const { store, actions } = createAppStore({ client, cacheStorage });
  await actions.restoreSession();
  actions.subscribeToUpdates();
  return { getState: store.getState, actions, calls, pushMessage };
}

test('a cache in another format is discarded', async () => {
  assert.deepEqual((await startStore()).getState().devices, { vent: DEVICE });
  assert.equal((await startStore({ cacheVersion: 0 })).getState().devices, null);
});

test('a response or a push that is older than the cached device is ignored', async () => {
  const { getState, actions, calls, pushMessage } = await startStore();
  const request = actions.loadDevice('vent');
  pushMessage({ type: 'device', device: { ...DEVICE, revision: 8 } });
  pushMessage({ type: 'device', device: { ...DEVICE, revision: 7 } });
  calls[0].resolve({ ...DEVICE, revision: 6 });
  await request;
  assert.equal(getState().devices.vent.revision, 8);
});

test('a slow list does not bring a removed device back', async () => {
  const { getState, actions, calls, pushMessage } = await startStore();
  const request = actions.loadDevices();
  pushMessage({ type: 'device_removed', deviceId: 'vent' });
  calls[0].resolve([DEVICE]);
  await request;
  assert.deepEqual(getState().devices, {});
});

test('a slow poll does not undo a save', async () => {
  const { getState, actions, calls } = await startStore();
  const pollPromise = actions.loadResource('vent', 'timers');
  const savePromise = actions.saveRule('vent', 'timers', {});
  calls[1].resolve({ id: 'timer' });
  await savePromise;
  calls[0].resolve([]);
  await pollPromise;
  assert.deepEqual(getState().resources.vent.timers, [{ id: 'timer' }]);
});

test('a command never returns to an earlier state', async () => {
  const { getState, pushMessage } = await startStore();
  const late = { status: 'timeout', ackedAt: '2027-01-01T00:00:11Z' };
  const outcomes = [{ status: 'timeout' }, {}, late, { status: 'timeout' }].map((changes) => {
    pushMessage({ type: 'command', command: { ...COMMAND, ...changes } });
    return getCommandOutcome(getState().resources.vent.commands[0]);
  });
  assert.deepEqual(outcomes, ['timeout', 'timeout', 'late', 'late']);
});

/** Sends a command, and advances a fake clock to its deadline while its poll gets no response. */
async function reachCommandDeadline(context) {
  const { getState, actions, calls } = await startStore();
  const clock = install({
    toFake: ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  });
  context.after(() => clock.uninstall());
  const resultPromise = actions.sendCommand('vent', { id: 'move', kind: 'extend' });
  calls[0].resolve(COMMAND);
  await clock.tickAsync(COMMAND_TIMEOUT_MS);
  return { getState, calls, clock, resultPromise };
}

test('the wait for a command ends even when its polls get no response', async (context) => {
  const { getState, calls, clock, resultPromise } = await reachCommandDeadline(context);
  await clock.tickAsync(2000);
  assert.equal((await resultPromise).status, 'timeout');
  assert.equal(getState().outgoingCommands.vent, undefined);
  assert.deepEqual(
    calls.map(({ name }) => name),
    ['sendCommand', 'getCommand', 'getCommand'],
  );
});

test('a final poll at the deadline finds an acknowledgement that the app missed', async (context) => {
  const { calls, clock, resultPromise } = await reachCommandDeadline(context);
  calls[2].resolve({ ...COMMAND, status: 'acked' });
  await clock.tickAsync(0);
  calls[3].resolve(DEVICE);
  assert.equal((await resultPromise).status, 'acked');
});

test('the timeout of an old request does not override a later success', async () => {
  const { getState, actions, calls } = await startStore();
  const requests = [actions.loadDevices(), actions.loadUser()];
  calls[1].resolve(USER);
  calls[0].reject(new ApiError('no_connection'));
  await Promise.allSettled(requests);
  assert.equal(getState().connectionError, null);
});

test('a response that arrives after the session ended stores nothing', async () => {
  const { getState, actions, calls } = await startStore();
  const requests = [actions.loadUser(), actions.loadDevices()];
  calls[0].reject(new ApiError('unauthorized'));
  calls[1].resolve([DEVICE]);
  await Promise.allSettled(requests);
  assert.equal(getState().sessionStatus, 'signedOut');
  assert.equal(getState().devices, null);
});

test('another account’s cache is dropped as soon as the user is known', async () => {
  const { getState, actions, calls } = await startStore();
  const request = actions.loadUser();
  calls[0].resolve({ ...USER, id: 'bob' });
  await request;
  assert.equal(getState().devices, null);
});
