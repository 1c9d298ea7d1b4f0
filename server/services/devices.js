import { ApiError } from '@pushrod/domain/errors';
import { DEFAULT_SETTINGS } from '@pushrod/domain/limits';
import { eq, inArray, sql } from 'drizzle-orm';
import { runTransaction } from '../db/connection.js';
import { devices, units, users } from '../db/schema.js';
import { verifyPassword } from './secrets.js';
import { serializeDevice, serializeSettings } from './serializers.js';
import { nextConfigVersion, requireVersion } from './versions.js';

// An offline unit's last temperature was measured for its previous owner.
const releasedState = sql`case when ${units.connectionId} is null
  then ${units.state} || '{"tempC": null}' else ${units.state} end`;

/** Deletes devices with their rules and history, which leaves their units an empty configuration. */
async function deleteDevices(transaction, condition) {
  const serials = transaction.select({ serial: devices.serial }).from(devices).where(condition);
  await transaction
    .update(units)
    .set({ ...nextConfigVersion, state: releasedState })
    .where(inArray(units.serial, serials));
  return transaction.delete(devices).where(condition).returning();
}

export function createDeviceService({ db, bus, config, rateLimits }) {
  async function findDevices(condition) {
    const rows = await db
      .select({ device: devices, unit: units })
      .from(devices)
      .innerJoin(units, eq(units.serial, devices.serial))
      .where(condition)
      .orderBy(devices.createdAt, devices.serial);
    return rows.map(({ device, unit }) => serializeDevice(device, unit));
  }

  async function verifyClaimCode(serial, code) {
    const unit = await db.query.units.findFirst({ where: eq(units.serial, serial) });
    if (!unit) throw new ApiError('unit_not_found');
    if (!(await verifyPassword(unit.claimCodeHash, code))) throw new ApiError('code_incorrect');
  }

  async function removeMatchingDevice(condition, version) {
    const device = await runTransaction(db, async (transaction) => {
      const [deletedDevice] = await deleteDevices(transaction, condition);
      return requireVersion(deletedDevice, version);
    });
    bus.pushToAccount(device.ownerId, { type: 'device_removed', deviceId: device.id });
    await config.sendConfig(device.serial);
  }

  return {
    listDevices: (ownerId) => findDevices(eq(devices.ownerId, ownerId)),

    async getDevice({ id }) {
      const [device] = await findDevices(eq(devices.id, id));
      if (!device) throw new ApiError('not_found');
      return device;
    },

    async claimDevice(ownerId, { serial, code, name, timeZone }, address) {
      const keys = {
        key: `claim ${ownerId}`,
        sharedKeys: [`serial ${serial}`, `address ${address}`],
      };
      await rateLimits.limitFailures(keys, () => verifyClaimCode(serial, code));
      const unit = await config.editUnit(serial, async (transaction, { device, configVersion }) => {
        if (device)
          throw new ApiError(device.ownerId === ownerId ? 'already_added' : 'already_claimed');
        const [owner] = await transaction
          .select()
          .from(users)
          .where(eq(users.id, ownerId))
          .for('key share');
        if (!owner) throw new ApiError('unauthorized');
        const settings = { ...DEFAULT_SETTINGS, name, timeZone };
        await transaction
          .insert(devices)
          .values({ ...settings, serial, ownerId, firstConfigVersion: configVersion });
      });
      return serializeDevice(unit.device, unit);
    },

    removeDevice: ({ id }, version) => removeMatchingDevice(eq(devices.id, id), version),

    releaseUnit: (serial) => removeMatchingDevice(eq(devices.serial, serial)),

    async releaseOwnedUnits(transaction, ownerId) {
      const deletedDevices = await deleteDevices(transaction, eq(devices.ownerId, ownerId));
      return deletedDevices.map(({ serial }) => serial);
    },

    async getSettings(device) {
      const unit = await config.loadConfig(device);
      return serializeSettings(unit.device, unit);
    },

    async updateSettings(device, { version, ...settings }) {
      const unit = await config.editConfig(device, async (transaction, lockedUnit) => {
        requireVersion(lockedUnit.device, version);
        await transaction
          .update(devices)
          .set({ ...settings, version: version + 1, firstConfigVersion: lockedUnit.configVersion })
          .where(eq(devices.id, device.id));
      });
      return serializeSettings(unit.device, unit);
    },
  };
}
