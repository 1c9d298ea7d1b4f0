import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const rootDirectory = mkdtempSync(join(tmpdir(), 'pushrod-test-'));
process.on('exit', () => rmSync(rootDirectory, { recursive: true, force: true }));

export const createTemporaryDirectory = () => mkdtempSync(join(rootDirectory, 'directory-'));
