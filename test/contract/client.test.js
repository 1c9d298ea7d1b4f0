import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { COMMAND_TIMEOUT_MS } from '@pushrod/domain/limits';
import { waitUntil } from '../support/wait.js';
import { startFakeBackend, startRealBackend } from './backends.js';

const EVENT = { direction: 'rise', thresholdC: 28, hysteresisC: 1, action: 'extend' };
const TIMER = { time: '20:30', days: 3, action: 'retract', mode: 'latching', enabled: false };

const createClaim = ({ serial, claimCode }) => ({ serial, code: claimCode, name: 'Coop door' });

/** Starts a backend with one claimed, online unit. */
async function startDevice(startBackend, context) {
  const backend = await startBackend(context);
  const { client } = backend;
  const unit = await backend.addUnit();
  const { id: deviceId } = await client.claimDevice(createClaim(unit));
  const waitForDevice = (isExpected) =>
    waitUntil(async () => isExpected(await client.getDevice(deviceId)));
  const waitForStatus = ({ id }, status) =>
    waitUntil(async () => (await client.getCommand(id)).status === status);
  await waitForDevice(({ pendingSync, lastTempC }) => !pendingSync && lastTempC !== null);
  return { ...backend, unit, deviceId, waitForDevice, waitForStatus };
}

for (const [name, startBackend] of Object.entries({
  fake: startFakeBackend,
  real: startRealBackend,
})) {
  const testDevice = (title, runTest) =>
    test(title, async (context) => runTest(await startDevice(startBackend, context), context));

  describe(`the ${name} client`, () => {
    testDevice('refuses a claim with its cause', async ({ client, unit, addUnit }) => {
      const otherUnit = await addUnit({ hasOtherOwner: true });
      const wrongCode = unit.claimCode.replace(/\d/, (digit) => 9 - digit);
      for (const [label, message] of [
        [{ ...unit, claimCode: wrongCode }, 'Code incorrect'],
        [{ ...unit, serial: '000000000000' }, 'Unit not found'],
        [otherUnit, 'Already on another account'],
      ]) {
        await assert.rejects(client.claimDevice(createClaim(label)), { message });
      }
    });

    testDevice(
      'ends a command as acked, timeout or failed, and always accepts Stop',
      async (device) => {
        const { client, unit, deviceId, waitForDevice, waitForStatus, advanceTime } = device;
        await waitForStatus(await client.sendCommand(deviceId, { kind: 'extend' }), 'acked');
        await waitForDevice(({ motorState }) => motorState === 'extending');

        unit.setIgnoringCommands(true);
        const ignoredCommand = await client.sendCommand(deviceId, { kind: 'retract' });
        assert.equal(ignoredCommand.status, 'sent');
        advanceTime(COMMAND_TIMEOUT_MS);
        await waitForStatus(ignoredCommand, 'timeout');

        unit.setWifi(false);
        await waitForDevice(({ online }) => !online);
        const move = await client.sendCommand(deviceId, { kind: 'extend' });
        assert.deepEqual([move.status, move.failureReason], ['failed', 'offline']);
        assert.equal((await client.sendCommand(deviceId, { kind: 'stop' })).status, 'sent');

        const page = await client.listCommands(deviceId, { limit: 1, before: move.id });
        assert.deepEqual(
          page.map(({ id }) => id),
          [ignoredCommand.id],
        );
      },
    );

    testDevice(
      'marks an offline edit as pending until the unit reconnects',
      async ({ client, unit, deviceId, waitForDevice }) => {
        unit.setWifi(false);
        await client.saveRule(deviceId, 'timers', TIMER);
        assert.equal((await client.listRules(deviceId, 'timers'))[0].pendingSync, true);
        unit.setWifi(true);
        await waitForDevice(({ pendingSync }) => !pendingSync);
        assert.equal((await client.listRules(deviceId, 'timers'))[0].pendingSync, false);
      },
    );

    testDevice(
      'refuses a duplicate timer with 422, and a stale write with 409',
      async ({ client, deviceId }) => {
        const timer = await client.saveRule(deviceId, 'timers', TIMER);
        await assert.rejects(client.saveRule(deviceId, 'timers', { ...TIMER, days: 6 }), {
          status: 422,
          message: 'A timer already exists at this time',
        });

        const settings = await client.getSettings(deviceId);
        const user = await client.getUser();
        for (const writeRecord of [
          () => client.saveRule(deviceId, 'timers', { ...timer, days: 1 }),
          () => client.updateSettings(deviceId, { ...settings, name: 'Vent' }),
          () => client.updateUser({ ...user, tempUnit: 'F' }),
        ]) {
          await writeRecord();
          await assert.rejects(writeRecord, { status: 409 });
        }
        await assert.rejects(client.deleteRule(deviceId, 'timers', timer), { status: 409 });
      },
    );

    testDevice(
      'fires a thermostat event, and pushes it',
      async ({ client, unit, deviceId, waitForDevice }, context) => {
        const types = new Set();
        context.after(client.subscribeToUpdates(({ type }) => types.add(type)));
        await client.saveRule(deviceId, 'events', EVENT);
        await waitForDevice(({ pendingSync }) => !pendingSync && types.has('ready'));

        unit.setTemperature(29);
        await waitUntil(() => types.has('actions_added') && types.has('readings_added'));
        await waitForDevice(({ lastTempC }) => lastTempC === 29);
        const [command] = await client.listCommands(deviceId);
        const [event] = await client.listRules(deviceId, 'events');
        assert.deepEqual([command.kind, command.triggerType], ['extend', 'thermostat']);
        assert.deepEqual([event.armed, event.lastFiredAt], [false, command.createdAt]);
        assert.equal((await client.getReadings(deviceId, '24h')).maxC, 29);
        assert.deepEqual(await client.previewEvent(deviceId, EVENT), { firingCount: 1 });
      },
    );

    testDevice(
      'frees the claim and deletes the rules on removal',
      async ({ client, unit, deviceId }) => {
        await client.saveRule(deviceId, 'events', EVENT);
        await client.removeDevice(await client.getDevice(deviceId));
        await assert.rejects(client.getDevice(deviceId), { code: 'not_found' });
        const { id } = await client.claimDevice(createClaim(unit));
        assert.deepEqual(await client.listRules(id, 'events'), []);
      },
    );
  });
}

test('both clients have the same methods, and answer with the same fields', async (context) => {
  async function listKeys(startBackend) {
    const { client, deviceId } = await startDevice(startBackend, context);
    const records = await Promise.all([
      client,
      client.getUser(),
      client.getDevice(deviceId),
      client.getSettings(deviceId),
      client.getReadings(deviceId, '7d'),
      client.saveRule(deviceId, 'events', EVENT),
      client.saveRule(deviceId, 'timers', TIMER),
      client.sendCommand(deviceId, { kind: 'stop' }),
    ]);
    return records.map((record) => Object.keys(record).sort());
  }
  assert.deepEqual(await listKeys(startFakeBackend), await listKeys(startRealBackend));
});

test('the real client resubscribes after a server restart', async (context) => {
  const { client, restartServer } = await startRealBackend(context);
  const types = [];
  context.after(client.subscribeToUpdates(({ type }) => types.push(type)));
  await waitUntil(() => types.length > 0);
  await restartServer();
  await waitUntil(() => types.lastIndexOf('ready') > 0);
  assert.deepEqual(types.slice(0, 2), ['ready', 'closed']);
});
