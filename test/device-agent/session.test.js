import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import FakeTimers from '@sinonjs/fake-timers';
import { createAgent } from '@pushrod/device-agent/agent';
import { createInitialState } from '@pushrod/device-agent/controller/state';
import { openStorage } from '@pushrod/device-agent/storage';
import { DEFAULT_SETTINGS } from '@pushrod/domain/limits';
import { uplinkSchema } from '@pushrod/domain/protocol';
import { createSimulatedActuator } from '../../dev/simulation/actuator.js';
import { createSimulatedSensor } from '../../dev/simulation/sensor.js';
import { createTemporaryDirectory } from './support/temporaryDirectory.js';

const DEVICE_ID = randomUUID();
const CONFIG = {
  type: 'config',
  deviceId: DEVICE_ID,
  version: 5,
  settings: DEFAULT_SETTINGS,
  events: [],
  timers: [],
};

function startAgent(t, options) {
  const clock = FakeTimers.install({
    now: Date.now(),
    toFake: ['Date', 'performance', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  });
  t.after(() => clock.uninstall());
  const sensor = createSimulatedSensor();
  const storage = openStorage(createTemporaryDirectory());
  storage.saveState({ ...createInitialState(), deviceId: DEVICE_ID });
  const { outputs } = createSimulatedActuator({ clock });
  const agent = createAgent({ clock, outputs, sensor, storage, logger: { info() {} }, ...options });

  function openConnection() {
    const messages = [];
    const disconnect = t.mock.fn();
    const session = agent.openSession({
      sendMessage: (message) => messages.push(uplinkSchema.parse(message)),
      disconnect,
    });
    const getMessages = (type) => messages.filter((message) => message.type === type);
    function answerTimeRequest(serverTime = clock.now) {
      const { requestId } = getMessages('time_request').at(-1);
      session.handleMessage({ type: 'time_response', requestId, serverTime });
    }
    return { ...session, messages, disconnect, getMessages, answerTimeRequest };
  }

  function completeHandshake(configChanges) {
    const connection = openConnection();
    connection.answerTimeRequest();
    connection.handleMessage({ ...CONFIG, ...configChanges });
    return connection;
  }

  return { clock, agent, sensor, storage, openConnection, completeHandshake };
}

const buildMove = (sequence) => ({
  type: 'command',
  id: randomUUID(),
  sequence,
  kind: 'extend',
  targetPct: null,
  deadline: Date.now() + 10_000,
});

const getTypes = ({ messages }) => messages.map(({ type }) => type);

test('a connection starts with the time, then the handshake, then the state', async (t) => {
  const { clock, storage, openConnection } = startAgent(t);
  const connection = openConnection();
  await clock.tickAsync(100);
  assert.deepEqual(getTypes(connection), ['time_request']);
  connection.answerTimeRequest();
  connection.answerTimeRequest();
  connection.handleMessage(CONFIG);
  assert.deepEqual(getTypes(connection), ['time_request', 'handshake', 'state_report']);
  assert.equal(connection.messages[2].state.configVersion, 5);
  assert.equal(storage.loadState().configVersion, 5);
});

test('the time is requested every minute, and again after a slow response', (t) => {
  const { clock, completeHandshake } = startAgent(t);
  const connection = completeHandshake();
  clock.tick(75_000);
  assert.equal(connection.getMessages('time_request').length, 2);
  connection.answerTimeRequest();
  assert.equal(connection.getMessages('time_request').length, 3);
  assert.equal(connection.disconnect.mock.callCount(), 0);
});

test('a handshake without an answer ends the connection', (t) => {
  const { clock, openConnection } = startAgent(t);
  const connection = openConnection();
  connection.answerTimeRequest();
  clock.tick(20_000);
  assert.equal(connection.disconnect.mock.callCount(), 1);
});

test('an older configuration applies only as the first of a connection', (t) => {
  const { agent, completeHandshake } = startAgent(t);
  const connection = completeHandshake();
  connection.handleMessage({ ...CONFIG, version: 4 });
  assert.equal(agent.getState().configVersion, 5);
  connection.close();
  completeHandshake({ version: 4 });
  assert.equal(agent.getState().configVersion, 4);
});

test('a command is acknowledged once, with the new state in place of a report', (t) => {
  const { clock, completeHandshake } = startAgent(t);
  const connection = completeHandshake();
  const command = buildMove(1);
  connection.messages.length = 0;
  connection.handleMessage(command);
  connection.handleMessage(command);
  clock.tick(500);
  assert.deepEqual(getTypes(connection), ['command_ack']);
  assert.equal(connection.messages[0].state.motorState, 'extending');
});

test('sequence numbers start over on a new connection', (t) => {
  const { completeHandshake } = startAgent(t);
  for (const sequence of [8, 1]) {
    const connection = completeHandshake();
    connection.handleMessage(buildMove(sequence));
    assert.equal(connection.getMessages('command_ack')[0].failureReason, null);
    connection.close();
  }
});

test("a record from before the connection is sent in the server's time", async (t) => {
  const { clock, openConnection } = startAgent(t);
  const serverStartTime = clock.now + 3_600_000;
  await clock.tickAsync(1000);
  const connection = openConnection();
  connection.answerTimeRequest(serverStartTime + 1000);
  connection.handleMessage(CONFIG);
  await clock.tickAsync(100);
  const [{ records }] = connection.getMessages('record_batch');
  assert.deepEqual(records, [{ type: 'reading', at: serverStartTime, tempC: 20 }]);
});

test('a batch is sent again, unchanged, until the server acknowledges it', async (t) => {
  const { clock, storage, completeHandshake } = startAgent(t);
  const firstConnection = completeHandshake();
  await clock.tickAsync(11_000);
  const [batch, ...repeats] = firstConnection.getMessages('record_batch');
  assert.deepEqual(repeats, [batch]);
  firstConnection.close();

  const secondConnection = completeHandshake();
  await clock.tickAsync(100);
  secondConnection.handleMessage({ type: 'record_ack', batchId: batch.batchId });
  await clock.tickAsync(30_000);
  assert.deepEqual(secondConnection.getMessages('record_batch'), [batch]);
  assert.equal(storage.hasRecords(), false);
});

test('records of one claim are never sent under the next', async (t) => {
  const { clock, sensor, completeHandshake } = startAgent(t);
  completeHandshake().close();
  await clock.tickAsync(1000);
  sensor.setTemperature(25);
  const deviceId = randomUUID();
  const connection = completeHandshake({ deviceId });
  await clock.tickAsync(3000);
  const [batch] = connection.getMessages('record_batch');
  assert.equal(batch.deviceId, deviceId);
  assert.deepEqual(
    batch.records.map(({ tempC }) => tempC),
    [25],
  );
});

test('a temperature that changes every 5 ms is reported 20 times a second', async (t) => {
  let sampleCount = 0;
  const sensor = createSimulatedSensor(() => 20 + 0.2 * (sampleCount++ % 2));
  const { clock, completeHandshake } = startAgent(t, { sensor, sampleIntervalMs: 5 });
  const connection = completeHandshake();
  await clock.tickAsync(1999);
  assert.equal(connection.getMessages('state_report').length, 40);

  sensor.setTemperature(20.4);
  await clock.tickAsync(100);
  assert.equal(connection.getMessages('state_report').at(-1).state.tempC, 20.4);
});

test('a closed session sends nothing', async (t) => {
  const { clock, sensor, completeHandshake } = startAgent(t);
  const connection = completeHandshake();
  connection.close();
  connection.messages.length = 0;
  sensor.setTemperature(30);
  await clock.tickAsync(120_000);
  assert.deepEqual(connection.messages, []);
});
