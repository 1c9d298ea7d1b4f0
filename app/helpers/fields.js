// Converts between a record's numbers, in °C, and a form's text, in the user's unit.
import { ERRORS } from '@pushrod/domain/errors';
import { parseDecimal } from '@pushrod/domain/input';
import { LIMITS } from '@pushrod/domain/limits';
import {
  convertDifferenceFromCelsius,
  convertDifferenceToCelsius,
  convertFromCelsius,
  convertToCelsius,
} from '@pushrod/domain/temperature';
import { t } from '../locales/i18n.js';

const DIFFERENCE_CONVERSION = {
  convertFromCelsius: convertDifferenceFromCelsius,
  convertToCelsius: convertDifferenceToCelsius,
};
const CONVERSIONS = {
  thresholdC: { convertFromCelsius, convertToCelsius },
  hysteresisC: DIFFERENCE_CONVERSION,
  tempOffsetC: DIFFERENCE_CONVERSION,
};

export function formatField(name, value, tempUnit) {
  if (value === null) return '';
  const displayValue = CONVERSIONS[name]?.convertFromCelsius(value, tempUnit) ?? value;
  return String(Math.round(displayValue * 100) / 100);
}

/** Text that still shows the value in `record` yields that value, free of rounding. */
export function parseField(name, values, record) {
  const { [name]: text, tempUnit } = values;
  if (text !== '' && text === formatField(name, record[name], tempUnit)) return record[name];
  const value = parseDecimal(text);
  return CONVERSIONS[name]?.convertToCelsius(value, tempUnit) ?? value;
}

/** The `min`, `max` and `unit` of a field's hint and error message. */
export function getLimitParameters(name, tempUnit) {
  const { min = null, max = null } = LIMITS[name] ?? {};
  return {
    min: formatField(name, min, tempUnit),
    max: formatField(name, max, tempUnit),
    unit: t('units.degrees', { tempUnit }),
  };
}

/** `error.type` is the server's error code, or the name of the schema test that failed. */
export const describeFieldError = (name, error, tempUnit) =>
  ERRORS[error.type]?.field
    ? t(`errors.${error.type}`)
    : t(`fieldErrors.${name}`, getLimitParameters(name, tempUnit));
