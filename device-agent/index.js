import pino from 'pino';
import { createAgent } from './agent.js';
import { loadConfig } from './config.js';
import { createOutput } from './drivers/output.js';
import { createSensor } from './drivers/sensor.js';
import { connectToBroker } from './network/broker.js';
import { openStorage } from './storage/index.js';

const EXIT_TIMEOUT_MS = 1000;

function runUnit(configPath) {
  if (!configPath) throw new Error('Usage: node device-agent/index.js CONFIG.json');
  const config = loadConfig(configPath);
  // Synchronous, so that the log of a killed agent has the command that it was running.
  const logger = pino(pino.destination({ sync: true }));

  const outputs = {
    extend: createOutput(config.extendOutputPath),
    retract: createOutput(config.retractOutputPath),
  };
  const turnOffOutputs = () => Object.values(outputs).forEach((output) => output.turnOff());
  turnOffOutputs();
  // Covers an uncaught error, after which the state in memory is not fit to store.
  process.on('exit', turnOffOutputs);

  const agent = createAgent({
    clock: globalThis,
    outputs,
    sensor: createSensor(config.sensorPath),
    storage: openStorage(config.stateDirectory),
    sampleIntervalMs: config.sampleIntervalMs,
    hasRealTimeClock: config.hasRealTimeClock,
    logger,
  });
  const connection = connectToBroker({ ...config, logger, openSession: agent.openSession });
  logger.info({ serial: config.serial }, 'Started');

  function shutDown(signal) {
    agent.close();
    connection.close();
    // A blocked sensor read keeps the process alive, even through process.exit().
    setTimeout(() => process.kill(process.pid, signal), EXIT_TIMEOUT_MS).unref();
  }
  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) process.once(signal, shutDown);
}

try {
  runUnit(process.argv[2]);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
