import { sql } from 'drizzle-orm';
import { units } from '../db/schema.js';

// Follows the clock, so that it exceeds what the apps hold even after a restore from a backup.
export const nextRevision = sql`greatest(${units.revision} + 1, (date_part('epoch', now()) * 1000)::bigint)`;

/** The columns of a unit that every change to its configuration sets. */
export const nextConfigVersion = {
  configVersion: sql`${units.configVersion} + 1`,
  revision: nextRevision,
};
