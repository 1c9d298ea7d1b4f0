import { once } from 'node:events';
import { WebSocketServer } from 'ws';

const TOKEN_TIMEOUT_MS = 10_000;
const MAX_TOKEN_BYTES = 1024;
const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;
const CLOSE_UNAUTHORIZED = 4401;
const CLOSE_TRY_AGAIN = 1013;

/** The pushes of one database batch share one system call. */
function sendBuffered(socket, tcpSocket, payload) {
  tcpSocket.cork();
  socket.send(payload);
  process.nextTick(() => tcpSocket.uncork());
}

/** The WebSocket at /updates, which pushes an account's changes to its apps. */
export function createUpdateServer({ bus, clock, sessions }) {
  const socketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_TOKEN_BYTES });
  const expiryTimes = new WeakMap();
  const isExpired = (socket) => expiryTimes.get(socket) <= clock.now();

  async function subscribeSocket(socket, tcpSocket) {
    const [data] = await once(socket, 'message', { signal: AbortSignal.timeout(TOKEN_TIMEOUT_MS) });
    const accessToken = String(data);
    const { userId, sessionId, expiresAt } = await sessions.authorizeAccess(accessToken);
    expiryTimes.set(socket, expiresAt.getTime());

    const unsubscribe = await bus.subscribeToAccount(userId, ({ payload, endedSessionId }) => {
      if (endedSessionId === sessionId || isExpired(socket)) socket.close(CLOSE_UNAUTHORIZED);
      else if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
      else if (payload) sendBuffered(socket, tcpSocket, payload);
    });
    if (socket.readyState === socket.CLOSED) return unsubscribe();
    socket.once('close', unsubscribe);

    // The session may have ended before the subscription began.
    await sessions.authorizeAccess(accessToken);
    socket.send(JSON.stringify({ type: 'ready' }));
  }

  function acceptSocket(socket, request) {
    socket.on('error', () => socket.terminate());
    subscribeSocket(socket, request.socket).catch((error) =>
      socket.close(error.code === 'unauthorized' ? CLOSE_UNAUTHORIZED : CLOSE_TRY_AGAIN),
    );
  }

  return {
    handleUpgrade: (request, socket, head) =>
      socketServer.handleUpgrade(request, socket, head, acceptSocket),

    /** The ping keeps proxies from closing an idle socket. */
    checkSockets() {
      for (const socket of socketServer.clients) {
        if (isExpired(socket)) socket.close(CLOSE_UNAUTHORIZED);
        else socket.ping();
      }
    },

    close() {
      socketServer.close();
      for (const socket of socketServer.clients) socket.terminate();
    },
  };
}
