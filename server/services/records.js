import { and, eq, inArray, sql } from 'drizzle-orm';
import { createBatcher, defineInputTable, listInsertValues } from '../db/batch.js';
import { commands, devices, readings, thermoEvents } from '../db/schema.js';

const input = defineInputTable('records', {
  serial: 'text',
  deviceId: 'uuid',
  at: 'float8',
  tempC: 'float8',
  id: 'uuid',
  kind: 'text',
  targetPct: 'float8',
  triggerType: 'text',
  triggerSnapshot: 'jsonb',
});
const recordTime = sql`to_timestamp(${input.at} / 1000)`;

// Drops the records of a claim that has ended, and locks the other claims against deletion.
const selectClaimedRecords = (columns) => sql`
  select ${columns} from ${input.source}
  join ${devices} on ${devices.id} = ${input.deviceId} and ${devices.serial} = ${input.serial}
  for key share of ${devices}`;

/** Ignores a record that is stored already, and returns the devices that got a new one. */
function prepareInsert(db, name, table, values) {
  const rows = selectClaimedRecords(listInsertValues(table, { ...input, ...values }));
  const insert = db.insert(table).select(rows).onConflictDoNothing();
  const inserted = db.$with('inserted').as(insert.returning({ deviceId: table.deviceId }));
  return db
    .with(inserted)
    .select({ deviceId: devices.id, ownerId: devices.ownerId })
    .from(devices)
    .where(inArray(devices.id, db.select().from(inserted)))
    .prepare(name);
}

function prepareFiringUpdate(db) {
  const ruleId = sql`(${input.triggerSnapshot} ->> 'id')::uuid`;
  const actions = selectClaimedRecords(sql`${input.deviceId}, ${ruleId}, ${recordTime}`);
  const firings = sql`(
    select device_id, rule_id, max(at) as at from (${actions}) as actions(device_id, rule_id, at)
    group by device_id, rule_id) as firings`;
  return db
    .update(thermoEvents)
    .set({ lastFiredAt: sql`greatest(${thermoEvents.lastFiredAt}, firings.at)` })
    .from(firings)
    .where(
      and(
        eq(thermoEvents.id, sql`firings.rule_id`),
        eq(thermoEvents.deviceId, sql`firings.device_id`),
      ),
    )
    .prepare('update_firings');
}

/** Stores what units send from their outboxes. Each step can be repeated when a batch is resent. */
export function createRecordService({ db, bus }) {
  const actionValues = { status: sql`'acked'`, createdAt: recordTime, ackedAt: recordTime };
  const readingInsert = prepareInsert(db, 'insert_readings', readings, { at: recordTime });
  const actionInsert = prepareInsert(db, 'insert_actions', commands, actionValues);
  const firingUpdate = prepareFiringUpdate(db);

  function pushChange(type, changedDevices) {
    for (const { deviceId, ownerId } of changedDevices)
      bus.pushToAccount(ownerId, { type, deviceId });
  }

  const storeFunctions = {
    async reading(records) {
      pushChange('readings_added', await readingInsert.execute({ records }));
    },

    async action(records) {
      await firingUpdate.execute({ records });
      const changedDevices = await actionInsert.execute({ records });
      pushChange('actions_added', changedDevices);
      pushChange('config_changed', changedDevices);
    },
  };

  return {
    /** Takes `{serial, deviceId, records}` with valid records, and resolves after the commit. */
    storeBatch: createBatcher(async (batches) => {
      const rowsByType = { reading: [], action: [] };
      for (const { serial, deviceId, records } of batches) {
        for (const record of records) rowsByType[record.type].push({ serial, deviceId, ...record });
      }
      for (const [type, rows] of Object.entries(rowsByType)) {
        if (rows.length > 0) await storeFunctions[type](JSON.stringify(rows));
      }
    }),
  };
}
