import { promisify } from 'node:util';
import createLocalEmitter from 'mqemitter';
import createRedisEmitter from 'mqemitter-redis';

/**
 * Carries messages to the instance that holds a unit's or an app's socket. Delivery is best
 * effort: the database holds everything that must not be lost.
 */
export function createBus({ redisUrl, logger }) {
  const emitter = redisUrl
    ? createRedisEmitter({ connectionString: redisUrl })
    : createLocalEmitter();
  emitter.state?.on('error', (error) => logger.warn({ err: error }, 'Redis request failed'));

  async function subscribeToTopic(topic, handleMessage) {
    const listener = (message, done) => {
      handleMessage(message);
      done();
    };
    await new Promise((resolve) => emitter.on(topic, listener, resolve));
    return () => emitter.removeListener(topic, listener);
  }

  return {
    /** Addressing one connection, not the unit, keeps a delayed move from reaching the next one. */
    sendToUnit(connectionId, message) {
      if (connectionId)
        emitter.emit({ topic: `connections/${connectionId}`, connectionId, message });
    },

    pushToAccount(userId, update) {
      emitter.emit({ topic: `accounts/${userId}`, payload: JSON.stringify(update) });
    },

    announceSessionEnd(session) {
      emitter.emit({ topic: `accounts/${session.userId}`, endedSessionId: session.id });
    },

    subscribeToInstance: (instanceId, handleMessage) =>
      subscribeToTopic(`connections/${instanceId}/+`, handleMessage),
    subscribeToAccount: (userId, handleMessage) =>
      subscribeToTopic(`accounts/${userId}`, handleMessage),
    close: promisify(emitter.close.bind(emitter)),
  };
}
