import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { ApiError } from '@pushrod/domain/errors';
import { COMMAND_TIMEOUT_MS } from '@pushrod/domain/limits';
import { and, eq, getTableColumns, gt, inArray, lte, ne, notExists, sql } from 'drizzle-orm';
import { createBatcher, defineInputTable, listInsertValues, selectAsJson } from '../db/batch.js';
import { commands, devices, units } from '../db/schema.js';
import { serializeCommand } from './serializers.js';

/**
 * Decides and stores in one statement. Its lock on the device waits for a Stop that any instance
 * is recording, so a move either sees that Stop or gets a lower sequence than it.
 */
function prepareInsert(db) {
  const requests = defineInputTable('requests', {
    id: 'uuid',
    deviceId: 'uuid',
    kind: 'text',
    targetPct: 'float8',
    createdAt: 'timestamptz',
    issuedAt: 'timestamptz',
    deadline: 'timestamptz',
  });
  const failureReason = sql`case
    when ${requests.kind} = 'stop' then null
    when ${requests.deadline} <= ${requests.createdAt} then 'expired'
    when ${requests.issuedAt} < ${devices.lastStopAt} then 'superseded'
    when ${units.connectionId} is null then 'offline' end`;
  const values = listInsertValues(commands, {
    ...requests,
    failureReason,
    status: sql`case when ${failureReason} is null then 'sent' else 'failed' end`,
    triggerType: sql`'manual'`,
  });
  const rows = sql`select ${values} from ${requests.source}
    join ${devices} on ${devices.id} = ${requests.deviceId}
    join ${units} on ${units.serial} = ${devices.serial}
    order by ${requests.index} for share of ${devices}`;
  const inserted = db
    .$with('inserted')
    .as(db.insert(commands).select(rows).onConflictDoNothing().returning());
  return db
    .with(inserted)
    .select({ command: selectAsJson(commands, inserted), connectionId: units.connectionId })
    .from(inserted)
    .innerJoin(devices, eq(devices.id, inserted.deviceId))
    .innerJoin(units, eq(units.serial, devices.serial))
    .prepare('insert_commands');
}

/** Manual commands, from the request to the deadline. The report service stores their acks. */
export function createCommandService({ db, bus, clock }) {
  const insertStatement = prepareInsert(db);

  /** Resolves to nothing when the id is taken, also by an earlier item of the same batch. */
  const insertCommand = createBatcher(async (items) => {
    const rows = await insertStatement.execute({ requests: JSON.stringify(items) });
    const rowsById = new Map(rows.map((row) => [row.command.id, row]));
    return items.map(({ id, deviceId }) => {
      const row = rowsById.get(id);
      return row?.command.deviceId === deviceId && rowsById.delete(id) ? row : undefined;
    });
  });

  function deliverCommand({ command, connectionId }) {
    const { id, sequence, kind, targetPct } = command;
    const deadline = Date.parse(command.deadline);
    bus.sendToUnit(connectionId, { type: 'command', id, sequence, kind, targetPct, deadline });
  }

  async function deliverPendingStops(deviceId, condition) {
    const rows = await db
      .select({ command: selectAsJson(commands), connectionId: units.connectionId })
      .from(commands)
      .innerJoin(devices, eq(devices.id, commands.deviceId))
      .innerJoin(units, eq(units.serial, devices.serial))
      .where(
        and(
          eq(devices.id, deviceId),
          eq(commands.kind, 'stop'),
          condition,
          eq(commands.status, 'sent'),
          gt(commands.deadline, new Date(clock.now())),
        ),
      )
      .orderBy(commands.sequence);
    rows.forEach(deliverCommand);
  }

  async function dispatchCommand(request) {
    const row = await insertCommand(request);
    if (row?.command.status === 'sent') deliverCommand(row);
    return row;
  }

  async function dispatchStop(request) {
    const hasRequestId = eq(commands.id, request.id);
    // A repeated request is not a new Stop, so it supersedes nothing.
    await db
      .update(devices)
      .set({ lastStopAt: sql`greatest(${devices.lastStopAt}, ${request.createdAt})` })
      .where(
        and(
          eq(devices.id, request.deviceId),
          notExists(db.select().from(commands).where(hasRequestId)),
        ),
      );
    const row = await dispatchCommand(request);
    if (!row) return row;

    // The unit may have connected during the insert, too early for its handshake to find the Stop.
    const hasNewConnection = ne(units.connectionId, row.connectionId ?? '');
    await deliverPendingStops(request.deviceId, and(hasRequestId, hasNewConnection));
    return row;
  }

  async function getStoredCommand({ id, deviceId }) {
    const command = await db.query.commands.findFirst({ where: eq(commands.id, id) });
    if (command?.deviceId !== deviceId) throw new ApiError('not_found');
    return serializeCommand(command);
  }

  return {
    deliverPendingStops,

    async sendCommand(device, { id, kind, targetPct, issuedAt }) {
      const now = clock.now();
      const issueTime = issuedAt ? Math.max(0, Math.min(Date.parse(issuedAt), now)) : now;
      const request = {
        id: id ?? randomUUID(),
        deviceId: device.id,
        kind,
        targetPct,
        createdAt: new Date(now),
        issuedAt: new Date(issueTime),
        deadline: new Date(issueTime + COMMAND_TIMEOUT_MS),
      };
      const row = await (kind === 'stop' ? dispatchStop(request) : dispatchCommand(request));
      if (!row) return getStoredCommand(request);

      // Aedes writes in the next turn of the event loop, and should precede the push and the response.
      await setImmediate();
      const command = serializeCommand(row.command);
      bus.pushToAccount(device.ownerId, { type: 'command', command });
      return command;
    },

    async expireCommands() {
      const overdueIds = db
        .select({ id: commands.id })
        .from(commands)
        .where(and(eq(commands.status, 'sent'), lte(commands.deadline, new Date(clock.now()))))
        .for('update', { skipLocked: true });
      const rows = await db
        .update(commands)
        .set({ status: 'timeout' })
        .from(devices)
        .where(and(inArray(commands.id, overdueIds), eq(devices.id, commands.deviceId)))
        .returning({ ...getTableColumns(commands), ownerId: devices.ownerId });
      for (const { ownerId, ...command } of rows) {
        bus.pushToAccount(ownerId, { type: 'command', command: serializeCommand(command) });
      }
    },
  };
}
