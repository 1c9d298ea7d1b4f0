import { randomUUID } from 'node:crypto';
import { ApiError } from '@pushrod/domain/errors';
import { MAX_RULE_COUNT } from '@pushrod/domain/limits';
import { requireRecord, RULE_TYPES } from '@pushrod/domain/records';
import { isPastThreshold } from '@pushrod/domain/thermostat';
import { eq } from 'drizzle-orm';
import { thermoEvents, timers } from '../db/schema.js';
import { serializeThermoEvent, serializeTimer } from './serializers.js';

export const THERMO_EVENT_TYPE = {
  table: thermoEvents,
  relationName: 'events',
  ...RULE_TYPES.events,
  // A temperature that is past the threshold at the save has not crossed it.
  deriveColumns: (event, { unit }) => ({ startsArmed: !isPastThreshold(event, unit.state.tempC) }),
  serializeRule: serializeThermoEvent,
};

export const TIMER_TYPE = {
  table: timers,
  relationName: 'timers',
  ...RULE_TYPES.timers,
  deriveColumns: (timer, { clock }) => ({ savedAt: new Date(clock.now()) }),
  serializeRule: serializeTimer,
};

/** The operations that thermostat events and timers share. */
export function createRuleService({ clock, config }, ruleType) {
  const { table, serializeRule } = ruleType;
  const getRules = (unit) => unit.device[ruleType.relationName];
  const findRule = (unit, ruleId) => getRules(unit).find(({ id }) => id === ruleId);

  function buildRow(rule, unit) {
    if (ruleType.findDuplicate(rule, getRules(unit)))
      throw new ApiError(ruleType.duplicateErrorCode);
    return {
      ...rule,
      ...ruleType.deriveColumns(rule, { unit, clock }),
      firstConfigVersion: unit.configVersion,
    };
  }

  async function saveRule(device, id, applyEdit) {
    const unit = await config.editConfig(device, applyEdit);
    return serializeRule(findRule(unit, id), unit);
  }

  return {
    async listRules(device) {
      const unit = await config.loadConfig(device);
      return getRules(unit)
        .toSorted(ruleType.compareRules)
        .map((rule) => serializeRule(rule, unit));
    },

    createRule(device, fields) {
      const id = randomUUID();
      return saveRule(device, id, async (transaction, unit) => {
        if (getRules(unit).length >= MAX_RULE_COUNT) throw new ApiError(ruleType.limitErrorCode);
        await transaction
          .insert(table)
          .values(buildRow({ ...fields, id, deviceId: device.id }, unit));
      });
    },

    updateRule: (device, id, { version, ...fields }) =>
      saveRule(device, id, async (transaction, unit) => {
        const storedRule = requireRecord(findRule(unit, id), version);
        // Saving a rule unchanged must not re-arm it.
        const isChanged = Object.keys(fields).some((key) => fields[key] !== storedRule[key]);
        const changes = isChanged ? buildRow({ ...fields, id }, unit) : {};
        await transaction
          .update(table)
          .set({ ...changes, version: version + 1 })
          .where(eq(table.id, id));
      }),

    deleteRule: (device, id, version) =>
      config.editConfig(device, async (transaction, unit) => {
        requireRecord(findRule(unit, id), version);
        await transaction.delete(table).where(eq(table.id, id));
      }),
  };
}
