import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from './temporaryDirectory.js';

/** Writes a configuration for the agent process, with its state and drivers on temporary files. */
export function writeAgentConfig(settings) {
  const directory = createTemporaryDirectory();
  const configPath = join(directory, 'config.json');
  const config = {
    stateDirectory: join(directory, 'state'),
    sensorPath: join(directory, 'w1_slave'),
    extendOutputPath: join(directory, 'extend'),
    retractOutputPath: join(directory, 'retract'),
  };
  mkdirSync(config.extendOutputPath);
  mkdirSync(config.retractOutputPath);
  writeFileSync(configPath, JSON.stringify({ ...config, ...settings }));
  return { ...config, configPath };
}

// These two only read, so they are safe while the agent runs.
export const hasBacklog = ({ stateDirectory }) =>
  readdirSync(join(stateDirectory, 'outbox')).length > 0;

export const readStoredState = ({ stateDirectory }) =>
  JSON.parse(readFileSync(join(stateDirectory, 'state.json')));
