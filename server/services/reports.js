import { and, eq, getTableColumns, isNotNull, isNull, ne, or, sql } from 'drizzle-orm';
import { createBatcher, defineInputTable, selectAsJson } from '../db/batch.js';
import { commands, devices, units } from '../db/schema.js';
import { serializeCommand, serializeDevice } from './serializers.js';
import { nextRevision } from './versions.js';

/** Only a handshake, the one report with `firmware`, takes a unit over from another connection. */
function buildUnitUpdate(db) {
  const reports = defineInputTable('reports', {
    serial: 'text',
    connectionId: 'text',
    lastSeen: 'timestamptz',
    firmware: 'text',
    state: 'jsonb',
    isClosed: 'boolean',
  });
  const isCurrent = or(eq(units.connectionId, reports.connectionId), isNotNull(reports.firmware));
  return db
    .update(units)
    .set({
      connectionId: sql`case when ${reports.isClosed} then null else ${reports.connectionId} end`,
      lastSeen: reports.lastSeen,
      firmware: sql`coalesce(${reports.firmware}, ${units.firmware})`,
      state: sql`coalesce(${reports.state}, ${units.state})`,
      reportedAt: sql`case when ${reports.state} is null then ${units.reportedAt} else ${reports.lastSeen} end`,
      revision: nextRevision,
    })
    .from(reports.source)
    .where(and(eq(units.serial, reports.serial), isCurrent))
    .returning(getTableColumns(units));
}

/** An ended command keeps its status; a late acknowledgement only sets `ackedAt`. */
function buildCommandUpdate(db, updatedUnits) {
  const acks = defineInputTable('acks', {
    id: 'uuid',
    serial: 'text',
    failureReason: 'text',
    at: 'timestamptz',
  });
  const status = sql`case
    when ${commands.status} <> 'sent' then ${commands.status}
    when ${commands.deadline} <= ${acks.at} then 'timeout'
    when ${acks.failureReason} is null then 'acked'
    else 'failed' end`;
  return db
    .update(commands)
    .set({
      status,
      failureReason: sql`case when ${status} = 'failed' then ${acks.failureReason} end`,
      ackedAt: sql`case when ${acks.failureReason} is null then ${acks.at} end`,
    })
    .from(acks.source)
    .innerJoin(updatedUnits, eq(updatedUnits.serial, acks.serial))
    .innerJoin(devices, eq(devices.serial, acks.serial))
    .where(
      and(
        eq(commands.id, acks.id),
        // Not `=`, which would let the planner read all of the device's commands by their index.
        sql`${commands.deviceId} is not distinct from ${devices.id}`,
        ne(commands.status, 'failed'),
        isNull(commands.ackedAt),
      ),
    )
    .returning(getTableColumns(commands));
}

/** One statement, so that no query reads an acknowledgement without the state that came with it. */
function prepareUpdate(db) {
  const updatedUnits = db.$with('updated_units').as(buildUnitUpdate(db));
  const updatedCommands = db.$with('updated_commands').as(buildCommandUpdate(db, updatedUnits));
  return db
    .with(updatedUnits, updatedCommands)
    .select({
      unit: selectAsJson(units, updatedUnits),
      device: selectAsJson(devices),
      command: selectAsJson(commands, updatedCommands),
    })
    .from(updatedUnits)
    .leftJoin(devices, eq(devices.serial, updatedUnits.serial))
    .leftJoin(updatedCommands, eq(updatedCommands.deviceId, devices.id))
    .prepare('store_reports');
}

/** A statement can update a row once, so each unit must match at most one merged report. */
function mergeReports(reports) {
  const handshakes = reports.filter(({ firmware }) => firmware);
  const newConnectionIds = new Map(
    handshakes.map(({ serial, connectionId }) => [serial, connectionId]),
  );
  const reportsByConnectionId = new Map();
  for (const { ack, ...report } of reports) {
    const { serial, connectionId } = report;
    if ((newConnectionIds.get(serial) ?? connectionId) !== connectionId) continue;
    reportsByConnectionId.set(connectionId, {
      ...reportsByConnectionId.get(connectionId),
      ...report,
    });
  }
  return [...reportsByConnectionId.values()];
}

function listFirstAcks(reports) {
  const acksByKey = new Map();
  for (const { serial, lastSeen, ack } of reports.toReversed()) {
    if (ack) acksByKey.set(serial + ack.id, { ...ack, serial, at: lastSeen });
  }
  return [...acksByKey.values()];
}

/** Stores units' presence, state and acknowledgements, in their order of arrival. */
export function createReportService({ db, bus }) {
  const updateStatement = prepareUpdate(db);

  async function storeReports(reports) {
    const rows = await updateStatement.execute({
      reports: JSON.stringify(mergeReports(reports)),
      acks: JSON.stringify(listFirstAcks(reports)),
    });
    const rowsBySerial = new Map(rows.map((row) => [row.unit.serial, row]));
    for (const { unit, device } of rowsBySerial.values()) {
      if (device.id)
        bus.pushToAccount(device.ownerId, {
          type: 'device',
          device: serializeDevice(device, unit),
        });
    }
    for (const { device, command } of rows) {
      if (command.id)
        bus.pushToAccount(device.ownerId, { type: 'command', command: serializeCommand(command) });
    }
    return reports.map(({ serial, connectionId }) => {
      const row = rowsBySerial.get(serial);
      return {
        isCurrent: row?.unit.connectionId === connectionId,
        device: row?.device.id && row.device,
      };
    });
  }

  return {
    /**
     * Takes `{serial, connectionId, lastSeen}` with any of `firmware`, `state`, `ack` and
     * `isClosed`. Resolves to the unit's `device`, and whether the connection `isCurrent`.
     */
    storeReport: createBatcher(storeReports),
  };
}
