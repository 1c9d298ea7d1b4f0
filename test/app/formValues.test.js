import assert from 'node:assert/strict';
import { test } from 'node:test';
import { thermoEventSchema } from '@pushrod/domain/schemas';
import { describeFieldError } from '../../app/helpers/fields.js';
import { formatEventValues, parseEventValues } from '../../app/helpers/formValues.js';

const EVENT = {
  direction: 'rise',
  thresholdC: 28.123,
  hysteresisC: 2,
  action: 'position',
  targetPct: 33.333,
};

const editEvent = (changes, tempUnit) =>
  parseEventValues({ ...formatEventValues(EVENT, tempUnit), ...changes }, EVENT);

test('every tenth of a °F from -4 to 176 is valid and reads back as typed', () => {
  for (let tenths = -40; tenths <= 1760; tenths++) {
    const text = String(tenths / 10);
    const event = thermoEventSchema.validateSync(editEvent({ thresholdC: text }, 'F'));
    assert.equal(formatEventValues(event, 'F').thresholdC, text);
  }
});

test('hysteresis converts as a difference', () => {
  assert.equal(formatEventValues(EVENT, 'F').hysteresisC, '3.6');
  assert.equal(editEvent({ hysteresisC: '0,9' }, 'F').hysteresisC, 0.5);
});

test('untouched fields keep their stored values', () => {
  assert.deepEqual(editEvent({}, 'F'), { ...EVENT, tempUnit: 'F' });
});

test('an empty field is refused, not read as 0', () => {
  for (const name of ['thresholdC', 'hysteresisC', 'targetPct']) {
    assert.throws(() => thermoEventSchema.validateSync(editEvent({ [name]: '' }, 'C')), {
      path: name,
    });
  }
});

test('a hidden target is neither validated nor saved', () => {
  assert.equal(editEvent({ action: 'extend', targetPct: 'abc' }, 'C').targetPct, null);
});

test('an error names the limits in the user’s unit, or the server’s cause', () => {
  const describeError = (name, type = name) => describeFieldError(name, { type }, 'F');
  assert.equal(describeError('thresholdC'), 'Enter a threshold from -4 to 176 °F');
  assert.equal(describeError('tempOffsetC'), 'Enter an offset from -9 to 9 °F');
  assert.equal(describeError('serial', 'already_claimed'), 'Already on another account');
});
