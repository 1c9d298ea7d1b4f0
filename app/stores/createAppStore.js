import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { createCommandActions } from './commandActions.js';
import { createDeviceActions } from './deviceActions.js';
import { createRequestTracker } from './requestTracker.js';
import { createResourceActions } from './resourceActions.js';
import { createSessionActions } from './sessionActions.js';
import { createUpdateActions } from './updateActions.js';

/** Increase it when the shape of a cached field changes: other versions are discarded. */
const CACHE_FORMAT_VERSION = 1;

const INITIAL_STATE = {
  /** `restoring`, `signedIn` or `signedOut`. */
  sessionStatus: 'restoring',
  /** `no_connection` or `unavailable` while the server does not answer. */
  connectionError: null,
  /** Also false after a cold start or a suspension, until the first response. */
  isConnected: false,
  user: null,
  /** Devices by id, in list order; null until they are loaded. */
  devices: null,
  /** By device id: `settings`, `events`, `timers`, `commands`, and the readings of each range. */
  resources: {},
  /** By device id: the command that this client sent last, until its result is loaded. */
  outgoingCommands: {},
  /** Visible data reloads when this changes, or its own entry in `pushCounts`. */
  refreshCount: 0,
  pushCounts: {},
  /** The push socket is replaced when this changes. */
  reconnectCount: 0,
};

export function createAppStore({ client, cacheStorage }) {
  const store = createStore(
    persist(() => INITIAL_STATE, {
      name: 'cache',
      storage: cacheStorage,
      version: CACHE_FORMAT_VERSION,
      migrate: () => ({}),
      partialize: ({ user, devices, resources }) => ({ user, devices, resources }),
      skipHydration: true,
    }),
  );
  const actions = {};
  const context = { store, client, actions, requests: createRequestTracker({ store, actions }) };
  Object.assign(
    actions,
    createSessionActions(context),
    createDeviceActions(context),
    createResourceActions(context),
    createCommandActions(context),
    createUpdateActions(context),
  );
  return { store, client, actions };
}
