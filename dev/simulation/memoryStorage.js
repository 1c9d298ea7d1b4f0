import { createInitialState } from '@pushrod/device-agent/controller/state';

/**
 * The controller's storage, starting at a stored `positionPct`. It has no outbox: `onRecords`
 * receives each reading and action at once.
 */
export function createMemoryStorage({ positionPct = 0, onRecords }) {
  let stateJson = JSON.stringify(createInitialState({ positionPct }));
  return {
    loadState: () => JSON.parse(stateJson),
    saveState(state) {
      stateJson = JSON.stringify(state);
    },
    appendRecords: onRecords,
    hasRecords: () => false,
    clearRecords() {},
  };
}
