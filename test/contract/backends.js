// Each backend resolves to `{client, addUnit, advanceTime}`, and closes when the test ends.
import { createClock } from '@sinonjs/fake-timers';
import WebSocket from 'ws';
import { createClient } from '../../app/api/client.js';
import { createFakeBackend } from '../../dev/fake-client/index.js';
import { createSimulatedUnit } from '../../dev/simulation/simulatedUnit.js';
import { createMemoryTokenStorage } from '../app/support/tokenStorage.js';
import { claimUnit } from '../support/account.js';
import { startTestServer } from '../support/server.js';

const TICK_MS = 10;

export async function startFakeBackend(context) {
  const clock = createClock(Date.now());
  const intervalId = setInterval(() => clock.tick(TICK_MS), TICK_MS);
  context.after(() => clearInterval(intervalId));
  const backend = createFakeBackend({ email: 'ann@example.com', clock });
  let unitCount = 0;

  return {
    client: backend.client,
    advanceTime: (durationMs) => clock.tick(durationMs),
    addUnit: async (options) =>
      backend.addUnit({
        serial: String(++unitCount).padStart(12, 'A'),
        claimCode: '12345678',
        ...options,
      }),
  };
}

export async function startRealBackend(context) {
  let offsetMs = 0;
  const units = [];
  const server = await startTestServer({
    clock: { now: () => Date.now() + offsetMs, setTimeout, clearTimeout },
  });
  context.after(() => {
    units.forEach((unit) => unit.close());
    return server.close();
  });

  const client = createClient({
    baseUrl: server.url,
    tokenStorage: createMemoryTokenStorage(),
    crashReporter: { recordError() {} },
    WebSocket,
  });
  await client.startSession((await server.signUp()).session);

  return {
    client,
    restartServer: server.restart,
    advanceTime: (durationMs) => (offsetMs += durationMs),

    async addUnit({ hasOtherOwner } = {}) {
      const credentials = await server.provisionUnit();
      if (hasOtherOwner) await claimUnit(await server.signUp(), credentials);
      units.push(createSimulatedUnit({ ...credentials, brokerUrl: server.brokerUrl }));
      return { ...units.at(-1), ...credentials };
    },
  };
}
