import { getDownlinkTopic, MAX_MESSAGE_BYTES } from '@pushrod/domain/protocol';
import { WebSocketServer } from 'ws';
import { unwrapError } from '../logger.js';
import { createBroker } from './broker.js';
import { createQuota } from './quota.js';
import { createUnitSession } from './session.js';
import { createPacketStream } from './stream.js';

/** Holds this instance's connections to units: MQTT over WebSocket, one session each. */
export async function createUnitGateway(services) {
  const { bus, clock, config, leases, logger, units } = services;
  const { instanceId } = bus;
  const connectionsById = new Map();
  const connectionsByClient = new WeakMap();
  const closedSessions = new Set();
  let connectionCount = 0;

  function countMessage(client) {
    const connection = connectionsByClient.get(client);
    connection.quota.addMessage();
    connection.session?.updateLastSeen();
    return connection;
  }

  function handlePayload(client, payload) {
    const { quota, session } = countMessage(client);
    if (!session || client.closed) return;
    session.handlePayload(payload).then(
      () => quota.releaseBytes(payload.length),
      (error) => closeClient(client, error),
    );
  }

  function logClientError(client, error) {
    const reason = unwrapError(error).message;
    logger.info({ serial: client.id, reason }, 'Closed a unit connection');
  }

  function closeClient(client, error) {
    if (!client.closed) logClientError(client, error);
    client.close();
  }

  /** A session stays in `closedSessions`, to be retried, until the database has its disconnect. */
  async function storeDisconnect(session) {
    await session.storeDisconnect();
    closedSessions.delete(session);
  }

  function acceptSocket(socket) {
    const client = broker.handle(createPacketStream(socket));
    const quota = createQuota({
      clock,
      onExceeded: (reason) => closeClient(client, new Error(reason)),
    });
    socket.on('message', (data) => quota.addBytes(data.length));
    socket.on('close', () => endSession(client));
    connectionsByClient.set(client, { client, quota, id: `${instanceId}/${++connectionCount}` });
  }

  function sendMessage({ client, quota }, message) {
    if (message.type === 'command') quota.exemptMessage();
    const packet = { topic: getDownlinkTopic(client.id), payload: JSON.stringify(message), qos: 1 };
    if (!client.closed) client.publish(packet, () => {});
  }

  function startSession(client) {
    const connection = connectionsByClient.get(client);
    connectionsById.set(connection.id, connection);
    connection.session = createUnitSession(services, {
      serial: client.id,
      connectionId: connection.id,
      sendMessage: (message) => sendMessage(connection, message),
    });
  }

  function endSession(client) {
    const { id, session } = connectionsByClient.get(client);
    if (!connectionsById.delete(id)) return;
    closedSessions.add(session);
    // A replaced connection's unit stays online while its new one gets to the handshake.
    const isReplaced = broker.clients[client.id] && broker.clients[client.id] !== client;
    if (!isReplaced) storeDisconnect(session).catch(() => {});
  }

  const broker = await createBroker({ verifySecret: units.verifySecret, onPayload: handlePayload });
  broker.on('client', startSession);
  broker.on('clientError', logClientError).on('connectionError', logClientError);
  for (const eventName of ['ping', 'subscribe']) {
    broker.on(eventName, (packet, client) => countMessage(client).quota.releaseBytes(0));
  }

  await leases.renewLease(instanceId);
  bus.subscribeToUnitMessages(({ connectionId, message }) => {
    const connection = connectionsById.get(connectionId);
    if (connection) sendMessage(connection, message);
  });

  const socketServer = new WebSocketServer({ noServer: true, maxPayload: 16 * MAX_MESSAGE_BYTES });

  return {
    handleUpgrade: (request, socket, head) =>
      socketServer.handleUpgrade(request, socket, head, acceptSocket),

    /** Makes the database's view of presence, and the units' configurations, match again. */
    async reconcileUnits() {
      const hasHeldLease = await leases.renewLease(instanceId);
      if (!hasHeldLease) for (const { client } of connectionsById.values()) client.close();
      await leases.expireLeases();
      await Promise.all([...closedSessions].map(storeDisconnect));
      await config.resendUnconfirmedConfigs(instanceId);
    },

    async close() {
      socketServer.close();
      await new Promise((resolve) => broker.close(resolve));
      for (const socket of socketServer.clients) socket.terminate();
      for (const { client } of connectionsById.values()) endSession(client);
      await Promise.allSettled([...closedSessions].map(storeDisconnect));
    },
  };
}
