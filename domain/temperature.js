const FAHRENHEIT_PER_CELSIUS = 9 / 5;
const FREEZING_POINT_F = 32;

// Removes floating-point error, and keeps enough digits for a typed value to convert back.
const roundConversion = (value) => Math.round(value * 1e6) / 1e6;

/** Temperatures compare as integer hundredths of a degree, so 16.4 − 15.9 is exactly 0.5. */
export const toHundredths = (tempC) => Math.round(tempC * 100);

/** Converts a difference (hysteresis, offset) from °C to `unit`. */
export const convertDifferenceFromCelsius = (differenceC, unit) =>
  unit === 'F' ? roundConversion(differenceC * FAHRENHEIT_PER_CELSIUS) : differenceC;

export const convertDifferenceToCelsius = (difference, unit) =>
  unit === 'F' ? roundConversion(difference / FAHRENHEIT_PER_CELSIUS) : difference;

export const convertFromCelsius = (tempC, unit) =>
  unit === 'F' ? roundConversion(tempC * FAHRENHEIT_PER_CELSIUS + FREEZING_POINT_F) : tempC;

export const convertToCelsius = (temperature, unit) =>
  unit === 'F' ? convertDifferenceToCelsius(temperature - FREEZING_POINT_F, unit) : temperature;
