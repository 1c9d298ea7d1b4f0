import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDownlinkTopic, getUplinkTopic } from '@pushrod/domain/protocol';
import { connectMqtt, HANDSHAKE } from '../support/scriptedUnit.js';
import { waitUntil } from '../support/wait.js';
import { setUpServer } from './fixtures.js';

const { server, createOfflineDevice, createOnlineDevice } = await setUpServer();
const [faulty, healthy] = await Promise.all([createOfflineDevice(), createOnlineDevice()]);
const uplinkTopic = getUplinkTopic(faulty.credentials.serial);
const otherSerial = healthy.credentials.serial;
const handshake = JSON.stringify(HANDSHAKE);

async function assertOtherUnitWorks() {
  const command = await healthy.account.post(`${healthy.path}/commands`, { kind: 'extend' });
  assert.equal((await healthy.unit.takeMessage('command')).id, command.id);
  assert.deepEqual(healthy.unit.messages, []);
}

const REFUSED_OPTIONS = {
  'an incorrect secret': { password: 'incorrect' },
  'no credentials': { username: undefined, password: undefined },
  "another unit's client id": { clientId: otherSerial },
  "another unit's serial": { clientId: otherSerial, username: otherSerial },
  'a serial with a NUL character': { clientId: '\0', username: '\0' },
  'a persistent session': { clean: false },
  'a will': { will: { topic: uplinkTopic, payload: handshake, qos: 1 } },
  'no keep-alive': { keepalive: 0 },
  'a long keep-alive': { keepalive: 60 },
};

for (const [name, options] of Object.entries(REFUSED_OPTIONS)) {
  test(`a connection with ${name} is refused`, async () => {
    await assert.rejects(connectMqtt(server.brokerUrl, faulty.credentials, options));
    await assertOtherUnitWorks();
  });
}

const VIOLATIONS = {
  "publishing to another unit's uplink": ({ client }) =>
    client.publish(getUplinkTopic(otherSerial), handshake, { qos: 1 }),
  "publishing to another unit's downlink": ({ client }) =>
    client.publish(getDownlinkTopic(otherSerial), handshake, { qos: 1 }),
  "subscribing to another unit's downlink": ({ client }) =>
    client.subscribe(getDownlinkTopic(otherSerial)),
  'subscribing to a wildcard': ({ client }) => client.subscribe('#'),
  'a retained message': ({ client }) =>
    client.publish(uplinkTopic, handshake, { qos: 1, retain: true }),
  'a message that is not JSON': ({ client }) => client.publish(uplinkTopic, '{', { qos: 1 }),
  'an unknown message type': (unit) => unit.sendMessage({ type: 'constructor' }),
  'an unknown protocol version': (unit) => unit.sendMessage({ ...HANDSHAKE, protocolVersion: 2 }),
  'an invalid state': (unit) => unit.reportState({ positionPct: 101 }),
  'an oversized message': (unit) => unit.sendMessage({ ...HANDSHAKE, padding: 'x'.repeat(65_536) }),

  'an oversized packet that never ends': ({ client }) => {
    const publishHeader = Buffer.from([0x32, 0xff, 0xff, 0xff, 0x7f]);
    client.stream.write(publishHeader);
    for (let index = 0; index < 20; index++) client.stream.write(Buffer.alloc(60_000));
  },

  'a flood of messages': (unit) => {
    for (let index = 0; index <= 3000; index++) unit.reportState();
  },
};

for (const [name, commitViolation] of Object.entries(VIOLATIONS)) {
  test(`${name} costs only that unit its connection`, async () => {
    const unit = await faulty.connectUnit();
    commitViolation(unit);
    await waitUntil(() => !unit.client.connected);
    await faulty.waitForDevice(({ online }) => !online);
    await assertOtherUnitWorks();
  });
}
