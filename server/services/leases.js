import { eq, like, lte } from 'drizzle-orm';
import { instances, units } from '../db/schema.js';

const LEASE_DURATION_MS = 20_000;

/** An instance that dies cannot report its units offline, so the others do when its lease ends. */
export function createLeaseService({ db, clock, reports }) {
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

    async expireLeases() {
      const isExpired = lte(instances.expiresAt, new Date(clock.now()));
      for (const { id } of await db.select().from(instances).where(isExpired)) {
        const connections = await db
          .select({
            serial: units.serial,
            connectionId: units.connectionId,
            lastSeen: units.lastSeen,
          })
          .from(units)
          .where(like(units.connectionId, `${id}/%`));
        await Promise.all(
          connections.map((row) => reports.storeReport({ ...row, isClosed: true })),
        );
        await db.delete(instances).where(eq(instances.id, id));
      }
    },
  };
}
