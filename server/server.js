import { once } from 'node:events';
import { createHttpServer } from './http.js';
import { startJob } from './jobs.js';
import { createLogger } from './logger.js';
import { createUnitGateway } from './mqtt/gateway.js';
import { createUpdateServer } from './routes/updates.js';
import { openServices } from './services/index.js';

// Sized for a whole fleet that reconnects at once.
const LISTEN_BACKLOG = 4096;
const DRAIN_TIMEOUT_MS = 3000;
const COMMAND_EXPIRY_INTERVAL_MS = 250;
const RECONCILE_INTERVAL_MS = 5000;
const SOCKET_CHECK_INTERVAL_MS = 25_000;
const CLEANUP_INTERVAL_MS = 600_000;
const SYSTEM_CLOCK = { now: Date.now, setTimeout, clearTimeout };

function refuseUpgrade(request, socket) {
  socket.on('error', () => {}).end('HTTP/1.1 400 Bad Request\r\n\r\n', () => socket.destroy());
}

/**
 * Migrates the database, and serves the API, the pushes and MQTT on one port. `webClient` is the
 * Express handler for every other path, and `handleUpgrade` takes every other WebSocket.
 */
export async function createServer({
  databaseUrl,
  redisUrl,
  host = '127.0.0.1',
  port = 0,
  publicUrl,
  trustProxy = false,
  webClient,
  handleUpgrade = refuseUpgrade,
  clock = SYSTEM_CLOCK,
  logger = createLogger(),
}) {
  const services = await openServices({ databaseUrl, redisUrl, clock, logger });
  const gateway = await createUnitGateway(services);
  const updates = createUpdateServer(services);
  const upgradeHandlers = new Map([
    ['/mqtt', gateway.handleUpgrade],
    ['/updates', updates.handleUpgrade],
  ]);

  const httpServer = createHttpServer(services, { publicUrl, trustProxy, webClient });
  httpServer.on('upgrade', (request, socket, head) => {
    const handleRequest = upgradeHandlers.get(request.url) ?? handleUpgrade;
    handleRequest(request, socket, head);
  });

  const stopFunctions = [
    startJob(services, COMMAND_EXPIRY_INTERVAL_MS, services.commands.expireCommands),
    startJob(services, RECONCILE_INTERVAL_MS, gateway.reconcileUnits),
    startJob(services, SOCKET_CHECK_INTERVAL_MS, updates.checkSockets),
    startJob(services, CLEANUP_INTERVAL_MS, services.sessions.deleteExpiredTokens),
    startJob(services, CLEANUP_INTERVAL_MS, services.removals.deleteDetachedDevices),
  ];

  async function close() {
    const closePromise = new Promise((resolve) => httpServer.close(resolve));
    const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
    await Promise.all(stopFunctions.map((stopJob) => stopJob()));
    await gateway.close();
    updates.close();
    await closePromise;
    clearTimeout(drainTimer);
    await services.close();
  }

  try {
    await once(httpServer.listen({ host, port, backlog: LISTEN_BACKLOG }), 'listening');
  } catch (error) {
    await close();
    throw Object.assign(error, {
      message: `Cannot listen on HOST ${host}, PORT ${port}: ${error.message}`,
    });
  }
  const boundPort = httpServer.address().port;
  return { port: boundPort, url: `http://${host}:${boundPort}`, services, close };
}
