import { ApiError } from '@pushrod/domain/errors';
import { DEFAULT_SETTINGS } from '@pushrod/domain/limits';
import { requireRecord } from '@pushrod/domain/records';
import { eq } from 'drizzle-orm';
import { devices, units, users } from '../db/schema.js';
import { verifyPassword } from './secrets.js';
import { serializeDevice, serializeSettings } from './serializers.js';

export function createDeviceService({ db, config, rateLimits }) {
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

    async getSettings(device) {
      const unit = await config.loadConfig(device);
      return serializeSettings(unit.device, unit);
    },

    async updateSettings(device, { version, ...settings }) {
      const unit = await config.editConfig(device, async (transaction, lockedUnit) => {
        requireRecord(lockedUnit.device, version);
        await transaction
          .update(devices)
          .set({ ...settings, version: version + 1, firstConfigVersion: lockedUnit.configVersion })
          .where(eq(devices.id, device.id));
      });
      return serializeSettings(unit.device, unit);
    },
  };
}
