import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildEvent, startUnit } from './support/unit.js';

const EVENT_IDS = Array.from({ length: 4 }, () => randomUUID());

// The model counts in integer tenths of a degree. The range is narrow, so that samples often land
// exactly on a threshold or a re-arming temperature.
const temperature = fc.integer({ min: 265, max: 295 });
const sample = fc.record({ type: fc.constant('sample'), value: fc.option(temperature) });
const eventIndex = fc.nat(EVENT_IDS.length - 1);
const operation = fc.oneof(
  { arbitrary: sample, weight: 10 },
  fc.record({
    type: fc.constant('save'),
    index: eventIndex,
    direction: fc.constantFrom('rise', 'fall'),
    threshold: temperature,
    hysteresis: fc.integer({ min: 5, max: 15 }),
    isArmed: fc.boolean(),
  }),
  fc.record({ type: fc.constant('delete'), index: eventIndex }),
  fc.record({ type: fc.constant('offset'), value: fc.integer({ min: -9, max: 9 }) }),
  fc.record({ type: fc.constantFrom('reboot', 'connect') }),
);

/** Updates `rules` for one sample, and returns the one whose action runs. */
function applySampleToModel(rules, value) {
  let winner = null;
  let winnerDistance = Infinity;
  for (const rule of rules) {
    const { direction, threshold, hysteresis } = rule;
    const isRise = direction === 'rise';
    if (!rule.isArmed) {
      rule.isArmed = isRise ? value < threshold - hysteresis : value > threshold + hysteresis;
    } else if (isRise ? value > threshold : value < threshold) {
      rule.isArmed = false;
      const distance = Math.abs(value - threshold);
      if (distance < winnerDistance || (distance === winnerDistance && isRise)) {
        winner = rule;
        winnerDistance = distance;
      }
    }
  }
  return winner;
}

const convertToEvent = ({ id, revision, direction, threshold, hysteresis, startsArmed }) =>
  buildEvent({
    id,
    revision,
    direction,
    startsArmed,
    thresholdC: threshold / 10,
    hysteresisC: hysteresis / 10,
  });

async function compareWithModel(operations) {
  const unit = startUnit();
  const expectedFiredIds = [];
  let rules = [];
  let offset = 0;

  function replaceRules(newRules) {
    rules = newRules;
    unit.applyConfig({ events: rules.map(convertToEvent) });
  }

  const handlers = {
    reboot: () => unit.cyclePower(),
    connect: () => unit.connectToServer(),
    delete: ({ index }) => replaceRules(rules.filter((rule) => rule.index !== index)),
    save(fields, revision) {
      const { index, direction, threshold, isArmed } = fields;
      const otherRules = rules
        .filter((rule) => rule.index !== index)
        .filter((rule) => rule.direction !== direction || rule.threshold !== threshold);
      const rule = { ...fields, id: EVENT_IDS[index], revision, startsArmed: isArmed };
      replaceRules([...otherRules, rule]);
    },
    offset({ value }) {
      offset = value;
      unit.applyConfig({ settings: { tempOffsetC: offset / 10 } });
    },
    async sample({ value }) {
      await unit.feedSamples(value && value / 10);
      const winner = value && applySampleToModel(rules, value + offset);
      if (winner) expectedFiredIds.push(winner.id);
    },
  };

  for (const [index, { type, ...fields }] of operations.entries()) {
    await handlers[type](fields, index);
    const expectedArmedIds = rules.filter(({ isArmed }) => isArmed).map(({ id }) => id);
    assert.deepEqual(unit.getState().armedEventIds, expectedArmedIds);
  }
  const firedIds = unit.getRecords('action').map(({ triggerSnapshot }) => triggerSnapshot.id);
  assert.deepEqual(firedIds, expectedFiredIds);
  return firedIds.length;
}

test('the controller agrees with a model over random events, edits, samples and restarts', async () => {
  let firingCount = 0;
  const operations = fc.array(operation, { maxLength: 200, size: 'max' });
  const property = fc.asyncProperty(operations, async (values) => {
    firingCount += await compareWithModel(values);
  });
  await fc.assert(property, { seed: 28, numRuns: 300 });
  assert.ok(firingCount > 1000, `Only ${firingCount} firings were compared`);
});
