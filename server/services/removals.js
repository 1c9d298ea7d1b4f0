import { requireRecord } from '@pushrod/domain/records';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { runTransaction } from '../db/connection.js';
import { devices, readings, units } from '../db/schema.js';
import { nextConfigVersion } from './versions.js';

const DELETE_CHUNK_SIZE = 50_000;

// An offline unit's last temperature was measured for its previous owner.
const releasedState = sql`case when ${units.connectionId} is null
  then ${units.state} || '{"tempC": null}' else ${units.state} end`;

/**
 * Ends claims, which leaves their units an empty configuration. The history is deleted afterwards:
 * the batches of all other units would wait for these locks meanwhile.
 */
async function detachDevices(transaction, condition) {
  const serials = transaction.select({ serial: devices.serial }).from(devices).where(condition);
  await transaction
    .update(units)
    .set({ ...nextConfigVersion, state: releasedState })
    .where(inArray(units.serial, serials));
  const claims = await transaction.select().from(devices).where(condition);
  await transaction.update(devices).set({ serial: null, ownerId: null }).where(condition);
  return claims;
}

export function createRemovalService({ db, bus, config }) {
  /** In chunks, since years of readings would outlast the statement timeout. */
  async function deleteDevices(detachedDevices) {
    for (const { id } of detachedDevices) {
      const chunk = db
        .select({ at: readings.at })
        .from(readings)
        .where(eq(readings.deviceId, id))
        .limit(DELETE_CHUNK_SIZE);
      const deletion = db
        .delete(readings)
        .where(and(eq(readings.deviceId, id), sql`${readings.at} = any(array${chunk})`));
      while ((await deletion.execute()).rowCount === DELETE_CHUNK_SIZE);
      await db.delete(devices).where(eq(devices.id, id));
    }
  }

  /** Finishes the removals that a crash or an outage interrupted. */
  async function deleteDetachedDevices() {
    await deleteDevices(await db.select().from(devices).where(isNull(devices.serial)));
  }

  async function completeRemoval(claims) {
    for (const { id, ownerId } of claims)
      bus.pushToAccount(ownerId, { type: 'device_removed', deviceId: id });
    await Promise.all(claims.map(({ serial }) => config.sendConfig(serial)));
    await deleteDevices(claims);
  }

  async function removeMatchingDevice(condition, version) {
    const claim = await runTransaction(db, async (transaction) => {
      const [device] = await detachDevices(transaction, condition);
      return requireRecord(device, version);
    });
    await completeRemoval([claim]);
  }

  return {
    completeRemoval,
    deleteDetachedDevices,
    removeDevice: ({ id }, version) => removeMatchingDevice(eq(devices.id, id), version),
    releaseUnit: (serial) => removeMatchingDevice(eq(devices.serial, serial)),
    detachOwnedDevices: (transaction, ownerId) =>
      detachDevices(transaction, eq(devices.ownerId, ownerId)),
  };
}
