import { closeSync, fsyncSync, openSync } from 'node:fs';

/** Makes the creation, renaming and deletion of the directory's files survive a power loss. */
export function syncDirectory(directory) {
  // Windows, where developers run the agent too, cannot flush a directory.
  if (process.platform === 'win32') return;
  const descriptor = openSync(directory, 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}
