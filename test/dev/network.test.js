import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findFreePort } from '../../dev/network.js';

const FIRST_EPHEMERAL_PORT = 32_768;

test('concurrent callers get distinct ports that the kernel does not assign by itself', async () => {
  const ports = await Promise.all([1, 2, 3].map(findFreePort));
  assert.equal(new Set(ports).size, 3);
  assert.ok(Math.max(...ports) < FIRST_EPHEMERAL_PORT);
});
