import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  convertDifferenceFromCelsius,
  convertDifferenceToCelsius,
  convertFromCelsius,
  convertToCelsius,
} from '@pushrod/domain/temperature';

test('a temperature converts with the 32° offset, and a difference without it', () => {
  assert.deepEqual([convertFromCelsius(20, 'F'), convertFromCelsius(20, 'C')], [68, 20]);
  assert.deepEqual([convertToCelsius(-4, 'F'), convertToCelsius(176, 'F')], [-20, 80]);
  assert.deepEqual(
    [convertDifferenceFromCelsius(2, 'F'), convertDifferenceToCelsius(0.9, 'F')],
    [3.6, 0.5],
  );
});

test('every tenth of a °F from −4 to 176 converts back to itself', () => {
  for (let tenths = -40; tenths <= 1760; tenths++) {
    const temperature = convertFromCelsius(convertToCelsius(tenths / 10, 'F'), 'F');
    assert.ok(Math.abs(temperature - tenths / 10) < 1e-5, `${tenths / 10} became ${temperature}`);
  }
});
