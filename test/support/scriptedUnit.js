import {
  downlinkSchema,
  getDownlinkTopic,
  getUplinkTopic,
  INITIAL_STATE,
  KEEPALIVE_S,
  PROTOCOL_VERSION,
} from '@pushrod/domain/protocol';
import mqtt from 'mqtt';
import { waitUntil } from './wait.js';

export const HANDSHAKE = {
  type: 'handshake',
  protocolVersion: PROTOCOL_VERSION,
  firmware: '9.9.9',
};
export const IDLE_STATE = { ...INITIAL_STATE, tempC: 20 };

export function connectMqtt(brokerUrl, { serial, secret }, options) {
  const credentials = { clientId: serial, username: serial, password: secret };
  const allowRetries = false;
  return mqtt.connectAsync(
    brokerUrl,
    { ...credentials, keepalive: KEEPALIVE_S, reconnectPeriod: 0, ...options },
    allowRetries,
  );
}

/** An online unit that sends only what the test tells it to. `messages` holds what it has not taken. */
export async function connectScriptedUnit(brokerUrl, credentials, options) {
  const { serial } = credentials;
  const client = await connectMqtt(brokerUrl, credentials, options);
  const messages = [];
  const state = { ...IDLE_STATE };
  let requestCount = 0;
  client.on('error', () => {});
  client.on('message', (topic, payload) =>
    messages.push(downlinkSchema.parse(JSON.parse(payload))),
  );

  const sendMessage = (message) =>
    client.publish(getUplinkTopic(serial), JSON.stringify(message), { qos: 1 });
  const reportState = (changes) =>
    sendMessage({ type: 'state_report', state: Object.assign(state, changes) });

  async function takeMessage(type) {
    const message = await waitUntil(() => messages.find((candidate) => candidate.type === type));
    messages.splice(messages.indexOf(message), 1);
    return message;
  }

  async function confirmConfig() {
    const config = await takeMessage('config');
    const armedEventIds = config.events.filter((event) => event.startsArmed).map(({ id }) => id);
    reportState({ configVersion: config.version, armedEventIds });
    return config;
  }

  await client.subscribeAsync(getDownlinkTopic(serial), { qos: 1 });
  sendMessage(HANDSHAKE);

  return {
    client,
    messages,
    initialConfig: await confirmConfig(),
    sendMessage,
    takeMessage,
    reportState,
    confirmConfig,

    acknowledgeCommand({ id }, { failureReason, ...changes } = {}) {
      sendMessage({ type: 'command_ack', id, failureReason, state: Object.assign(state, changes) });
    },

    sendRecords(deviceId, records) {
      sendMessage({ type: 'record_batch', deviceId, batchId: ++requestCount, records });
      return takeMessage('record_ack');
    },

    /** A round trip, after which every message that the server sent earlier has arrived. */
    requestTime() {
      sendMessage({ type: 'time_request', requestId: ++requestCount });
      return takeMessage('time_response');
    },

    disconnect: () => client.endAsync(true),
  };
}
