import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildEvent, MINUTE_MS, startUnit } from './support/unit.js';

describe('position', () => {
  test('it survives a shutdown during a move', () => {
    const unit = startUnit();
    unit.sendCommand('extend');
    unit.advanceTime(7000);
    unit.shutDown();
    unit.startController();
    assert.equal(unit.getState().positionPct, 35);
    assert.deepEqual(unit.getState().warnings, []);
  });

  test('it survives a power loss at rest', () => {
    const unit = startUnit();
    unit.moveTo(60);
    unit.advanceTime(MINUTE_MS);
    unit.cyclePower();
    assert.equal(unit.getState().positionPct, 60);
    assert.deepEqual(unit.getState().warnings, []);
  });

  test('it is uncertain after a power loss during a move, until a whole stroke', () => {
    const unit = startUnit();
    unit.moveTo(90);
    unit.advanceTime(15_000);
    unit.cyclePower();
    unit.connectToServer();
    unit.sendCommand('retract');
    unit.advanceTime(5000);
    unit.sendCommand('stop');
    assert.deepEqual(unit.getState().warnings, ['position_uncertain']);

    unit.sendCommand('retract');
    assert.deepEqual(unit.runs.at(-1), ['retract', 22_000]);
    unit.advanceTime(MINUTE_MS);
    assert.deepEqual(unit.getState().warnings, []);
    assert.equal(unit.actuator.getPosition(), 0);
  });

  test('the motor does not start before the state says that it runs', (t) => {
    const unit = startUnit();
    t.mock.method(unit.storage, 'saveState', () => assert.fail('ENOSPC'));
    assert.throws(() => unit.sendCommand('extend'), /ENOSPC/);
    assert.deepEqual(unit.runs, []);
  });

  for (const [targetPct, firstOutput] of [
    [80, 'extend'],
    [30, 'retract'],
  ]) {
    test(`with nothing stored, a move to ${targetPct}% first runs to the nearer end`, () => {
      const unit = startUnit({ positionPct: null, truePositionPct: 55 });
      assert.deepEqual(unit.getState().warnings, ['position_uncertain']);
      unit.moveTo(targetPct);
      unit.advanceTime(MINUTE_MS);
      assert.deepEqual(unit.runs[0], [firstOutput, 22_000]);
      assert.equal(unit.actuator.getPosition(), targetPct);
      assert.deepEqual(unit.getState().warnings, []);
    });
  }

  test('under a short run limit, runs in one direction add up to the whole stroke', () => {
    const unit = startUnit({ positionPct: null, truePositionPct: 95, settings: { maxRunS: 12 } });
    unit.sendCommand('retract');
    unit.advanceTime(MINUTE_MS);
    assert.deepEqual(unit.getState().warnings, ['position_uncertain', 'run_limit']);
    unit.sendCommand('retract');
    unit.advanceTime(MINUTE_MS);
    assert.deepEqual(unit.getState().warnings, []);
    assert.equal(unit.actuator.getPosition(), 0);
  });

  test('state in an unknown format counts as nothing stored', () => {
    const unit = startUnit({ positionPct: 40 });
    unit.shutDown();
    unit.storage.saveState({ formatVersion: 0 });
    unit.startController();
    assert.equal(unit.getState().configVersion, 0);
    assert.deepEqual(unit.getState().warnings, ['position_uncertain']);
  });

  test('after a power loss at 5% on the way down from 80%, an event ends at a true 80%', async () => {
    const unit = startUnit({ positionPct: 80, events: [buildEvent()] });
    unit.sendCommand('retract');
    unit.advanceTime(15_000);
    unit.cyclePower();
    assert.equal(unit.actuator.getPosition(), 5);
    await unit.feedSamples(35);
    unit.advanceTime(MINUTE_MS);
    assert.equal(unit.actuator.getPosition(), 80);
  });
});

describe('an interrupted move', () => {
  const interruptions = {
    'a power loss': (unit) => unit.cyclePower(),
    'a restart'(unit) {
      unit.shutDown();
      unit.startController();
    },
    'a settings change'(unit) {
      unit.applyConfig({ settings: { strokeTimeS: 20 + unit.getState().configVersion } });
    },
  };

  async function startAutomaticMove() {
    const unit = startUnit({ events: [buildEvent()] });
    await unit.feedSamples(29);
    unit.advanceTime(2000);
    return unit;
  }

  for (const [cause, interruptMove] of Object.entries(interruptions)) {
    test(`is resumed after ${cause} if it is automatic, without a second record`, async () => {
      const unit = await startAutomaticMove();
      interruptMove(unit);
      unit.advanceTime(MINUTE_MS);
      assert.equal(unit.getState().positionPct, 80);
      assert.equal(unit.getRecords('action').length, 1);
    });

    test(`is resumed only once after ${cause}`, async () => {
      const unit = await startAutomaticMove();
      interruptMove(unit);
      unit.advanceTime(2000);
      interruptMove(unit);
      unit.advanceTime(MINUTE_MS);
      assert.equal(unit.actuator.getPosition(), 20);
    });

    test(`is not resumed after ${cause} if it is manual`, async () => {
      const unit = await startAutomaticMove();
      unit.moveTo(60);
      interruptMove(unit);
      unit.advanceTime(MINUTE_MS);
      assert.equal(unit.actuator.getPosition(), 10);
    });
  }

  test('rests before it resumes on the other output after invert changes', async () => {
    const unit = startUnit({ events: [buildEvent({ action: 'extend' })] });
    await unit.feedSamples(29);
    unit.advanceTime(2000);
    unit.applyConfig({ settings: { invert: true } });
    unit.advanceTime(499);
    assert.equal(unit.actuator.getActiveOutput(), null);
    unit.advanceTime(1);
    assert.equal(unit.actuator.getActiveOutput(), 'retract');
  });
});
