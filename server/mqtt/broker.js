import { getDownlinkTopic, getUplinkTopic, KEEPALIVE_S } from '@pushrod/domain/protocol';
import { isSerial } from '@pushrod/domain/schemas';
import { Aedes } from 'aedes';

const CONNECT_TIMEOUT_MS = 10_000;
const CONNACK_SERVER_UNAVAILABLE = 3;

/** Aedes with the access rules for units. It passes each permitted message to `onPayload`. */
export function createBroker({ verifySecret, onPayload }) {
  return Aedes.createBroker({
    connectTimeout: CONNECT_TIMEOUT_MS,
    keepaliveLimit: KEEPALIVE_S,

    preConnect(client, { clean, will }, done) {
      done(
        clean && !will ? null : new Error('CONNECT must have a clean session and no will'),
        true,
      );
    },

    authenticate(client, serial, secret, done) {
      if (serial !== client.id || !isSerial(serial) || !secret) return done(null, false);
      verifySecret({ serial, secret }).then(
        (isValid) => done(null, isValid),
        (error) => done(Object.assign(error, { returnCode: CONNACK_SERVER_UNAVAILABLE })),
      );
    },

    authorizeSubscribe(client, subscription, done) {
      const topic = getDownlinkTopic(client.id);
      done(
        subscription.topic === topic ? null : new Error(`SUBSCRIBE must be to ${topic}`),
        subscription,
      );
    },

    // Messages are taken from here, the one hook that Aedes calls in their order of arrival.
    authorizePublish(client, packet, done) {
      const topic = getUplinkTopic(client.id);
      if (packet.topic !== topic || packet.qos !== 1 || packet.retain) {
        return done(new Error(`PUBLISH must be to ${topic}, with QoS 1 and not retained`));
      }
      onPayload(client, packet.payload);
      done();
    },
  });
}
