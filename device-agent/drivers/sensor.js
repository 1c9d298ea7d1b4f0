import { readFile } from 'node:fs/promises';

const READ_TIMEOUT_MS = 5000;
const MIN_TEMP_C = -55;
/** Also excludes 127.94 °C, which the sensor reports when it lacks power for a conversion. */
const MAX_TEMP_C = 125;
const POWER_ON_TEMP_C = 85;

const VALID_READ_PATTERN = /\bYES\n.*\bt=(-?\d+)\s*$/;
// A data line shorted to ground reads as nine zero bytes, whose CRC is valid.
const ALL_ZERO_PATTERN = /^(00 ){9}/;

/** The temperature in the text of a `w1_slave` file, or null when it holds no valid one. */
export function parseTemperature(text) {
  const match = VALID_READ_PATTERN.exec(text);
  if (!match || ALL_ZERO_PATTERN.test(text)) return null;
  const tempC = Number(match[1]) / 1000;
  return tempC >= MIN_TEMP_C && tempC <= MAX_TEMP_C && tempC !== POWER_ON_TEMP_C ? tempC : null;
}

/** A DS18B20, read asynchronously because the kernel blocks for the 750 ms of a conversion. */
export function createSensor(sensorPath) {
  let isReading = false;
  let handleResult;

  async function readSensorFile() {
    isReading = true;
    const tempC = await readFile(sensorPath, 'utf8').then(parseTemperature, () => null);
    isReading = false;
    handleResult(tempC);
  }

  return {
    readTemperature: () =>
      new Promise((resolve) => {
        const timeout = setTimeout(resolve, READ_TIMEOUT_MS, null);
        handleResult = (tempC) => {
          clearTimeout(timeout);
          resolve(tempC);
        };
        // A blocked read cannot be cancelled, and each further one would occupy another thread.
        if (!isReading) readSensorFile();
      }),
  };
}
