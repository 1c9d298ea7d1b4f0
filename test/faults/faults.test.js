import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { ALL_FAULTS, QUICK_FAULTS } from './support/faults.js';
import { assertInvariants } from './support/invariants.js';
import { startStack, waitForRecovery } from './support/stack.js';
import { startWorkload } from './support/workload.js';

const FAULT_NAMES = Object.keys(process.env.FAULT_COUNT ? ALL_FAULTS : QUICK_FAULTS);
const FAULT_COUNT = Number(process.env.FAULT_COUNT ?? FAULT_NAMES.length);
const FAULT_SEED = Number(process.env.FAULT_SEED ?? 1);
const EXPECTED_STATUSES = [200, 201, 409, 503];

/** Rounds in which every fault occurs once. Some start before the last one is recovered from. */
function generateFaults() {
  const generateValues = (arbitrary) =>
    fc.sample(fc.noBias(arbitrary), { seed: FAULT_SEED, numRuns: FAULT_COUNT });
  const names = generateValues(
    fc.shuffledSubarray(FAULT_NAMES, { minLength: FAULT_NAMES.length }),
  ).flat();
  const timing = fc.record({
    durationMs: fc.integer({ min: 300, max: 2000 }),
    pauseMs: fc.nat(1000),
    awaitsRecovery: fc.constantFrom(true, true, true, false),
  });
  return generateValues(timing).map((fault, index) => ({ ...fault, name: names[index] }));
}

/** Resolves when the agent has logged another entry that satisfies `isMatch`. */
function waitForLogEntry(stack, isMatch) {
  const entryCount = stack.getAgentLog().length;
  return waitForRecovery(() => stack.getAgentLog().slice(entryCount).find(isMatch));
}

describe('the server and the agent as processes', { concurrency: true }, () => {
  test(`hold every invariant through ${FAULT_COUNT} faults from seed ${FAULT_SEED}`, async (t) => {
    const stack = await startStack(t);
    const stopWorkload = await startWorkload(stack, FAULT_SEED);
    t.after(stopWorkload);

    for (const { name, durationMs, pauseMs, awaitsRecovery } of generateFaults()) {
      await sleep(pauseMs);
      await ALL_FAULTS[name](stack, durationMs);
      if (awaitsRecovery) await waitForLogEntry(stack, ({ command }) => command);
    }

    const statuses = await stopWorkload();
    assert.deepEqual(
      statuses.filter((status) => !EXPECTED_STATUSES.includes(status)),
      [],
    );
    const counts = await assertInvariants(stack);
    assert.ok(counts.startedMoveCount > 0 && counts.firingCount > 0);
    t.diagnostic(JSON.stringify(counts));
  });

  test('a move held 15 s in transit ends as timeout and never turns the motor', async (t) => {
    const stack = await startStack(t);
    stack.link.pauseTraffic('server');
    const command = await stack.sendCommand('extend');
    await sleep(15_000);
    stack.link.resumeTraffic();

    const { reason } = await waitForLogEntry(stack, ({ commandId }) => commandId === command.id);
    assert.equal(reason, 'expired');
    assert.equal((await assertInvariants(stack)).startedMoveCount, 0);
    const { status, ackedAt } = await stack.waitForCommandEnd(command);
    assert.deepEqual([status, ackedAt], ['timeout', null]);
  });

  test('events fire with the link cut and the agent killed, and every record arrives', async (t) => {
    const stack = await startStack(t);
    const waitForFiring = () =>
      waitForLogEntry(stack, ({ outputName, isOn }) => outputName === 'retract' && isOn);
    stack.link.dropConnections();
    await waitForFiring();
    await QUICK_FAULTS.killAgent(stack);
    await waitForFiring();
    await waitForFiring();
    assert.deepEqual(await stack.account.get(`${stack.devicePath}/commands`), []);

    stack.link.resumeTraffic();
    assert.ok((await assertInvariants(stack)).firingCount >= 3);
  });

  test('both sides give up a silent connection within 30 s', async (t) => {
    const stack = await startStack(t);
    const startTime = Date.now();
    stack.link.abandonConnections();
    stack.link.pauseTraffic('client');
    await waitForLogEntry(stack, ({ backoffMs }) => backoffMs);
    await waitForRecovery(async () => !(await stack.getDevice()).online);
    assert.ok(Date.now() - startTime <= 30_000);

    stack.link.resumeTraffic();
    await assertInvariants(stack);
  });

  test('without the database the API answers 503, and all recovers with no restart', async (t) => {
    const stack = await startStack(t);
    const { request, session } = stack.account;
    const refreshSession = () =>
      request('POST', '/auth/refresh', { refreshToken: session.refreshToken });
    stack.databaseProxy.dropConnections();
    await waitForLogEntry(stack, ({ reason }) => /Server unavailable/.test(reason));
    const responses = await Promise.all([
      request('GET', '/health'),
      request('GET', '/devices'),
      request('POST', `${stack.devicePath}/commands`, { kind: 'extend' }),
      refreshSession(),
    ]);
    assert.deepEqual(
      responses.map(({ status }) => status),
      [503, 503, 503, 503],
    );

    stack.databaseProxy.resumeTraffic();
    await waitForLogEntry(stack, ({ msg }) => msg === 'Stored configuration');
    assert.equal((await stack.waitForCommandEnd(await stack.sendCommand('stop'))).status, 'acked');
    assert.equal((await assertInvariants(stack)).startedMoveCount, 0);
    assert.equal((await refreshSession()).status, 200);
  });

  test('on SIGTERM the server finishes its requests, stores presence and exits', async (t) => {
    const stack = await startStack(t);
    const request = http.request(`${stack.serverUrl}${stack.devicePath}/commands`, {
      method: 'POST',
      agent: false,
      headers: {
        authorization: `Bearer ${stack.account.session.accessToken}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(request, 'continue');
    const exitCodePromise = stack.stopServer('SIGTERM');
    await waitForLogEntry(stack, ({ backoffMs }) => backoffMs);

    const [response] = await once(request.end(JSON.stringify({ kind: 'stop' })), 'response');
    assert.equal(response.resume().statusCode, 201);
    assert.equal(await exitCodePromise, 0);
    assert.deepEqual(
      await stack.queryRows('select from units where connection_id is not null'),
      [],
    );

    await stack.startServer();
    await assertInvariants(stack);
  });
});
