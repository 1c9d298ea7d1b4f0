import { COMMAND_TIMEOUT_MS } from '@pushrod/domain/limits';
import { MAX_MESSAGE_BYTES, recordSchema, uplinkSchema } from '@pushrod/domain/protocol';

function parseMessage(payload) {
  if (payload.length > MAX_MESSAGE_BYTES) {
    throw new Error(`message of ${payload.length} bytes exceeds ${MAX_MESSAGE_BYTES}`);
  }
  return uplinkSchema.parse(JSON.parse(payload.toString()));
}

/**
 * The server's side of the unit protocol on one connection. When `handlePayload` rejects, the
 * connection must be closed: the unit then reconnects and repeats its state and its outbox.
 */
export function createUnitSession(services, { serial, connectionId, sendMessage }) {
  const { bus, clock, commands, config, logger, records, reports } = services;
  let lastSeenTime = clock.now();
  let hasHandshake = false;
  let reportedRuleState;
  let pendingAck;

  const storeReport = (fields) =>
    reports.storeReport({ serial, connectionId, lastSeen: new Date(lastSeenTime), ...fields });

  async function storeCurrentReport(fields) {
    if (!hasHandshake) return null;
    const { isCurrent, device } = await storeReport(fields);
    if (!isCurrent)
      throw new Error(`connection ${connectionId} is no longer the unit's current one`);
    return device;
  }

  async function storeState(state, ack) {
    const device = await storeCurrentReport({ state, ack });
    const ruleState = `${state.configVersion} ${state.armedEventIds}`;
    if (!device || ruleState === reportedRuleState) return;
    reportedRuleState = ruleState;
    bus.pushToAccount(device.ownerId, { type: 'config_changed', deviceId: device.id });
  }

  /** An acknowledgement is cumulative, so batches that were committed together need only one. */
  function acknowledgeBatch(batchId) {
    clearImmediate(pendingAck);
    pendingAck = setImmediate(sendMessage, { type: 'record_ack', batchId });
  }

  const handlers = {
    async handshake({ firmware }) {
      hasHandshake = true;
      const device = await storeCurrentReport({ firmware });
      const hasRecentStop = Date.parse(device?.lastStopAt) > clock.now() - COMMAND_TIMEOUT_MS;
      if (hasRecentStop) await commands.deliverPendingStops(device.id);
      await config.sendConfig(serial);
    },

    time_request({ requestId }) {
      sendMessage({ type: 'time_response', requestId, serverTime: clock.now() });
      return storeCurrentReport();
    },

    state_report: ({ state }) => storeState(state),

    command_ack: ({ id, failureReason, state }) => storeState(state, { id, failureReason }),

    async record_batch(batch) {
      const validRecords = batch.records.flatMap(
        (record) => recordSchema.safeParse(record).data ?? [],
      );
      const invalidCount = batch.records.length - validRecords.length;
      if (invalidCount > 0) logger.warn({ serial, invalidCount }, 'Dropped invalid records');
      await records.storeBatch({ serial, deviceId: batch.deviceId, records: validRecords });
      acknowledgeBatch(batch.batchId);
    },
  };

  return {
    updateLastSeen() {
      lastSeenTime = clock.now();
    },

    async handlePayload(payload) {
      const message = parseMessage(payload);
      await handlers[message.type](message);
    },

    async storeDisconnect() {
      if (hasHandshake) await storeReport({ isClosed: true });
    },
  };
}
