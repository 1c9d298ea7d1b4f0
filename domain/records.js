import { ApiError } from './errors.js';
import { findDuplicateEvent } from './thermostat.js';
import { findDuplicateTimer } from './timers.js';

/** How a device's two lists of rules are checked and sorted. */
export const RULE_TYPES = {
  events: {
    limitErrorCode: 'event_limit',
    duplicateErrorCode: 'duplicate_threshold',
    findDuplicate: findDuplicateEvent,
    compareRules: (a, b) => b.thresholdC - a.thresholdC || b.direction.localeCompare(a.direction),
  },
  timers: {
    limitErrorCode: 'timer_limit',
    duplicateErrorCode: 'duplicate_timer',
    findDuplicate: findDuplicateTimer,
    compareRules: (a, b) => a.time.localeCompare(b.time) || a.days - b.days,
  },
};

/** Returns `record`. A request without a `version` applies to whichever version is stored. */
export function requireRecord(record, version) {
  if (!record) throw new ApiError('not_found');
  if (version !== undefined && version !== record.version) throw new ApiError('stale_version');
  return record;
}
