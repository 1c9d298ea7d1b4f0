import { eq, inArray, lte, sql } from 'drizzle-orm';
import { runTransaction } from '../db/connection.js';
import { instances, units } from '../db/schema.js';
import { nextRevision } from './versions.js';

const LEASE_DURATION_MS = 20_000;

/** An instance that dies cannot report its units offline, so the others do when its lease ends. */
export function createLeaseService({ db, clock }) {
  return {
    /** Resolves to false when the instance held no lease, and so has no online units. */
    async renewLease(instanceId) {
      const expiresAt = new Date(clock.now() + LEASE_DURATION_MS);
      const { rowCount } = await db
        .update(instances)
        .set({ expiresAt })
        .where(eq(instances.id, instanceId));
      if (rowCount === 0) await db.insert(instances).values({ id: instanceId, expiresAt });
      return rowCount > 0;
    },

    expireLeases: () =>
      runTransaction(db, async (transaction) => {
        const expired = await transaction
          .delete(instances)
          .where(lte(instances.expiresAt, new Date(clock.now())))
          .returning();
        const instanceIds = expired.map(({ id }) => id);
        await transaction
          .update(units)
          .set({ connectionId: null, revision: nextRevision })
          .where(inArray(sql`split_part(${units.connectionId}, '/', 1)`, instanceIds));
      }),
  };
}
