import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countFirings, evaluateThermostat, findRuleWarnings } from '@pushrod/domain/thermostat';

const buildEvent = (direction, thresholdC, hysteresisC = 1) => ({
  id: `${direction} ${thresholdC}`,
  direction,
  thresholdC,
  hysteresisC,
  action: direction === 'rise' ? 'extend' : 'retract',
  enabled: true,
  armed: true,
});

function listFiringIndexes(event, temperatures) {
  let result = { events: [event] };
  return temperatures.flatMap((tempC, index) => {
    result = evaluateThermostat(result.events, tempC);
    return result.firedEvent ? [index] : [];
  });
}

const listWarningCodes = (event, events, timers = []) =>
  findRuleWarnings(event, { events, timers }).map(({ code }) => code);

const FIRING_CASES = [
  [buildEvent('rise', 28), [28, 28.1, 27.9, 28.1, 27, 28.1, 26.9, 28.1], [1, 7]],
  [buildEvent('rise', 28.1, 0.7), [28.2, 27.4, 28.2], [0]],
  [buildEvent('rise', 28, 2), [28.004, 28.01, 26, 29, 25.99, 29], [1, 5]],
  [buildEvent('fall', 0), [0, -0.1, 1, -0.1, 1.1, -0.1], [1, 5]],
];

for (const [event, temperatures, expectedIndexes] of FIRING_CASES) {
  test(`${event.id} with hysteresis ${event.hysteresisC} over ${temperatures} fires at ${expectedIndexes}`, () => {
    assert.deepEqual(listFiringIndexes(event, temperatures), expectedIndexes);
    assert.equal(countFirings(event, temperatures), expectedIndexes.length);
  });
}

test('of the events that fire together all disarm, and the nearest runs, rise on a tie', () => {
  const events = [
    buildEvent('fall', 34),
    buildEvent('rise', 24),
    buildEvent('rise', 28),
    buildEvent('rise', 32),
  ];
  const result = evaluateThermostat(events, 31);
  assert.equal(result.firedEvent.id, 'rise 28');
  assert.deepEqual(
    result.events.map(({ armed }) => armed),
    [false, false, false, true],
  );
  assert.equal(evaluateThermostat(events, 31.5).firedEvent.id, 'fall 34');
});

test('an event that nothing moves back gets a warning', () => {
  const rise = buildEvent('rise', 24);
  const fall = buildEvent('fall', 18);
  const timedTimer = { id: 'timer', action: 'retract', mode: 'timed', enabled: true };
  assert.deepEqual(listWarningCodes(rise, [rise, fall]), []);
  assert.deepEqual(listWarningCodes(rise, [{ ...fall, enabled: false }], [timedTimer]), [
    'no_return',
  ]);
  assert.deepEqual(listWarningCodes(rise, [{ ...fall, action: 'position', targetPct: 100 }]), [
    'no_return',
  ]);
});

test('a rule that can undo a move before its event re-arms gets a warning', () => {
  const rise = buildEvent('rise', 24);
  assert.deepEqual(listWarningCodes(rise, [buildEvent('fall', 26)]), ['opposite_event']);
  assert.deepEqual(listWarningCodes(rise, [buildEvent('fall', 23)]), []);
  assert.deepEqual(listWarningCodes(rise, [buildEvent('fall', 20, 5)]), ['opposite_event']);
  const timer = { id: 'timer', action: 'retract', mode: 'latching', enabled: true };
  assert.deepEqual(listWarningCodes(rise, [], [timer]), ['timer']);
});
