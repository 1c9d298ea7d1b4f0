import { ignoreError } from '../helpers/errors.js';

const PUSH_TYPES_BY_RESOURCE = {
  settings: 'config_changed',
  events: 'config_changed',
  timers: 'config_changed',
  commands: 'actions_added',
};

/** How many pushes have announced a change to the resource. */
export const selectPushCount = (state, deviceId, name) =>
  state.pushCounts[`${deviceId}/${PUSH_TYPES_BY_RESOURCE[name] ?? 'readings_added'}`];

export function createUpdateActions({ store, client, actions, requests }) {
  const refreshVisibleData = () =>
    store.setState(({ refreshCount }) => ({ refreshCount: refreshCount + 1 }));

  function countPush({ type, deviceId }) {
    const key = `${deviceId}/${type}`;
    const { pushCounts } = store.getState();
    store.setState({ pushCounts: { ...pushCounts, [key]: (pushCounts[key] ?? 0) + 1 } });
  }

  const handlers = {
    ready: refreshVisibleData,
    // The socket also closes when its token expires, so only a request sets `connectionError`.
    closed: () => actions.loadUser().catch(ignoreError),
    user: ({ user }) => actions.receiveUser(user),
    device: ({ device }) => actions.receiveDevice(device),
    device_removed: ({ deviceId }) => actions.evictDevice(deviceId),
    command: ({ command }) => actions.receiveCommand(command),
    config_changed: countPush,
    readings_added: countPush,
    actions_added: countPush,
  };

  return {
    refreshVisibleData,
    subscribeToUpdates: () =>
      client.subscribeToUpdates((message) => handlers[message.type]?.(message)),

    /** Clears `isConnected` until a request that starts after this call gets its response. */
    invalidateConnection() {
      requests.discardPendingReads('connection');
      store.setState({ isConnected: false });
    },

    /** Replaces the push socket, which may be half-open, and reloads what it may have missed. */
    renewConnection() {
      store.setState(({ reconnectCount }) => ({ reconnectCount: reconnectCount + 1 }));
      refreshVisibleData();
    },
  };
}
