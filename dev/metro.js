import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const PROJECT_DIRECTORY = join(import.meta.dirname, 'app');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const POLL_INTERVAL_MS = 250;

/** Resolves once Metro has built the web client, so the first page load does not wait for it. */
async function waitForBundle(metroUrl) {
  const fetchPage = () => fetch(metroUrl, { headers: { accept: 'text/html' } }).catch(() => null);
  let page;
  while (!(page = await fetchPage())) await sleep(POLL_INTERVAL_MS);
  const [, bundlePath] = (await page.text()).match(/<script src="([^"]+)"/) ?? [];
  if (!bundlePath) throw new Error(`${metroUrl} answered ${page.status} with no web client`);
  await (await fetch(new URL(bundlePath, metroUrl))).arrayBuffer();
}

/**
 * Runs `expo start` for dev/app until this process exits, and resolves when the app is ready. With
 * `lanAddress`, phones can load it too. `onExit` receives Expo's exit code if it ends by itself.
 */
export function startMetro({ port, apiUrl, lanAddress, onExit }) {
  const args = ['start', '--go', '--port', port, lanAddress ? '--lan' : '--localhost'];
  const child = spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: PROJECT_DIRECTORY,
    // Without a terminal on its standard output, Expo shows no prompt and no menu.
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      API_URL: apiUrl,
      // Expo Go on an iPhone needs a signed-in CLI, and offline mode is anonymous.
      ...(!lanAddress && { EXPO_OFFLINE: '1' }),
      EXPO_NO_TELEMETRY: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    },
  });
  child.stdout.pipe(process.stdout);
  child.on('exit', onExit);
  process.on('exit', () => child.kill());
  return waitForBundle(`http://localhost:${port}`);
}
