import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { promisify } from 'node:util';
import { createInitialState } from '@pushrod/device-agent/controller/state';
import { computeBackoffMs } from '@pushrod/device-agent/network/broker';
import { openStorage } from '@pushrod/device-agent/storage';
import { LOG_INTERVAL_MS } from '@pushrod/domain/readings';
import { claimUnit } from '../support/account.js';
import { startProcess } from '../support/process.js';
import { startTestServer } from '../support/server.js';
import { waitUntil } from '../support/wait.js';
import { hasBacklog, writeAgentConfig } from './support/agentFiles.js';

const AGENT_PATH = join(import.meta.dirname, '../../device-agent/index.js');

test('the reconnect delay has jitter, and doubles up to 15 s', () => {
  for (const [failureCount, limitMs] of [
    [0, 500],
    [3, 4000],
    [5000, 15_000],
  ]) {
    const delays = new Set(Array.from({ length: 50 }, () => computeBackoffMs(failureCount)));
    assert.ok(delays.size > 1);
    assert.ok(Math.min(...delays) >= limitMs / 2 && Math.max(...delays) <= limitMs);
  }
});

describe('the agent refuses to start', { concurrency: true }, () => {
  const validSettings = { brokerUrl: 'ws://127.0.0.1/mqtt', serial: 'A1B2C3D4E5F6', secret: 'x' };

  const assertRefusal = (args, stderr) =>
    assert.rejects(promisify(execFile)(process.execPath, [AGENT_PATH, ...args]), {
      code: 1,
      stderr,
    });

  test('without a configuration', () => assertRefusal([], /^Usage: /));

  test('with malformed JSON, which it does not quote', () => {
    const { configPath } = writeAgentConfig();
    writeFileSync(configPath, '{"secret": "x",}');
    return assertRefusal([configPath], `${configPath} is not valid JSON\n`);
  });

  test('with invalid settings, each of which it names', () => {
    const { configPath } = writeAgentConfig({
      brokerUrl: 'mqtt://127.0.0.1',
      serial: 'A1',
      sampleIntervalMs: 0,
    });
    return assertRefusal([configPath], /brokerUrl.*serial.*secret.*sampleIntervalMs/s);
  });

  test('with one directory for both outputs', () => {
    const { configPath } = writeAgentConfig({
      ...validSettings,
      extendOutputPath: 'missing',
      retractOutputPath: 'missing/',
    });
    return assertRefusal([configPath], /different directory.*retractOutputPath/s);
  });
});

describe('against the server', () => {
  let server;
  let account;

  before(async () => {
    server = await startTestServer();
    account = await server.signUp();
  });
  after(() => server.close());

  /** Claims a unit that has a stored position. */
  async function prepareUnit() {
    const unit = await server.provisionUnit();
    const { id: deviceId } = await claimUnit(account, unit);
    const config = writeAgentConfig({ ...unit, brokerUrl: server.brokerUrl });
    const storage = openStorage(config.stateDirectory);
    storage.saveState({ ...createInitialState({ positionPct: 0 }), deviceId });
    return { config, storage, devicePath: `/devices/${deviceId}` };
  }

  function startAgent(t, { configPath }) {
    const agent = startProcess(process.execPath, [AGENT_PATH, configPath]);
    t.after(() => agent.stop());
    return agent;
  }

  test('a command drives the output, and SIGTERM turns it off and stores the position', async (t) => {
    const { config, storage, devicePath } = await prepareUnit();
    const readAttribute = (name) => Number(readFileSync(join(config.extendOutputPath, name)));
    const agent = startAgent(t, config);
    await agent.waitForOutput(/Stored configuration/);
    await account.post(`${devicePath}/commands`, { kind: 'position', targetPct: 90 });
    await waitUntil(async () => (await account.get(devicePath)).positionPct >= 1);
    assert.deepEqual(['state', 'duration', 'activate'].map(readAttribute), [1, 18_000, 1]);

    assert.equal(await agent.stop(), 0);
    assert.equal(readAttribute('activate'), 0);
    const { positionPct, isRunning } = storage.loadState().motor;
    assert.ok(positionPct >= 1 && !isRunning);
  });

  test('a 30-day outbox is back-filled, and a command does not wait for it', async (t) => {
    const { config, storage, devicePath } = await prepareUnit();
    const readingCount = 8640;
    const startTime = Date.now() - readingCount * LOG_INTERVAL_MS;
    const buildReading = (_, index) => ({
      type: 'reading',
      at: startTime + index * LOG_INTERVAL_MS,
      tempC: 20,
    });
    storage.appendRecords(Array.from({ length: readingCount }, buildReading));

    await startAgent(t, config).waitForOutput(/Stored configuration/);
    const { id } = await account.post(`${devicePath}/commands`, { kind: 'extend' });
    await waitUntil(async () => (await account.get(`/commands/${id}`)).status === 'acked');
    assert.ok(hasBacklog(config));

    await waitUntil(() => !hasBacklog(config), 30_000);
    const { rowCount } = await server.services.db.execute('select from readings');
    assert.equal(rowCount, readingCount);
  });

  test('a refused unit keeps trying, and never logs its secret', async (t) => {
    const unit = { serial: '0123456789AB', secret: randomUUID() };
    const agent = startAgent(t, writeAgentConfig({ ...unit, brokerUrl: server.brokerUrl }));
    await agent.waitForOutput(/Not authorized/);
    await server.services.units.provisionUnit(unit);
    await agent.waitForOutput(/Stored configuration/);
    assert.ok(!agent.logLines.join().includes(unit.secret));
  });
});
