import { createWebSocketStream } from 'ws';

/**
 * MQTT libraries write a packet in several pieces, each of which would be a WebSocket frame and a
 * system call. This stream joins them, and also the packets that follow in the same event loop turn.
 */
export const createPacketStream = (socket) =>
  createWebSocketStream(socket, {
    writev(pieces, done) {
      socket.send(Buffer.concat(pieces.map(({ chunk }) => chunk)), (error) =>
        setImmediate(done, error),
      );
    },
  });
