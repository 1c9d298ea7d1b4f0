import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls until `getValue` returns something truthy, and returns that. */
export async function waitUntil(getValue, timeoutMs = 10_000) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (performance.now() > deadline) throw new Error(`Timeout after ${timeoutMs} ms: ${getValue}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
