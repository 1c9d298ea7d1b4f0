const SCRATCHPAD = '72 01 4b 46 7f ff 0e 10 57';

/** The text of a DS18B20's `w1_slave` file. */
export const formatSensorFile = (tempC, { bytes = SCRATCHPAD, crcVerdict = 'YES' } = {}) =>
  `${bytes} : crc=${bytes.slice(-2)} ${crcVerdict}\n${bytes} t=${Math.round(tempC * 1000)}\n`;
