import { createBus } from '../bus.js';
import { openDatabase } from '../db/connection.js';
import { createAccountService } from './accounts.js';
import { createCommandService } from './commands.js';
import { createConfigService } from './config.js';
import { createDeviceService } from './devices.js';
import { createHistoryService } from './history.js';
import { createLeaseService } from './leases.js';
import { createRateLimitService } from './rateLimits.js';
import { createRecordService } from './records.js';
import { createReportService } from './reports.js';
import { createRuleService, THERMO_EVENT_TYPE, TIMER_TYPE } from './rules.js';
import { createSessionService } from './sessions.js';
import { createUnitService } from './units.js';

/** Connects to the database and the bus, and wires the services to them and to one another. */
export async function openServices({ databaseUrl, redisUrl, clock, logger }) {
  const db = await openDatabase(databaseUrl);
  const bus = createBus({ redisUrl, logger });
  const context = { db, bus, clock, logger };
  const config = createConfigService(context);
  const rateLimits = createRateLimitService(context);
  const sessions = createSessionService(context);
  const devices = createDeviceService({ ...context, config, rateLimits });

  return {
    ...context,
    config,
    devices,
    sessions,
    accounts: createAccountService({ ...context, config, devices, rateLimits, sessions }),
    commands: createCommandService(context),
    history: createHistoryService(context),
    leases: createLeaseService(context),
    records: createRecordService(context),
    reports: createReportService(context),
    thermoEvents: createRuleService({ clock, config }, THERMO_EVENT_TYPE),
    timers: createRuleService({ clock, config }, TIMER_TYPE),
    units: createUnitService(context),
    checkDatabase: () => db.execute('select 1'),
    close: () => Promise.all([bus.close(), db.$client.end()]),
  };
}
