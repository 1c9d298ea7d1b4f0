import {
  downlinkSchema,
  getDownlinkTopic,
  getUplinkTopic,
  KEEPALIVE_S,
} from '@pushrod/domain/protocol';
import mqtt from 'mqtt';
import { parseJson } from '../parseJson.js';

const CONNECT_TIMEOUT_MS = 10_000;
const INITIAL_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 15_000;

/** The jitter keeps a fleet from reconnecting all at once after a server restart. */
export function computeBackoffMs(failureCount) {
  const limitMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return (limitMs * (1 + Math.random())) / 2;
}

// mqtt.js writes a packet in several pieces, each of which would be its own frame and TCP segment.
const WEBSOCKET_STREAM_OPTIONS = {
  writev(pieces, callback) {
    this._write(Buffer.concat(pieces.map(({ chunk }) => chunk)), 'buffer', callback);
  },
};

/**
 * Keeps an MQTT connection open until `close()`. For each connection it calls
 * `openSession({sendMessage, disconnect})`, which returns `{handleMessage, close}`.
 *
 * Each attempt has its own client, so no message of one connection is replayed on the next. The
 * WebSocket transport (ws) sets TCP_NODELAY.
 */
export function connectToBroker({ brokerUrl, serial, secret, logger, openSession }) {
  let failureCount = 0;
  let retryTimeout;
  let closeConnection;

  function openConnection() {
    let session = null;
    let isClosed = false;
    const client = mqtt.connect(brokerUrl, {
      clientId: serial,
      username: serial,
      password: secret,
      keepalive: KEEPALIVE_S,
      connectTimeout: CONNECT_TIMEOUT_MS,
      reconnectPeriod: 0,
      wsOptions: WEBSOCKET_STREAM_OPTIONS,
    });

    closeConnection = () => {
      isClosed = true;
      session?.close();
      session = null;
      client.end(true);
    };

    function disconnect(reason) {
      if (isClosed) return;
      closeConnection();
      const backoffMs = Math.round(computeBackoffMs(failureCount));
      failureCount += 1;
      logger.warn({ reason, backoffMs }, 'Disconnected from the broker');
      retryTimeout = setTimeout(openConnection, backoffMs);
    }

    function sendMessage(message) {
      client.publish(getUplinkTopic(serial), JSON.stringify(message), { qos: 1 });
    }

    client.on('error', (error) => disconnect(error.message || error.code));
    client.on('close', () => disconnect('Connection closed'));
    client.on('connect', () => {
      client.subscribe(getDownlinkTopic(serial), { qos: 1 }, (error) => {
        if (error) disconnect(error.message);
        else if (!isClosed) session = openSession({ sendMessage, disconnect });
      });
    });
    client.on('message', (_topic, payload) => {
      const { data: message, error } = downlinkSchema.safeParse(parseJson(payload));
      if (error) return logger.warn({ issues: error.issues }, 'Ignored an invalid message');
      // Only a completed handshake resets the backoff: a failing server may still accept sockets.
      if (message.type === 'config') failureCount = 0;
      session?.handleMessage(message);
    });
  }

  openConnection();
  return {
    close() {
      clearTimeout(retryTimeout);
      closeConnection();
    },
  };
}
