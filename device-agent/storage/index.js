import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { parseJson } from '../parseJson.js';
import { openOutbox } from './outbox.js';
import { syncDirectory } from './syncDirectory.js';

/** The controller's state and the outbox, in `stateDirectory`. Every write is durable on return. */
export function openStorage(stateDirectory) {
  const statePath = join(stateDirectory, 'state.json');
  return {
    ...openOutbox(join(stateDirectory, 'outbox')),

    /** Returns undefined when the file is missing or corrupt. */
    loadState: () =>
      existsSync(statePath) ? parseJson(readFileSync(statePath, 'utf8')) : undefined,

    saveState(state) {
      writeFileAtomic.sync(statePath, JSON.stringify(state));
      syncDirectory(stateDirectory);
    },
  };
}
