import { ApiError } from '@pushrod/domain/errors';
import { DEFAULT_SETTINGS, MAX_RULE_COUNT } from '@pushrod/domain/limits';
import { requireRecord, RULE_TYPES } from '@pushrod/domain/records';
import {
  parseInput,
  settingsSchema,
  thermoEventSchema,
  timerSchema,
} from '@pushrod/domain/schemas';
import { isPastThreshold } from '@pushrod/domain/thermostat';
import { createId } from './records.js';

const RULE_SCHEMAS = { events: thermoEventSchema, timers: timerSchema };

/** A fake device's settings and rules. `state` is what its unit reported last. */
export function createFakeConfig({ deviceId, name, timeZone, state, clock, onChange }) {
  let configVersion = 1;
  const settings = { ...DEFAULT_SETTINGS, name, timeZone, version: 1, revision: configVersion };
  const rules = { events: [], timers: [] };

  const isPending = (revision) => revision > state.configVersion;
  const findRule = (ruleType, ruleId) => rules[ruleType].find(({ id }) => id === ruleId);

  function serializeRecord({ revision, savedAt, startsArmed, ...record }) {
    const pendingSync = isPending(revision);
    const armed = pendingSync ? startsArmed : state.armedEventIds.includes(record.id);
    return {
      ...(record.direction && { armed, lastFiredAt: null }),
      ...record,
      deviceId,
      pendingSync,
    };
  }

  function commitRecord(record, fields) {
    const stamps = {
      version: record.version + 1,
      revision: ++configVersion,
      savedAt: clock.Date.now(),
    };
    Object.assign(record, fields, stamps);
    const response = serializeRecord(record);
    onChange();
    return response;
  }

  return {
    findRule,
    hasPendingChanges: () => isPending(configVersion),
    getSettings: () => serializeRecord(settings),
    updateSettings: (input) =>
      commitRecord(requireRecord(settings, input.version), parseInput(settingsSchema, input)),
    listRules: (ruleType) =>
      rules[ruleType].map(serializeRecord).sort(RULE_TYPES[ruleType].compareRules),

    getConfig: () => ({
      deviceId,
      version: configVersion,
      settings: { ...settings },
      events: rules.events.filter(({ enabled }) => enabled),
      timers: rules.timers.filter(({ enabled }) => enabled).map((timer) => ({ ...timer })),
    }),

    saveRule(ruleType, { id, version, ...input }) {
      const { findDuplicate, duplicateErrorCode, limitErrorCode } = RULE_TYPES[ruleType];
      const fields = parseInput(RULE_SCHEMAS[ruleType], input);
      const rule = id
        ? requireRecord(findRule(ruleType, id), version)
        : { id: createId(), version: 0 };
      if (findDuplicate({ id, ...fields }, rules[ruleType])) throw new ApiError(duplicateErrorCode);
      if (!id && rules[ruleType].length === MAX_RULE_COUNT) throw new ApiError(limitErrorCode);
      if (!id) rules[ruleType].push(rule);
      return commitRecord(rule, { ...fields, startsArmed: !isPastThreshold(fields, state.tempC) });
    },

    deleteRule(ruleType, { id, version }) {
      const rule = requireRecord(findRule(ruleType, id), version);
      rules[ruleType].splice(rules[ruleType].indexOf(rule), 1);
      commitRecord(rule);
    },
  };
}
