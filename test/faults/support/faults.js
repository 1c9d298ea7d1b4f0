import { setTimeout as sleep } from 'node:timers/promises';
import { COMMAND_TIMEOUT_MS } from '@pushrod/domain/limits';

const PAST_DEADLINE_MS = COMMAND_TIMEOUT_MS + 2000;

async function delayTraffic(proxy, side, durationMs) {
  proxy.pauseTraffic(side);
  await sleep(durationMs);
  proxy.resumeTraffic();
}

async function cutTraffic(proxy, durationMs) {
  proxy.dropConnections();
  await sleep(durationMs);
  proxy.resumeTraffic();
}

async function restartServer(stack, signal) {
  await stack.stopServer(signal);
  await stack.startServer();
}

/** Each takes the stack and a random duration, and resolves when its cause has ended. */
export const QUICK_FAULTS = {
  delayDownlink: ({ link }, durationMs) =>
    delayTraffic(link, 'server', PAST_DEADLINE_MS + durationMs),
  abandonServerSocket: ({ link }) => link.abandonConnections('client'),
  cutLink: ({ link }, durationMs) => cutTraffic(link, durationMs),
  cutDatabase: ({ databaseProxy }, durationMs) => cutTraffic(databaseProxy, durationMs),
  killServer: (stack) => restartServer(stack, 'SIGKILL'),

  async killAgent(stack) {
    await stack.killAgent();
    await stack.startAgent();
  },

  async duplicateMessages({ relay }, durationMs) {
    relay.isDuplicating = true;
    await sleep(durationMs);
    relay.isDuplicating = false;
  },
};

export const ALL_FAULTS = {
  ...QUICK_FAULTS,
  delayUplink: ({ link }, durationMs) =>
    delayTraffic(link, 'client', PAST_DEADLINE_MS + durationMs),
  abandonUnitSocket: ({ link }) => link.abandonConnections('server'),
  abandonDatabaseConnections: ({ databaseProxy }) => databaseProxy.abandonConnections(),
  terminateServer: (stack) => restartServer(stack, 'SIGTERM'),
};
