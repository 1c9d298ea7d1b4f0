// Completes the web export in dist/: lists the files for the service worker, and compresses them.
import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const OUTPUT_DIRECTORY = join(import.meta.dirname, 'dist');
const HASHED_FILE_PATTERN = /^(_expo|assets)\/.*\.(js|css|ttf)$/;
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function compressFile(path) {
  const content = await readFile(path);
  for (const [extension, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${path}.${extension}`, await compress(content));
  }
}

const paths = (await readdir(OUTPUT_DIRECTORY, { recursive: true }))
  .map((path) => path.replaceAll(sep, '/'))
  .filter((path) => HASHED_FILE_PATTERN.test(path))
  .map((path) => `/${path}`);
const indexHtml = await readFile(join(OUTPUT_DIRECTORY, 'index.html'));
const cacheName = createHash('sha256').update(indexHtml).update(paths.join()).digest('hex');

await writeFile(
  join(OUTPUT_DIRECTORY, 'precacheManifest.js'),
  `self.precacheManifest = ${JSON.stringify({ cacheName, paths })};\n`,
);
await Promise.all(paths.map((path) => compressFile(join(OUTPUT_DIRECTORY, path))));
