import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { describe, test } from 'node:test';
import { createOutput } from '@pushrod/device-agent/drivers/output';
import { createSensor } from '@pushrod/device-agent/drivers/sensor';
import { formatSensorFile } from './support/sensorFile.js';
import { createTemporaryDirectory } from './support/temporaryDirectory.js';

describe('sensor', () => {
  const createSensorPath = () => join(createTemporaryDirectory(), 'w1_slave');

  async function readSensorFile(text) {
    const sensorPath = createSensorPath();
    await writeFile(sensorPath, text);
    return createSensor(sensorPath).readTemperature();
  }

  for (const tempC of [23.125, -10.062, -55, 125]) {
    test(`reads ${tempC} °C`, async () => {
      assert.equal(await readSensorFile(formatSensorFile(tempC)), tempC);
    });
  }

  test('reads a real 0 °C', async () => {
    const text = formatSensorFile(0, { bytes: '00 00 4b 46 7f ff 10 10 c8' });
    assert.equal(await readSensorFile(text), 0);
  });

  const failedReads = {
    'an empty file': '',
    'a bad CRC': formatSensorFile(23, { crcVerdict: 'NO' }),
    'all-zero bytes': formatSensorFile(0, { bytes: '00 00 00 00 00 00 00 00 00' }),
    'the power-on value': formatSensorFile(85),
    'the insufficient-power value': formatSensorFile(127.937),
    'a missing second line': formatSensorFile(23).split('\n')[0],
  };
  for (const [name, text] of Object.entries(failedReads)) {
    test(`fails on ${name}`, async () => assert.equal(await readSensorFile(text), null));
  }

  test('fails while the file is missing, and recovers', async () => {
    const sensorPath = createSensorPath();
    const sensor = createSensor(sensorPath);
    assert.equal(await sensor.readTemperature(), null);
    await writeFile(sensorPath, formatSensorFile(21));
    assert.equal(await sensor.readTemperature(), 21);
  });

  test('fails while a read blocks, and takes its value when it ends', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const sensorPath = createSensorPath();
    execFileSync('mkfifo', [sensorPath]);
    const sensor = createSensor(sensorPath);
    const blockedRead = sensor.readTemperature();
    t.mock.timers.tick(5000);
    const nextRead = sensor.readTemperature();
    await writeFile(sensorPath, formatSensorFile(21));
    assert.deepEqual(await Promise.all([blockedRead, nextRead]), [null, 21]);
  });
});

describe('output', () => {
  test("arms the kernel's timer before it turns on, and cancels it to turn off", (t) => {
    const { mock } = t.mock.method(fs, 'writeFileSync');
    const output = createOutput(createTemporaryDirectory());
    output.turnOn(1234.6);
    output.turnOff();
    assert.deepEqual(
      mock.calls.map(({ arguments: [path, text] }) => `${basename(path)} ${text.trim()}`),
      ['activate 0', 'state 1', 'duration 1235', 'activate 1', 'activate 0'],
    );
  });

  test('never writes a duration of 0, which the kernel would ignore', () => {
    const directory = createTemporaryDirectory();
    createOutput(directory).turnOn(0.2);
    assert.equal(fs.readFileSync(join(directory, 'duration'), 'utf8'), '1\n');
  });

  test('names the directory that it cannot write', () => {
    const output = createOutput(join(createTemporaryDirectory(), 'missing'));
    assert.throws(output.turnOff, /Cannot write activate in .*missing \(ENOENT\)/);
  });
});
