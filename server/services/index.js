import { createBus } from '../bus.js';
import { migrateDatabase, openDatabase } from '../db/connection.js';
import { createAccountService } from './accounts.js';
import { createCommandService } from './commands.js';
import { createConfigService } from './config.js';
import { createDeviceService } from './devices.js';
import { createHistoryService } from './history.js';
import { createLeaseService } from './leases.js';
import { createRateLimitService } from './rateLimits.js';
import { createRecordService } from './records.js';
import { createRemovalService } from './removals.js';
import { createReportService } from './reports.js';
import { createRuleService, THERMO_EVENT_TYPE, TIMER_TYPE } from './rules.js';
import { createSessionService } from './sessions.js';
import { createUnitService } from './units.js';

/** Connects to the database and the bus, and wires the services to them and to one another. */
export async function openServices({ databaseUrl, redisUrl, clock, logger }) {
  await migrateDatabase(databaseUrl);
  const db = openDatabase(databaseUrl);
  const bus = createBus({ redisUrl, logger });
  const context = { db, bus, clock, logger };
  // A second pool, so that a Stop never waits for a connection behind edits and history queries.
  const controlContext = { ...context, db: openDatabase(databaseUrl) };
  const config = createConfigService(context);
  const rateLimits = createRateLimitService(context);
  const sessions = createSessionService(controlContext);
  const reports = createReportService(controlContext);
  const removals = createRemovalService({ ...context, config });

  return {
    ...context,
    config,
    removals,
    reports,
    sessions,
    accounts: createAccountService({ ...context, rateLimits, removals, sessions }),
    commands: createCommandService(controlContext),
    devices: createDeviceService({ ...context, config, rateLimits }),
    history: createHistoryService(context),
    leases: createLeaseService({ ...controlContext, reports }),
    records: createRecordService(context),
    thermoEvents: createRuleService({ clock, config }, THERMO_EVENT_TYPE),
    timers: createRuleService({ clock, config }, TIMER_TYPE),
    units: createUnitService(context),
    checkDatabase: () => db.execute('select 1'),
    close: () => Promise.all([bus.close(), db.$client.end(), controlContext.db.$client.end()]),
  };
}
