import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { downlinkSchema, recordSchema, uplinkSchema } from '@pushrod/domain/protocol';

test('docs/protocol.md has a valid example of every message', () => {
  const manual = readFileSync(new URL('../../docs/protocol.md', import.meta.url), 'utf8');
  const messages = manual.match(/^\{( .*|\n[^`]*\n)\}$/gm).map((text) => JSON.parse(text));
  for (const message of messages) {
    assert.deepEqual(uplinkSchema.or(downlinkSchema).parse(message), message);
    for (const record of message.records ?? [])
      assert.deepEqual(recordSchema.parse(record), record);
  }
  assert.equal(
    new Set(messages.map(({ type }) => type)).size,
    uplinkSchema.options.length + downlinkSchema.options.length,
  );
});
