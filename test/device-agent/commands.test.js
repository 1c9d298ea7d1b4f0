import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildEvent, HOUR_MS, MINUTE_MS, startUnit } from './support/unit.js';

const ACKNOWLEDGED = { failureReason: null };
const EXPIRED = { failureReason: 'expired' };
const SUPERSEDED = { failureReason: 'superseded' };

describe('a move', () => {
  for (const systemClockErrorMs of [0, -HOUR_MS, HOUR_MS]) {
    test(`expires by the server's time with a system clock ${systemClockErrorMs} ms off`, () => {
      const unit = startUnit();
      const now = unit.getServerTime();
      unit.clock.setSystemTime(now + systemClockErrorMs);
      assert.deepEqual(unit.sendCommand('extend', { deadline: now - 1 }), EXPIRED);
      assert.deepEqual(unit.runs, []);
      assert.deepEqual(unit.sendCommand('extend', { deadline: now }), ACKNOWLEDGED);
    });
  }

  test('expires early by the round trip of the time request', () => {
    const unit = startUnit();
    const serverTime = unit.getServerTime();
    unit.advanceTime(2000);
    unit.synchronizeTime({ serverTime, roundTripMs: 2000 });
    assert.deepEqual(unit.sendCommand('extend', { deadline: serverTime + 1999 }), EXPIRED);
  });

  test('is discarded until the server has told the time, even with a real-time clock', () => {
    const unit = startUnit({ hasRealTimeClock: true });
    unit.cyclePower();
    assert.deepEqual(unit.sendCommand('extend'), EXPIRED);
  });

  test('is ignored when it is repeated', () => {
    const unit = startUnit();
    unit.sendCommand('extend', { sequence: 7 });
    assert.equal(unit.sendCommand('extend', { sequence: 7 }), null);
    assert.equal(unit.runs.length, 1);
  });

  test('is discarded after a newer command', () => {
    const unit = startUnit();
    unit.sendCommand('stop', { sequence: 8 });
    assert.deepEqual(unit.sendCommand('extend', { sequence: 7 }), SUPERSEDED);
    assert.deepEqual(unit.runs, []);
  });

  test('may have a lower sequence on a new connection', () => {
    const unit = startUnit();
    unit.sendCommand('stop', { sequence: 8 });
    unit.connectToServer();
    assert.deepEqual(unit.sendCommand('extend', { sequence: 1 }), ACKNOWLEDGED);
  });
});

describe('a Stop', () => {
  test('stops the motor when it is late', () => {
    const unit = startUnit();
    unit.sendCommand('extend');
    const deadline = unit.getServerTime() - MINUTE_MS;
    assert.deepEqual(unit.sendCommand('stop', { deadline }), ACKNOWLEDGED);
    assert.equal(unit.actuator.getActiveOutput(), null);
  });

  test('stops the motor when it is out of order, and revives no older move', () => {
    const unit = startUnit();
    unit.sendCommand('extend', { sequence: 9 });
    assert.deepEqual(unit.sendCommand('stop', { sequence: 7 }), ACKNOWLEDGED);
    assert.deepEqual(unit.sendCommand('extend', { sequence: 8 }), SUPERSEDED);
    assert.equal(unit.actuator.getActiveOutput(), null);
  });

  test('stops an automatic move only if that started by its deadline', async () => {
    const unit = startUnit({ events: [buildEvent()] });
    await unit.feedSamples(29);
    const firingTime = unit.getServerTime();
    unit.advanceTime(3000);

    assert.deepEqual(unit.sendCommand('stop', { deadline: firingTime - 1 }), EXPIRED);
    assert.equal(unit.actuator.getActiveOutput(), 'extend');
    assert.deepEqual(unit.sendCommand('stop', { deadline: firingTime }), ACKNOWLEDGED);
    assert.equal(unit.actuator.getActiveOutput(), null);
  });

  test('changes nothing on an idle motor', () => {
    const unit = startUnit({ positionPct: 40 });
    const state = unit.getState();
    unit.advanceTime(1000);
    assert.deepEqual(unit.sendCommand('stop'), ACKNOWLEDGED);
    assert.deepEqual([unit.getState(), unit.runs], [state, []]);
  });
});

test('a reversal is discarded when its rest would end after the deadline', () => {
  const unit = startUnit();
  unit.sendCommand('extend');
  const deadline = unit.getServerTime() + 499;
  assert.deepEqual(unit.sendCommand('retract', { deadline }), { failureReason: 'expired' });
  assert.equal(unit.getState().motorState, 'extending');
});
