import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import Redis from 'ioredis';
import createLocalEmitter from 'mqemitter';
import createRedisEmitter from 'mqemitter-redis';

function connectToRedis(connectionString, logger) {
  // With a retry limit, a subscription made during an outage would be dropped without an error.
  const subConn = new Redis(connectionString, { maxRetriesPerRequest: null });
  const emitter = createRedisEmitter({ connectionString, subConn });
  emitter.state.on('error', (error) => logger.warn({ err: error }, 'Redis request failed'));
  return emitter;
}

async function subscribeToTopic(emitter, topic, handleMessage) {
  const listener = (message, done) => {
    handleMessage(message);
    done();
  };
  await new Promise((resolve) => emitter.on(topic, listener, resolve));
  return () => emitter.removeListener(topic, listener);
}

/**
 * Carries messages to the instance that holds a unit's or an app's socket. Delivery is best
 * effort: the database holds everything that must not be lost.
 */
export function createBus({ redisUrl, logger }) {
  const instanceId = randomUUID();
  const emitter = redisUrl ? connectToRedis(redisUrl, logger) : createLocalEmitter();
  let handleUnitMessage;

  return {
    instanceId,

    /** Addressing one connection, not the unit, keeps a delayed move from reaching the next one. */
    sendToUnit(connectionId, message) {
      const [holderId] = connectionId?.split('/') ?? [];
      if (holderId === instanceId) handleUnitMessage({ connectionId, message });
      else if (holderId) emitter.emit({ topic: `instances/${holderId}`, connectionId, message });
    },

    pushToAccount(userId, update) {
      emitter.emit({ topic: `accounts/${userId}`, payload: JSON.stringify(update) });
    },

    announceSessionEnd(session) {
      emitter.emit({ topic: `accounts/${session.userId}`, endedSessionId: session.id });
    },

    subscribeToUnitMessages(handleMessage) {
      handleUnitMessage = handleMessage;
      return subscribeToTopic(emitter, `instances/${instanceId}`, handleMessage);
    },

    subscribeToAccount: (userId, handleMessage) =>
      subscribeToTopic(emitter, `accounts/${userId}`, handleMessage),

    close: promisify(emitter.close.bind(emitter)),
  };
}
