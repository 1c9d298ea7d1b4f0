import { INITIAL_STATE } from '@pushrod/domain/protocol';
import { relations, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

const defineId = () => uuid().primaryKey().defaultRandom();
const defineTime = () => timestamp({ withTimezone: true, precision: 3 });
const defineVersion = () => integer().notNull().default(1);
const defineParentId = (table) =>
  uuid()
    .notNull()
    .references(() => table.id, { onDelete: 'cascade' });

export const users = pgTable('users', {
  id: defineId(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  resetTokenHash: text().unique('users_reset_token_hash_unique'),
  resetExpiresAt: defineTime(),
  tempUnit: text().notNull().default('C'),
  version: defineVersion(),
  createdAt: defineTime().notNull().defaultNow(),
});

export const sessions = pgTable(
  'sessions',
  { id: defineId(), userId: defineParentId(users) },
  (table) => [index('sessions_user').on(table.userId)],
);

/** One row for each pair of tokens that a session was issued. */
export const tokens = pgTable(
  'tokens',
  {
    sequence: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    sessionId: defineParentId(sessions),
    accessHash: text().notNull().unique('tokens_access_hash_unique'),
    accessExpiresAt: defineTime().notNull(),
    refreshHash: text().notNull().unique('tokens_refresh_hash_unique'),
    refreshExpiresAt: defineTime().notNull(),
  },
  (table) => [
    index('tokens_session').on(table.sessionId),
    index('tokens_refresh_expiry').on(table.refreshExpiresAt),
  ],
);

/** The table layout that rate-limiter-flexible requires. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

/** Each running server's lease. The units of an instance whose lease expires are offline. */
export const instances = pgTable('instances', {
  id: defineId(),
  expiresAt: defineTime().notNull(),
});

/** Provisioned hardware, and what it last reported. */
export const units = pgTable('units', {
  serial: text().primaryKey(),
  claimCodeHash: text().notNull(),
  secretHash: text().notNull(),
  firmware: text(),
  // INSTANCE_ID/COUNTER, or null while the unit is offline.
  connectionId: text(),
  lastSeen: defineTime(),
  state: jsonb().notNull().default(INITIAL_STATE),
  reportedAt: defineTime(),
  // Grows across claims, so that the unit can order any two configurations.
  configVersion: integer().notNull().default(0),
  revision: bigint({ mode: 'number' }).notNull().default(0),
});

const defineConfigColumns = () => ({
  version: defineVersion(),
  // The unit's first configVersion that contains the record as it is now.
  firstConfigVersion: integer().notNull(),
});

/** One owner's claim on a unit, with its settings. */
export const devices = pgTable(
  'devices',
  {
    id: defineId(),
    // Both are null from the removal until the device's history has been deleted.
    serial: text()
      .unique()
      .references(() => units.serial),
    ownerId: uuid().references(() => users.id),
    name: text().notNull(),
    strokeTimeS: integer().notNull(),
    invert: boolean().notNull(),
    maxRunS: integer().notNull(),
    tempOffsetC: doublePrecision().notNull(),
    timeZone: text().notNull(),
    ...defineConfigColumns(),
    lastStopAt: defineTime(),
    createdAt: defineTime().notNull().defaultNow(),
  },
  (table) => [index('devices_owner').on(table.ownerId)],
);

const defineRuleColumns = () => ({
  id: defineId(),
  deviceId: defineParentId(devices),
  action: text().notNull(),
  targetPct: doublePrecision(),
  enabled: boolean().notNull(),
  ...defineConfigColumns(),
});

export const thermoEvents = pgTable(
  'thermo_events',
  {
    ...defineRuleColumns(),
    direction: text().notNull(),
    // Unrounded, so that a value typed in °F reads back as typed.
    thresholdC: doublePrecision().notNull(),
    thresholdHundredths: integer().generatedAlwaysAs(sql`floor(threshold_c * 100 + 0.5)`),
    hysteresisC: doublePrecision().notNull(),
    startsArmed: boolean().notNull(),
    lastFiredAt: defineTime(),
  },
  (table) => [
    unique('thermo_events_threshold').on(
      table.deviceId,
      table.direction,
      table.thresholdHundredths,
    ),
  ],
);

export const timers = pgTable(
  'timers',
  {
    ...defineRuleColumns(),
    time: text().notNull(),
    days: integer().notNull(),
    mode: text().notNull(),
    durationS: integer(),
    savedAt: defineTime().notNull(),
  },
  (table) => [index('timers_device').on(table.deviceId)],
);

export const commandSequence = pgSequence('command_sequence');

export const commands = pgTable(
  'commands',
  {
    id: defineId(),
    sequence: bigint({ mode: 'number' })
      .notNull()
      .default(sql`nextval('command_sequence')`),
    deviceId: defineParentId(devices),
    kind: text().notNull(),
    targetPct: doublePrecision(),
    status: text().notNull(),
    failureReason: text(),
    triggerType: text().notNull(),
    triggerSnapshot: jsonb(),
    createdAt: defineTime().notNull(),
    deadline: defineTime(),
    ackedAt: defineTime(),
  },
  (table) => [
    index('commands_activity').on(table.deviceId, table.createdAt, table.sequence),
    index('commands_sent')
      .on(table.deadline)
      .where(sql`status = 'sent'`),
  ],
);

// The migration adds INCLUDE (temp_c) to this key, which Drizzle cannot declare. The graph query
// then reads the index alone.
export const readings = pgTable(
  'readings',
  {
    deviceId: defineParentId(devices),
    at: defineTime().notNull(),
    tempC: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ name: 'readings_pkey', columns: [table.deviceId, table.at] })],
);

export const unitRelations = relations(units, ({ one }) => ({
  device: one(devices, { fields: [units.serial], references: [devices.serial] }),
}));

export const deviceRelations = relations(devices, ({ many }) => ({
  events: many(thermoEvents),
  timers: many(timers),
}));

const relateToDevice = (table) =>
  relations(table, ({ one }) => ({
    device: one(devices, { fields: [table.deviceId], references: [devices.id] }),
  }));

export const thermoEventRelations = relateToDevice(thermoEvents);
export const timerRelations = relateToDevice(timers);
