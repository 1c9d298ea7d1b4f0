import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { createInitialState } from '@pushrod/device-agent/controller/state';
import { openStorage } from '@pushrod/device-agent/storage';
import { INITIAL_STATE, recordSchema } from '@pushrod/domain/protocol';
import { TIME_ZONES } from '@pushrod/domain/timers';
import { CLAIMED_UNITS, SPARE_UNIT, TEST_LOGIN } from './data.js';
import { computeTemperature, generateHistory } from './history.js';

const CLIENT_ADDRESS = '127.0.0.1';

function getLocalTimeZone() {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return TIME_ZONES.includes(timeZone) ? timeZone : 'UTC';
}

/** Stores the report with which the unit went offline at `time`. */
async function storeLastReport(services, { device, unit, time }) {
  const { configVersion } = await services.config.loadConfig(device);
  await services.reports.storeReport({
    serial: unit.serial,
    connectionId: 'seed',
    isClosed: true,
    firmware: '1.0.0',
    lastSeen: new Date(time),
    state: {
      ...INITIAL_STATE,
      configVersion,
      positionPct: unit.positionPct,
      tempC: computeTemperature(unit.climate, time),
    },
  });
}

async function seedDevice(services, { ownerId, unit, stateDirectory }) {
  const { name, serial, claimCode: code, offlineMs = 0 } = unit;
  const timeZone = getLocalTimeZone();
  const endTime = Date.now() - offlineMs;

  await services.units.provisionUnit(unit);
  const claim = { serial, code, name, timeZone };
  const device = await services.devices.claimDevice(ownerId, claim, CLIENT_ADDRESS);
  await storeLastReport(services, { device, unit, time: endTime });

  const createRules = (service, rules) =>
    Promise.all(rules.map((rule) => service.createRule(device, rule)));
  const events = await createRules(services.thermoEvents, unit.events);
  const timers = await createRules(services.timers, unit.timers);

  const { readings, actions, positionPct } = generateHistory(
    { ...unit, events, timers },
    { timeZone, endTime, createId: randomUUID },
  );
  const records = [...readings, ...actions].map((record) => recordSchema.parse(record));
  await services.records.storeBatch({ serial, deviceId: device.id, records });

  const unitState = { ...createInitialState({ positionPct }), deviceId: device.id };
  openStorage(join(stateDirectory, serial)).saveState(unitState);
}

/** Fills a new database, and replaces the units' state to match. Later calls do nothing. */
export async function seedDatabase(services, stateDirectory) {
  const { db } = services;
  // The spare unit is stored last, so without it the database is new or its seeding was interrupted.
  const spareUnit = await db.query.units.findFirst({
    where: ({ serial }, { eq }) => eq(serial, SPARE_UNIT.serial),
  });
  if (spareUnit) return;
  await db.execute('truncate users, units cascade');
  rmSync(stateDirectory, { recursive: true, force: true });

  await services.accounts.signUp(TEST_LOGIN, CLIENT_ADDRESS);
  const { id: ownerId } = await db.query.users.findFirst();
  for (const unit of CLAIMED_UNITS) await seedDevice(services, { ownerId, unit, stateDirectory });
  await services.units.provisionUnit(SPARE_UNIT);
}
