import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseDecimal } from '@pushrod/domain/input';
import { claimSchema, commandSchema, parseInput } from '@pushrod/domain/schemas';

const CLAIM = { serial: 'A1B2C3D4E5F6', code: '12345678', name: 'Vent', timeZone: 'UTC' };

function assertRefused(schema, input, expectedField) {
  assert.throws(
    () => parseInput(schema, input),
    ({ fields }) => String(Object.keys(fields)) === expectedField,
  );
}

test('a number is read as people type it', () => {
  const texts = ['27,5', ' 27.5 ', '２７．５', '-3', '−3', '- 3', '+3', '.5', '0'];
  assert.deepEqual(texts.map(parseDecimal), [27.5, 27.5, 27.5, -3, -3, -3, 3, 0.5, 0]);
});

test('empty, ambiguous and non-decimal text is not a number', () => {
  for (const text of ['', ' ', '-', '1,200', '1,2,3', '0x10', '1e3', 'Infinity', '2 8'])
    assert.equal(parseDecimal(text), NaN, text);
});

test('a serial and a claim code are read with any separators', () => {
  for (const serial of ['a1:b2:c3:d4:e5:f6', 'A1-B2-C3-D4-E5-F6', ' a1b2 c3d4 e5f6\n']) {
    assert.deepEqual(
      parseInput(claimSchema, { ...CLAIM, serial, code: '1234\u00a05678', ownerId: 'ignored' }),
      CLAIM,
    );
  }
});

test('a name has 1 to 32 printable characters, and an emoji counts as one', () => {
  assert.equal(parseInput(claimSchema, { ...CLAIM, name: '🐔'.repeat(32) }).name, '🐔'.repeat(32));
  for (const name of ['  ', 'x'.repeat(33), 'a\0', '\ud800', 5])
    assertRefused(claimSchema, { ...CLAIM, name }, 'name');
});

test('targetPct is a number from 0 to 100 for a position, and null otherwise', () => {
  for (const targetPct of [undefined, null, '', '0x10', [5], Infinity, -1, 101]) {
    assertRefused(commandSchema, { kind: 'position', targetPct }, 'targetPct');
  }
  assertRefused(commandSchema, { kind: 'extend', targetPct: 0 }, 'targetPct');
  assert.deepEqual(parseInput(commandSchema, { kind: 'extend' }), {
    kind: 'extend',
    targetPct: null,
  });
});
