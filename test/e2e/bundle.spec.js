import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { ALL_UNITS, TEST_LOGIN } from '../../dev/seed/data.js';

const BUILD_DIRECTORY = join(import.meta.dirname, '../../app/dist');
const MAX_COMPRESSED_BYTES = 550_000;

const readBuildFiles = (extension) =>
  Buffer.concat(
    readdirSync(BUILD_DIRECTORY, { recursive: true })
      .filter((path) => path.endsWith(extension))
      .map((path) => readFileSync(join(BUILD_DIRECTORY, path))),
  );

test('the production bundle holds no stand-in and no test login', () => {
  const source = readBuildFiles('.js').toString();
  // Export names survive minification, so their absence below is evidence.
  expect(source.includes('createPlatformClient')).toBe(true);
  const forbiddenTexts = [
    'createFake',
    'createSimulated',
    'createController',
    TEST_LOGIN.email,
    ...ALL_UNITS.flatMap(({ serial, secret }) => [serial, secret]),
  ];
  expect(forbiddenTexts.filter((text) => source.includes(text))).toEqual([]);
});

test('the web client has at most 550 kB of gzipped JavaScript', () => {
  const byteCount = readBuildFiles('.js.gz').length;
  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(MAX_COMPRESSED_BYTES);
});
