import { appendFileSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_BATCH_RECORD_COUNT } from '@pushrod/domain/protocol';
import { parseJson } from '../parseJson.js';
import { syncDirectory } from './syncDirectory.js';

/** 200,000 records: 30 days of one every 13 s, or almost two years of one every 5 minutes. */
const MAX_SEGMENT_COUNT = 2000;
const SEGMENT_NAME_PATTERN = /^\d+\.jsonl$/;

/**
 * A durable queue of records, in numbered segment files of one batch each. Appending touches only
 * the newest file and an acknowledgement deletes the oldest, so nothing is ever rewritten. A full
 * outbox drops its oldest segment.
 */
export function openOutbox(directory, { maxSegmentCount = MAX_SEGMENT_COUNT } = {}) {
  const getPath = (segmentId) => join(directory, `${segmentId}.jsonl`);
  const readSegment = (segmentId) =>
    readFileSync(getPath(segmentId), 'utf8').split('\n').map(parseJson).filter(Boolean);

  mkdirSync(directory, { recursive: true });
  const segmentIds = readdirSync(directory)
    .filter((name) => SEGMENT_NAME_PATTERN.test(name))
    .map((name) => parseInt(name, 10))
    .sort((a, b) => a - b);
  let newestId = segmentIds.at(-1) ?? 0;
  let freeRecordCount = newestId > 0 ? MAX_BATCH_RECORD_COUNT - readSegment(newestId).length : 0;

  const deleteOldestSegment = () => rmSync(getPath(segmentIds.shift()), { force: true });

  function addSegment() {
    if (segmentIds.length >= maxSegmentCount) deleteOldestSegment();
    newestId += 1;
    appendFileSync(getPath(newestId), '');
    syncDirectory(directory);
    segmentIds.push(newestId);
    freeRecordCount = MAX_BATCH_RECORD_COUNT;
  }

  return {
    hasRecords: () => segmentIds.length > 0,

    appendRecords(records) {
      // A line break on each side separates a record from the remains of a torn write.
      const lines = records.map((record) => `\n${JSON.stringify(record)}\n`);
      while (lines.length > 0) {
        if (freeRecordCount <= 0) addSegment();
        const segmentLines = lines.splice(0, freeRecordCount);
        appendFileSync(getPath(newestId), segmentLines.join(''), { flush: true });
        freeRecordCount -= segmentLines.length;
      }
    },

    /** The oldest records as `{batchId, records}`, or null. A batch never grows once it is read. */
    readBatch() {
      const [batchId] = segmentIds;
      if (batchId === undefined) return null;
      if (batchId === newestId) freeRecordCount = 0;
      return { batchId, records: readSegment(batchId) };
    },

    deleteBatch(batchId) {
      if (batchId !== segmentIds[0]) return;
      deleteOldestSegment();
      if (segmentIds.length === 0) syncDirectory(directory);
    },

    clearRecords() {
      while (segmentIds.length > 0) deleteOldestSegment();
      freeRecordCount = 0;
      syncDirectory(directory);
    },
  };
}
