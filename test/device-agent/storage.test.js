import assert from 'node:assert/strict';
import { appendFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { openStorage } from '@pushrod/device-agent/storage';
import { openOutbox } from '@pushrod/device-agent/storage/outbox';
import { createTemporaryDirectory } from './support/temporaryDirectory.js';

const buildReadings = (count, firstTime = 0) =>
  Array.from({ length: count }, (_, index) => ({
    type: 'reading',
    at: firstTime + index,
    tempC: 20,
  }));

function drainOutbox(outbox) {
  const records = [];
  while (outbox.hasRecords()) {
    const batch = outbox.readBatch();
    assert.ok(batch.records.length <= 100);
    records.push(...batch.records);
    outbox.deleteBatch(batch.batchId);
  }
  return records;
}

describe('state file', () => {
  test('survives a restart', () => {
    const directory = createTemporaryDirectory();
    openStorage(directory).saveState({ configVersion: 3 });
    assert.deepEqual(openStorage(directory).loadState(), { configVersion: 3 });
  });

  test('counts as absent when it is missing or corrupt', () => {
    const directory = join(createTemporaryDirectory(), 'missing');
    assert.equal(openStorage(directory).loadState(), undefined);
    writeFileSync(join(directory, 'state.json'), '{"formatV');
    assert.equal(openStorage(directory).loadState(), undefined);
  });
});

describe('outbox', () => {
  test('keeps 30 days of one record a minute, in order, across a restart', () => {
    const directory = createTemporaryDirectory();
    const readings = buildReadings(30 * 24 * 60);
    openOutbox(directory).appendRecords(readings);
    assert.deepEqual(drainOutbox(openOutbox(directory)), readings);
    assert.deepEqual(readdirSync(directory), []);
  });

  test('keeps a batch until that batch is deleted', () => {
    const directory = createTemporaryDirectory();
    const outbox = openOutbox(directory);
    outbox.appendRecords(buildReadings(150));
    const batch = outbox.readBatch();
    outbox.deleteBatch(batch.batchId + 1);
    assert.deepEqual(openOutbox(directory).readBatch(), batch);
  });

  test('keeps a record that is appended while its predecessors await their acknowledgement', () => {
    const outbox = openOutbox(createTemporaryDirectory());
    outbox.appendRecords(buildReadings(2));
    const { batchId } = outbox.readBatch();
    outbox.appendRecords(buildReadings(1, 2));
    outbox.deleteBatch(batchId);
    outbox.deleteBatch(batchId);
    assert.deepEqual(drainOutbox(outbox), buildReadings(1, 2));
  });

  test('appends to one small file, however long it is', () => {
    const directory = createTemporaryDirectory();
    const readFiles = () =>
      readdirSync(directory).map((name) => readFileSync(join(directory, name), 'utf8'));
    const outbox = openOutbox(directory);
    outbox.appendRecords(buildReadings(8640));
    const previousFiles = new Set(readFiles());
    outbox.appendRecords(buildReadings(1, 8640));
    const changedFiles = readFiles().filter((text) => !previousFiles.has(text));
    assert.equal(changedFiles.length, 1);
    assert.ok(changedFiles[0].length < 4096);
  });

  for (const [name, remains] of [
    ['half a record', '\n{"type":"rea'],
    ['zero bytes', '\0\0\0'],
  ]) {
    test(`skips ${name} from a torn write, and nothing else`, () => {
      const directory = createTemporaryDirectory();
      openOutbox(directory).appendRecords(buildReadings(2));
      appendFileSync(join(directory, readdirSync(directory)[0]), remains);
      const outbox = openOutbox(directory);
      outbox.appendRecords(buildReadings(1, 2));
      assert.deepEqual(drainOutbox(outbox), buildReadings(3));
    });
  }

  test('drops the oldest records when it is full', () => {
    const outbox = openOutbox(createTemporaryDirectory(), { maxSegmentCount: 2 });
    outbox.appendRecords(buildReadings(250));
    assert.deepEqual(drainOutbox(outbox), buildReadings(150, 100));
  });

  test('ignores the acknowledgement of a batch from before it was cleared', () => {
    const outbox = openOutbox(createTemporaryDirectory());
    outbox.appendRecords(buildReadings(250));
    const { batchId } = outbox.readBatch();
    outbox.clearRecords();
    outbox.appendRecords(buildReadings(1, 999));
    outbox.deleteBatch(batchId);
    assert.deepEqual(drainOutbox(outbox), buildReadings(1, 999));
  });
});
