import { ApiError } from '@pushrod/domain/errors';
import { RANGE_DURATIONS_MS, summarizeReadings } from '@pushrod/domain/readings';
import { countFirings } from '@pushrod/domain/thermostat';
import { and, between, desc, eq, sql } from 'drizzle-orm';
import { commands, devices, readings } from '../db/schema.js';
import { serializeCommand } from './serializers.js';

const MAX_CLOCK_SKEW_MS = 60_000;

/** Reads a device's activity and temperatures. */
export function createHistoryService({ db, clock }) {
  async function loadReadings(device, range) {
    const startTime = new Date(clock.now() - RANGE_DURATIONS_MS[range]);
    const endTime = new Date(clock.now() + MAX_CLOCK_SKEW_MS);
    const series = db
      .select()
      .from(readings)
      .where(and(eq(readings.deviceId, device.id), between(readings.at, startTime, endTime)))
      .orderBy(readings.at)
      .as('series');
    // Two JSON arrays parse several times faster than one row per reading.
    const [{ times, temperatures }] = await db
      .select({
        times: sql`coalesce(json_agg((date_part('epoch', ${series.at}) * 1000)::bigint), '[]')`,
        temperatures: sql`json_agg(${series.tempC})`,
      })
      .from(series);
    return times.map((at, index) => ({ at, tempC: temperatures[index] }));
  }

  function matchOlderCommands(device, commandId) {
    const cursor = db
      .select({ createdAt: commands.createdAt, sequence: commands.sequence })
      .from(commands)
      .where(and(eq(commands.id, commandId), eq(commands.deviceId, device.id)));
    return sql`(${commands.createdAt}, ${commands.sequence}) < ${cursor}`;
  }

  return {
    async listCommands(device, { limit, before }) {
      const rows = await db
        .select()
        .from(commands)
        .where(and(eq(commands.deviceId, device.id), before && matchOlderCommands(device, before)))
        .orderBy(desc(commands.createdAt), desc(commands.sequence))
        .limit(limit);
      return rows.map(serializeCommand);
    },

    async getCommand(ownerId, commandId) {
      const [row] = await db
        .select({ command: commands })
        .from(commands)
        .innerJoin(devices, eq(devices.id, commands.deviceId))
        .where(and(eq(commands.id, commandId), eq(devices.ownerId, ownerId)));
      if (!row) throw new ApiError('not_found');
      return serializeCommand(row.command);
    },

    getReadings: async (device, range) => summarizeReadings(await loadReadings(device, range)),

    async previewEvent(device, event) {
      const temperatures = (await loadReadings(device, '7d')).map(({ tempC }) => tempC);
      return { firingCount: countFirings(event, temperatures) };
    },
  };
}
