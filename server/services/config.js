import { ApiError } from '@pushrod/domain/errors';
import { and, eq, like, ne, sql } from 'drizzle-orm';
import { createBatcher, matchAny } from '../db/batch.js';
import { runTransaction } from '../db/connection.js';
import { units } from '../db/schema.js';
import { serializeConfig, serializeDevice } from './serializers.js';
import { nextConfigVersion } from './versions.js';

/** Units with their device, events and timers, read by one statement and so from one snapshot. */
const findUnits = (db, condition) =>
  db.query.units.findMany({
    where: condition,
    with: { device: { with: { events: true, timers: true } } },
  });

/** The device may have been removed since the request was authorized. */
function requireClaim(unit, device) {
  if (unit.device?.id !== device.id) throw new ApiError('not_found');
  return unit;
}

/** Settings, events and timers, which reach a unit as one versioned configuration. */
export function createConfigService({ db, bus }) {
  const unitQuery = findUnits(db, matchAny(units.serial, 'serials')).prepare('find_units');

  const loadUnit = createBatcher(async (serials) => {
    const unitsBySerial = new Map(
      (await unitQuery.execute({ serials })).map((unit) => [unit.serial, unit]),
    );
    return serials.map((serial) => unitsBySerial.get(serial));
  });

  async function sendConfig(serial) {
    const unit = await loadUnit(serial);
    bus.sendToUnit(unit.connectionId, serializeConfig(unit));
  }

  /**
   * Runs `applyEdit(transaction, unit)` as the unit's next configuration version, publishes the
   * result, and returns the edited unit. The lock on the unit's row serializes concurrent edits.
   */
  async function editUnit(serial, applyEdit) {
    const hasSerial = eq(units.serial, serial);
    const [unit] = await runTransaction(db, async (transaction) => {
      await transaction.update(units).set(nextConfigVersion).where(hasSerial);
      const [lockedUnit] = await findUnits(transaction, hasSerial);
      await applyEdit(transaction, lockedUnit);
      return findUnits(transaction, hasSerial);
    });
    const { device } = unit;
    bus.sendToUnit(unit.connectionId, serializeConfig(unit));
    bus.pushToAccount(device.ownerId, { type: 'device', device: serializeDevice(device, unit) });
    bus.pushToAccount(device.ownerId, { type: 'config_changed', deviceId: device.id });
    return unit;
  }

  return {
    sendConfig,
    editUnit,

    loadConfig: async (device) => requireClaim(await loadUnit(device.serial), device),

    editConfig: (device, applyEdit) =>
      editUnit(device.serial, (transaction, unit) =>
        applyEdit(transaction, requireClaim(unit, device)),
      ),

    /** Covers a configuration that the bus lost, or that the admin command changed. */
    async resendUnconfirmedConfigs(instanceId) {
      const confirmedVersion = sql`(${units.state} -> 'configVersion')::int`;
      const rows = await db
        .select({ serial: units.serial })
        .from(units)
        .where(
          and(
            like(units.connectionId, `${instanceId}/%`),
            ne(units.configVersion, confirmedVersion),
          ),
        );
      await Promise.all(rows.map(({ serial }) => sendConfig(serial)));
    },
  };
}
