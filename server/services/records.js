import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { createBatcher, defineInputTable, listInsertValues } from '../db/batch.js';
import { runTransaction } from '../db/connection.js';
import { commands, devices, readings, thermoEvents } from '../db/schema.js';

const input = defineInputTable('records', {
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

/** Ignoring conflicts is what stores a resent record once. */
const buildInsert = (transaction, table, values) =>
  transaction
    .insert(table)
    .select(sql`select ${listInsertValues(table, { ...input, ...values })} from ${input.source}`)
    .onConflictDoNothing();

async function insertReadings(transaction, records) {
  await buildInsert(transaction, readings, { at: recordTime }).execute({ records });
}

async function insertActions(transaction, records) {
  const values = { status: sql`'acked'`, createdAt: recordTime, ackedAt: recordTime };
  await buildInsert(transaction, commands, values).execute({ records });
  const firings = sql`(
    select ${input.deviceId}, (${input.triggerSnapshot} ->> 'id')::uuid, max(${recordTime})
    from ${input.source} group by 1, 2) as firings(device_id, rule_id, at)`;
  await transaction
    .update(thermoEvents)
    .set({ lastFiredAt: sql`greatest(${thermoEvents.lastFiredAt}, firings.at)` })
    .from(firings)
    .where(
      and(
        eq(thermoEvents.id, sql`firings.rule_id`),
        eq(thermoEvents.deviceId, sql`firings.device_id`),
      ),
    )
    .execute({ records });
}

const RECORD_TYPES = {
  reading: { insertRecords: insertReadings, pushTypes: ['readings_added'] },
  action: { insertRecords: insertActions, pushTypes: ['actions_added', 'config_changed'] },
};

/** Drops the records of a claim that has ended, and locks the others against removal. */
async function groupRecordsByClaim(transaction, batches) {
  const deviceIds = new Set(batches.map(({ deviceId }) => deviceId));
  const claims = await transaction
    .select({ id: devices.id, serial: devices.serial, ownerId: devices.ownerId })
    .from(devices)
    .where(and(inArray(devices.id, [...deviceIds]), isNotNull(devices.serial)))
    .for('key share');
  const claimsById = new Map(claims.map((claim) => [claim.id, { ...claim, records: [] }]));
  for (const { serial, deviceId, records } of batches) {
    const claim = claimsById.get(deviceId);
    if (claim?.serial === serial)
      claim.records.push(...records.map((record) => ({ ...record, deviceId })));
  }
  return [...claimsById.values()];
}

/** Stores what units send from their outboxes. */
export function createRecordService({ db, bus }) {
  async function storeBatches(batches) {
    const claims = await runTransaction(db, async (transaction) => {
      const lockedClaims = await groupRecordsByClaim(transaction, batches);
      const allRecords = lockedClaims.flatMap(({ records }) => records);
      for (const [type, { insertRecords }] of Object.entries(RECORD_TYPES)) {
        const records = allRecords.filter((record) => record.type === type);
        if (records.length > 0) await insertRecords(transaction, JSON.stringify(records));
      }
      return lockedClaims;
    });
    for (const { id, ownerId, records } of claims) {
      const pushTypes = new Set(records.flatMap(({ type }) => RECORD_TYPES[type].pushTypes));
      for (const type of pushTypes) bus.pushToAccount(ownerId, { type, deviceId: id });
    }
  }

  return {
    /** Takes `{serial, deviceId, records}` with valid records, and resolves after the commit. */
    storeBatch: createBatcher(storeBatches),
  };
}
