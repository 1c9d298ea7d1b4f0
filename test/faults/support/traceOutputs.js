// Preloaded into the agent process. Logs each write to an output's `activate` file, in order with
// the agent's own log, which polling the files from outside could not do.
import fs from 'node:fs';
import { basename, dirname } from 'node:path';

const { writeFileSync } = fs;

fs.writeFileSync = (path, data, options) => {
  writeFileSync(path, data, options);
  if (typeof path !== 'string' || basename(path) !== 'activate') return;
  const entry = { time: Date.now(), outputName: basename(dirname(path)), isOn: Number(data) === 1 };
  fs.writeSync(1, `${JSON.stringify(entry)}\n`);
};
