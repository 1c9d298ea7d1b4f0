import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { waitUntil } from '../support/wait.js';
import { assertError, setUpServer } from './fixtures.js';

const { server, clock, advanceUntil, createOfflineDevice, createOnlineDevice } =
  await setUpServer();

const formatOffset = (offsetMs) => new Date(clock.now() + offsetMs).toISOString();
const postCommand = ({ account, path }, body) => account.post(`${path}/commands`, body);
const getCommand = ({ account }, { id }) => account.get(`/commands/${id}`);
const getOutcome = ({ status, failureReason }) => [status, failureReason];

async function findEndedCommand(fixture, command) {
  const storedCommand = await getCommand(fixture, command);
  return storedCommand.status !== 'sent' && storedCommand;
}

async function listDeliveredKinds(unit) {
  await unit.requestTime();
  return unit.messages.filter(({ type }) => type === 'command').map(({ kind }) => kind);
}

test('a command is sent, and is acked together with the state that the unit reports', async () => {
  const fixture = await createOnlineDevice();
  const updates = await fixture.account.openUpdates();
  const command = await postCommand(fixture, { kind: 'position', targetPct: 50 });
  assert.deepEqual(
    [command.status, command.triggerType, command.ackedAt],
    ['sent', 'manual', null],
  );

  const message = await fixture.unit.takeMessage('command');
  assert.deepEqual(
    [message.id, message.targetPct, message.deadline],
    [command.id, 50, clock.now() + 10_000],
  );
  fixture.unit.acknowledgeCommand(message, { motorState: 'extending', targetPct: 50 });

  const push = await waitUntil(() => updates.messages.find((update) => update.command?.ackedAt));
  assert.deepEqual(push.command, { ...command, status: 'acked', ackedAt: formatOffset(0) });
  assert.deepEqual(await getCommand(fixture, command), push.command);
  const device = await fixture.account.get(fixture.path);
  assert.deepEqual([device.motorState, device.targetPct], ['extending', 50]);
  assert.deepEqual(updates.messages.findLast((update) => update.device).device, device);
});

test('a move for an offline unit fails and is not delivered when the unit connects', async () => {
  const fixture = await createOfflineDevice();
  assert.deepEqual(getOutcome(await postCommand(fixture, { kind: 'extend' })), [
    'failed',
    'offline',
  ]);
  assert.deepEqual(await listDeliveredKinds(await fixture.connectUnit()), []);
});

test('an unacknowledged move is not replayed on the next connection', async () => {
  const fixture = await createOnlineDevice();
  await postCommand(fixture, { kind: 'extend' });
  assert.deepEqual(await listDeliveredKinds(await fixture.connectUnit()), []);
});

test('a command times out at its deadline, and a late acknowledgement only sets ackedAt', async () => {
  const fixture = await createOnlineDevice();
  const command = await postCommand(fixture, { kind: 'extend' });
  clock.advanceTime(9999);
  await server.services.commands.expireCommands();
  assert.equal((await getCommand(fixture, command)).status, 'sent');

  assert.equal((await advanceUntil(() => findEndedCommand(fixture, command))).status, 'timeout');
  fixture.unit.acknowledgeCommand(command);
  await waitUntil(async () => (await getCommand(fixture, command)).ackedAt);
  assert.equal((await getCommand(fixture, command)).status, 'timeout');
});

test('an acknowledgement past the deadline is late even before the timeout is stored', async () => {
  const fixture = await createOnlineDevice();
  const command = await postCommand(fixture, { kind: 'stop', issuedAt: formatOffset(-10_000) });
  fixture.unit.acknowledgeCommand(await fixture.unit.takeMessage('command'));
  const { status, ackedAt } = await waitUntil(() => findEndedCommand(fixture, command));
  assert.deepEqual([status, ackedAt], ['timeout', formatOffset(0)]);
});

test("a unit's refusal fails the command, and no later answer changes an ended one", async () => {
  const fixture = await createOnlineDevice();
  const { unit } = fixture;
  const refused = await postCommand(fixture, { kind: 'extend' });
  const accepted = await postCommand(fixture, { kind: 'retract' });
  for (const positionPct of [1, 2]) {
    unit.acknowledgeCommand(refused, positionPct === 1 ? { failureReason: 'expired' } : {});
    unit.acknowledgeCommand(accepted);
    unit.acknowledgeCommand(accepted, { failureReason: 'superseded', positionPct });
    await fixture.waitForDevice((device) => device.positionPct === positionPct);
  }
  assert.deepEqual(await getCommand(fixture, refused), {
    ...refused,
    status: 'failed',
    failureReason: 'expired',
  });
  assert.deepEqual(getOutcome(await getCommand(fixture, accepted)), ['acked', null]);
});

