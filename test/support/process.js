import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { findFreePort } from '../../dev/network.js';
import { getBrokerUrl } from './server.js';
import { waitUntil } from './wait.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const { scripts } = createRequire(import.meta.url)('../../package.json');
const START_ARGUMENTS = scripts.start.replace('exec node ', '').split(' ');
const START_TIMEOUT_MS = 30_000;

const buildOptions = (env) => ({ cwd: ROOT_DIRECTORY, env: { ...process.env, ...env } });

/** Starts a program in the project's root. `stop(signal)` resolves to its exit code. */
export function startProcess(command, args, env) {
  const child = spawn(command, args, {
    ...buildOptions(env),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  const logLines = [];
  createInterface(child.stdout).on('line', (line) => logLines.push(line));
  return {
    pid: child.pid,
    logLines,

    waitForOutput: (pattern) =>
      waitUntil(() => {
        if (child.exitCode !== null)
          throw new Error(`${child.spawnargs.join(' ')} exited with code ${child.exitCode}`);
        return logLines.join('\n').match(pattern);
      }, START_TIMEOUT_MS),

    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exitPromise;
      return exitCode;
    },
  };
}

/** Runs the server as `npm start` does, on a free port unless `env` sets PORT. */
export async function startServerProcess(databaseUrl, env) {
  const settings = {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: await findFreePort(),
    ...env,
  };
  const server = startProcess(process.execPath, START_ARGUMENTS, settings);
  const [, url] = await server.waitForOutput(/Listening on (http:[^"]+)/);
  return { ...server, url, port: settings.PORT, brokerUrl: getBrokerUrl(url) };
}

/** Runs the admin command, and resolves to the lines that it printed. */
export async function runAdminCommand(databaseUrl, args) {
  const options = buildOptions({ DATABASE_URL: databaseUrl });
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['server/cli.js', ...args],
    options,
  );
  return stdout.trim().split('\n');
}

export async function provisionUnits(databaseUrl, count) {
  const lines = await runAdminCommand(databaseUrl, ['provision', '--count', count]);
  return lines.map((line) => JSON.parse(line));
}
