import { once } from 'node:events';
import net from 'node:net';

/**
 * A loopback proxy to `target`, which takes the options of `net.connect`. A `side` is `client` or
 * `server`.
 */
export async function startTcpProxy(target) {
  const connections = new Set();
  const sockets = new Set();
  let pausedSide = null;
  let isDropping = false;

  function forwardSide(connection, side, otherSide) {
    const socket = connection[side];
    const otherSocket = connection[otherSide];
    sockets.add(socket);
    socket.setNoDelay();
    socket.on('data', (chunk) => connections.has(connection) && otherSocket.write(chunk));
    socket.on('error', () => {});
    socket.on('close', () => {
      sockets.delete(socket);
      if (connections.delete(connection)) otherSocket.destroySoon();
    });
    if (side === pausedSide) socket.pause();
  }

  const proxyServer = net.createServer((client) => {
    if (isDropping) return client.destroy();
    const connection = { client, server: net.connect(target) };
    connections.add(connection);
    forwardSide(connection, 'client', 'server');
    forwardSide(connection, 'server', 'client');
  });
  await once(proxyServer.listen(0, '127.0.0.1'), 'listening');

  /** Drops every connection, and new ones too. */
  function dropConnections() {
    isDropping = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    port: proxyServer.address().port,
    dropConnections,

    /** Keeps what `side` sends in transit. */
    pauseTraffic(side) {
      pausedSide = side;
      for (const connection of connections) connection[side].pause();
    },

    /** Undoes `dropConnections` and `pauseTraffic`. */
    resumeTraffic() {
      isDropping = false;
      pausedSide = null;
      for (const socket of sockets) socket.resume();
    },

    /** Makes the current connections half-open. Only the socket of `closedSide`, if given, closes. */
    abandonConnections(closedSide) {
      for (const connection of connections) connection[closedSide]?.destroy();
      connections.clear();
    },

    close() {
      dropConnections();
      proxyServer.close();
    },
  };
}
