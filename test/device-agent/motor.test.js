import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildEvent, MINUTE_MS, startUnit } from './support/unit.js';

describe('run time', () => {
  test('a position command runs for its share of the stroke time', () => {
    const unit = startUnit();
    unit.moveTo(50);
    unit.advanceTime(9999);
    assert.equal(unit.getState().motorState, 'extending');
    assert.equal(unit.getState().targetPct, 50);

    unit.advanceTime(1);
    const { motorState, positionPct, targetPct } = unit.getState();
    assert.deepEqual([motorState, positionPct, targetPct], ['stopped', 50, null]);
    assert.equal(unit.actuator.getPosition(), 50);
  });

  test('a position command to the current position does not run the motor', () => {
    const unit = startUnit({ positionPct: 40 });
    assert.deepEqual(unit.moveTo(40), { failureReason: null });
    assert.deepEqual(unit.runs, []);
  });

  for (const [kind, durationMs] of Object.entries({ extend: 17_000, retract: 7000 })) {
    test(`${kind} runs the remaining stroke plus 10%`, () => {
      const unit = startUnit({ positionPct: 25 });
      unit.sendCommand(kind);
      assert.deepEqual(unit.runs, [[kind, durationMs]]);
    });
  }

  test('a move to an end cancels drift when it is automatic, but not from the slider', async () => {
    const options = { positionPct: 50, truePositionPct: 45 };
    const manualUnit = startUnit(options);
    manualUnit.moveTo(100);
    manualUnit.advanceTime(MINUTE_MS);
    assert.equal(manualUnit.actuator.getPosition(), 95);

    const automaticUnit = startUnit({ ...options, events: [buildEvent({ targetPct: 100 })] });
    await automaticUnit.feedSamples(29);
    automaticUnit.advanceTime(MINUTE_MS);
    assert.equal(automaticUnit.actuator.getPosition(), 100);
  });

  test('the position is reported once a second during a move', () => {
    const unit = startUnit();
    unit.reports.length = 0;
    unit.moveTo(17);
    unit.advanceTime(MINUTE_MS);
    assert.deepEqual(
      unit.reports.map(({ positionPct }) => positionPct),
      [0, 5, 10, 15, 17],
    );
  });
});

describe('replacing a move', () => {
  test('a new command continues from the position reached so far', () => {
    const unit = startUnit();
    unit.moveTo(80);
    unit.advanceTime(4000);
    unit.moveTo(30);
    assert.deepEqual(unit.runs.at(-1), ['extend', 2000]);
    unit.advanceTime(MINUTE_MS);
    assert.equal(unit.actuator.getPosition(), 30);
  });

  test('many short runs add up without rounding', () => {
    const unit = startUnit();
    for (let index = 0; index < 100; index++) {
      unit.sendCommand('extend');
      unit.advanceTime(50);
      unit.sendCommand('stop');
    }
    assert.equal(unit.getState().positionPct, 25);
  });
});

describe('outputs', () => {
  test('the motor rests 500 ms before it reverses', () => {
    const unit = startUnit();
    unit.sendCommand('extend');
    unit.advanceTime(4000);
    unit.sendCommand('retract');
    unit.advanceTime(499);
    assert.equal(unit.actuator.getActiveOutput(), null);
    assert.equal(unit.getState().motorState, 'stopped');
    unit.advanceTime(1);
    assert.equal(unit.actuator.getActiveOutput(), 'retract');
  });

  test('a Stop between two directions does not shorten the rest', () => {
    const unit = startUnit({ positionPct: 50 });
    unit.sendCommand('extend');
    unit.advanceTime(1000);
    unit.sendCommand('stop');
    unit.advanceTime(200);
    unit.sendCommand('retract');
    unit.advanceTime(299);
    assert.equal(unit.actuator.getActiveOutput(), null);
    unit.advanceTime(1);
    assert.equal(unit.actuator.getActiveOutput(), 'retract');
  });

  test('a Stop during the rest cancels the reversal', () => {
    const unit = startUnit({ positionPct: 50 });
    unit.sendCommand('extend');
    unit.sendCommand('retract');
    unit.sendCommand('stop');
    unit.advanceTime(MINUTE_MS);
    assert.deepEqual(unit.runs, [['extend', 12_000]]);
  });

  test('outputs go off at exit and at start-up', () => {
    const unit = startUnit();
    unit.sendCommand('extend');
    unit.shutDown();
    assert.equal(unit.actuator.getActiveOutput(), null);

    unit.actuator.outputs.retract.turnOn(MINUTE_MS);
    unit.startController();
    assert.equal(unit.actuator.getActiveOutput(), null);
  });
});

describe('run limit', () => {
  test('it counts across commands in one direction, and warns until the next move', () => {
    const unit = startUnit({ settings: { maxRunS: 10 } });
    unit.moveTo(40);
    unit.advanceTime(6000);
    unit.moveTo(90);
    unit.advanceTime(MINUTE_MS);
    assert.equal(unit.actuator.getPosition(), 50);

    unit.sendCommand('stop');
    assert.deepEqual(unit.getState().warnings, ['run_limit']);
    unit.moveTo(90);
    assert.deepEqual(unit.getState().warnings, []);
    unit.advanceTime(MINUTE_MS);
    assert.equal(unit.actuator.getPosition(), 90);
  });

  test('cutting only the run into the limit switch is no warning', () => {
    const unit = startUnit({ settings: { maxRunS: 20 } });
    unit.sendCommand('extend');
    unit.advanceTime(MINUTE_MS);
    assert.deepEqual(unit.runs, [['extend', 20_000]]);
    assert.deepEqual(unit.getState().warnings, []);
  });

  test('a lowered limit applies to the running move', () => {
    const unit = startUnit();
    unit.sendCommand('extend');
    unit.advanceTime(6000);
    unit.applyConfig({ settings: { maxRunS: 5 } });
    assert.equal(unit.actuator.getActiveOutput(), null);
    assert.deepEqual(unit.getState().warnings, ['run_limit']);
  });
});

describe('settings', () => {
  test('invert mirrors the position, swaps the outputs and changes nothing else', () => {
    const unit = startUnit({ positionPct: 30 });
    unit.applyConfig({ settings: { invert: true } });
    assert.equal(unit.getState().positionPct, 70);

    unit.sendCommand('extend');
    assert.equal(unit.getState().motorState, 'extending');
    assert.equal(unit.actuator.getActiveOutput(), 'retract');
    unit.advanceTime(MINUTE_MS);
    assert.equal(unit.getState().positionPct, 100);
  });

  for (const [settings, expectedPct] of [
    [{ invert: true }, 80],
    [{ strokeTimeS: 40 }, 20],
  ]) {
    test(`changing ${Object.keys(settings)} stops a manual move for good`, () => {
      const unit = startUnit();
      unit.sendCommand('extend');
      unit.advanceTime(4000);
      unit.applyConfig({ settings });
      unit.advanceTime(MINUTE_MS);
      assert.equal(unit.actuator.getPosition(), 20);
      assert.equal(unit.getState().positionPct, expectedPct);
    });
  }

  test('other changes leave a move running', () => {
    const unit = startUnit();
    unit.moveTo(50);
    unit.advanceTime(4000);
    unit.applyConfig({ settings: { tempOffsetC: 1, timeZone: 'Asia/Tokyo' } });
    unit.advanceTime(MINUTE_MS);
    assert.equal(unit.actuator.getPosition(), 50);
  });
});
