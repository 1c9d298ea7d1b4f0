import { randomBytes, randomInt } from 'node:crypto';
import { createBatcher, matchAny } from '../db/batch.js';
import { units } from '../db/schema.js';
import { generateToken, hashPassword, hashToken } from './secrets.js';

/** The identity of units. */
export function createUnitService({ db }) {
  const hashQuery = db
    .select({ serial: units.serial, secretHash: units.secretHash })
    .from(units)
    .where(matchAny(units.serial, 'serials'))
    .prepare('find_secret_hashes');

  return {
    /** Registers a unit. Only hashes are stored, so its credentials cannot be shown again. */
    async provisionUnit({
      serial = randomBytes(6).toString('hex').toUpperCase(),
      claimCode = String(randomInt(1e8)).padStart(8, '0'),
      secret = generateToken(),
    } = {}) {
      const claimCodeHash = await hashPassword(claimCode);
      await db.insert(units).values({ serial, claimCodeHash, secretHash: hashToken(secret) });
      return { serial, claimCode, secret };
    },

    /** Takes `{serial, secret}`. */
    verifySecret: createBatcher(async (credentials) => {
      const rows = await hashQuery.execute({ serials: credentials.map(({ serial }) => serial) });
      const hashesBySerial = new Map(rows.map((row) => [row.serial, row.secretHash]));
      return credentials.map(
        ({ serial, secret }) => hashesBySerial.get(serial) === hashToken(secret),
      );
    }),
  };
}