test("a unit cannot acknowledge another unit's command", async () => {
  const [fixture, other] = await Promise.all([createOnlineDevice(), createOnlineDevice()]);
  const command = await postCommand(fixture, { kind: 'extend' });
  other.unit.acknowledgeCommand(command, { positionPct: 7 });
  await other.waitForDevice((device) => device.positionPct === 7);
  assert.equal((await getCommand(fixture, command)).status, 'sent');
});

test('requests with the same id store and deliver one command', async () => {
  const [fixture, other] = await Promise.all([createOnlineDevice(), createOnlineDevice()]);
  const body = { id: randomUUID(), kind: 'extend' };
  const [first, second] = await Promise.all([
    postCommand(fixture, body),
    postCommand(fixture, body),
  ]);
  assert.deepEqual(second, first);
  assert.deepEqual(await postCommand(fixture, { ...body, kind: 'retract' }), first);
  assert.deepEqual(await listDeliveredKinds(fixture.unit), ['extend']);
  assertError(
    await other.account.request('POST', `${other.path}/commands`, body),
    404,
    'not_found',
  );
});

test('a Stop for an offline unit is delivered only if the unit connects before the deadline', async () => {
  for (const [delayMs, expectedKinds] of [
    [9000, ['stop']],
    [10_000, []],
  ]) {
    const fixture = await createOfflineDevice();
    assert.equal((await postCommand(fixture, { kind: 'stop' })).status, 'sent');
    clock.advanceTime(delayMs);
    assert.deepEqual(await listDeliveredKinds(await fixture.connectUnit()), expectedKinds);
  }
});

test('Stop has no rate limit and does not wait for an earlier command', async () => {
  const fixture = await createOnlineDevice();
  await postCommand(fixture, { kind: 'extend' });
  await Promise.all(Array.from({ length: 150 }, () => postCommand(fixture, { kind: 'stop' })));
  assert.deepEqual(await listDeliveredKinds(fixture.unit), ['extend', ...Array(150).fill('stop')]);
});

test('a move issued before the latest Stop arrived is superseded', async () => {
  const fixture = await createOnlineDevice();
  const stop = await postCommand(fixture, { kind: 'stop', issuedAt: formatOffset(-500) });
  const overtaken = await postCommand(fixture, { kind: 'extend', issuedAt: formatOffset(-1) });
  assert.deepEqual(getOutcome(overtaken), ['failed', 'superseded']);

  const issuedAt = formatOffset(0);
  clock.advanceTime(100);
  await postCommand(fixture, { id: stop.id, kind: 'stop' });
  await postCommand(fixture, { kind: 'retract', issuedAt });
  assert.deepEqual(await listDeliveredKinds(fixture.unit), ['stop', 'retract']);
});

test('a move that races a later Stop is superseded or ordered before it', async () => {
  const fixture = await createOnlineDevice();
  for (let round = 0; round < 30; round++) {
    const issuedAt = formatOffset(1);
    clock.advanceTime(2);
    const kinds = round % 2 ? ['stop', 'extend'] : ['extend', 'stop'];
    await Promise.all(kinds.map((kind) => postCommand(fixture, { kind, issuedAt })));
    await fixture.unit.requestTime();
    const messages = fixture.unit.messages.splice(0).filter(({ type }) => type === 'command');
    assert.equal(messages.sort((a, b) => b.sequence - a.sequence)[0].kind, 'stop');
  }
});

test('the deadline counts from issuedAt, which is never later than the arrival', async () => {
  const fixture = await createOnlineDevice();
  const postMove = (offsetMs) =>
    postCommand(fixture, { kind: 'extend', issuedAt: formatOffset(offsetMs) });
  assert.deepEqual(getOutcome(await postMove(-15_000)), ['failed', 'expired']);
  assert.deepEqual(await listDeliveredKinds(fixture.unit), []);
  assert.equal((await postMove(-4000)).deadline, formatOffset(6000));
  assert.equal((await postMove(3_600_000)).deadline, formatOffset(10_000));
});

test('activity pages from the newest command with no gap or repeat', async () => {
  const fixture = await createOfflineDevice();
  for (let targetPct = 1; targetPct <= 5; targetPct++)
    await postCommand(fixture, { kind: 'position', targetPct });
  const firstPage = await fixture.account.get(`${fixture.path}/commands?limit=3`);
  const secondPage = await fixture.account.get(
    `${fixture.path}/commands?limit=3&before=${firstPage[2].id}`,
  );
  assert.deepEqual(
    [...firstPage, ...secondPage].map(({ targetPct }) => targetPct),
    [5, 4, 3, 2, 1],
  );
  assertError(
    await fixture.account.request('GET', `${fixture.path}/commands?limit=201`),
    422,
    'invalid_input',
  );
});

test('the deadline holds across a server restart', async () => {
  const fixture = await createOnlineDevice();
  const command = await postCommand(fixture, { kind: 'extend' });
  await server.restart();
  clock.advanceTime(10_000);
  assert.equal((await advanceUntil(() => findEndedCommand(fixture, command))).status, 'timeout');
});
