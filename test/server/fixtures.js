import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import FakeTimers from '@sinonjs/fake-timers';
import { claimUnit } from '../support/account.js';
import { connectScriptedUnit } from '../support/scriptedUnit.js';
import { startTestServer } from '../support/server.js';
import { waitUntil } from '../support/wait.js';

export const RISE_EVENT = {
  direction: 'rise',
  thresholdC: 28,
  hysteresisC: 1,
  action: 'position',
  targetPct: 80,
};
export const DAILY_TIMER = { time: '20:00', days: 127, action: 'retract', mode: 'latching' };

export const buildReading = (at, tempC) => ({ type: 'reading', at, tempC });

export const buildFiring = (at, event) => ({
  type: 'action',
  id: randomUUID(),
  at,
  kind: event.action,
  targetPct: event.targetPct,
  triggerType: 'thermostat',
  triggerSnapshot: event,
});

export function assertError({ status, body }, expectedStatus, expectedCode) {
  assert.deepEqual([status, body?.error?.code], [expectedStatus, expectedCode]);
}

/** A clock that stands still, and runs the server's jobs only when the test advances it. */
export function createManualClock(startTime = Date.parse('2027-06-01T12:00:00Z')) {
  const timers = FakeTimers.createClock(startTime);
  const { setTimeout, clearTimeout, tick } = timers;
  return { now: () => timers.now, setTimeout, clearTimeout, advanceTime: tick };
}

/** Starts one server for the calling test file. */
export async function setUpServer(options) {
  const clock = createManualClock();
  const server = await startTestServer({ clock, ...options });
  after(server.close);

  async function createOfflineDevice() {
    const [account, credentials] = await Promise.all([server.signUp(), server.provisionUnit()]);
    const device = await claimUnit(account, credentials);
    const path = `/devices/${device.id}`;

    const waitForDevice = (isExpected) =>
      waitUntil(async () => [await account.get(path)].find(isExpected));

    async function connectUnit(mqttOptions) {
      const unit = await connectScriptedUnit(server.brokerUrl, credentials, mqttOptions);
      await waitForDevice(({ online, pendingSync }) => online && !pendingSync);
      return unit;
    }

    return { account, credentials, device, path, waitForDevice, connectUnit };
  }

  async function createOnlineDevice() {
    const fixture = await createOfflineDevice();
    return { ...fixture, unit: await fixture.connectUnit() };
  }

  /** Polls while time advances, since a job that is still running has no timer to fire. */
  const advanceUntil = (getValue) =>
    waitUntil(() => {
      clock.advanceTime(250);
      return getValue();
    });

  return { server, clock, advanceUntil, createOfflineDevice, createOnlineDevice };
}
