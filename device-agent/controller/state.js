import { DEFAULT_SETTINGS } from '@pushrod/domain/limits';

const FORMAT_VERSION = 1;

/**
 * Everything that survives a restart. It is stored as one value, so a firing, the move that it
 * starts and its record are stored together or not at all. Without `positionPct`, the position is
 * uncertain.
 */
export const createInitialState = ({ positionPct } = {}) => ({
  formatVersion: FORMAT_VERSION,
  deviceId: null,
  configVersion: 0,
  settings: DEFAULT_SETTINGS,
  events: [],
  timers: [],
  motor: {
    positionPct: positionPct ?? 0,
    isPositionUncertain: positionPct === undefined,
    isRunning: false,
    lastOutputName: null,
    hasHitRunLimit: false,
    resumableMove: null,
  },
  scheduler: { handledOccurrences: [], catchUpStartTime: 0, pendingReturns: [] },
  recorder: { lastRecordTime: 0, unflushedRecords: [], timeEstimates: [] },
});

/** State in an unknown format is discarded: the server sends the configuration again. */
export const restoreState = (storedState) =>
  storedState?.formatVersion === FORMAT_VERSION ? storedState : createInitialState();
