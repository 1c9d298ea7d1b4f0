import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computePosition, computeTravelMs } from '@pushrod/domain/position';

const MOVE = { motorState: 'extending', positionPct: 20, targetPct: 70, strokeTimeS: 20 };

test('travel time is the share of the stroke time, in either direction', () => {
  assert.deepEqual([computeTravelMs(20, 70, 20), computeTravelMs(70, 20, 20)], [10_000, 10_000]);
});

test('position advances with time and stops at the target', () => {
  assert.deepEqual(
    [-1000, 1000, 60_000].map((elapsedMs) => computePosition(MOVE, elapsedMs)),
    [20, 25, 70],
  );
});

test('a motor that runs away from its target stops at the end of the stroke', () => {
  assert.equal(computePosition({ ...MOVE, motorState: 'retracting' }, 60_000), 0);
});
