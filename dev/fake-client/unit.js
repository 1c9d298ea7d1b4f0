import { createController } from '@pushrod/device-agent/controller';
import { createSimulatedActuator } from '../simulation/actuator.js';
import { createMemoryStorage } from '../simulation/memoryStorage.js';
import { createSimulatedSensor } from '../simulation/sensor.js';
import { createId } from './records.js';

const SAMPLE_INTERVAL_MS = 250;
const EMPTY_CONFIG = { deviceId: null, version: 0, settings: null, events: [], timers: [] };

/** The agent's controller, wired directly to the fake device that claims it. */
export function createFakeUnit({
  serial,
  claimCode,
  getTemperature,
  positionPct,
  hasWifi = true,
  clock,
}) {
  const sensor = createSimulatedSensor(getTemperature);
  const unit = { serial, claimCode, hasWifi, isIgnoringCommands: false, device: null };
  const controller = createController({
    clock,
    sensor,
    createId,
    outputs: createSimulatedActuator({ clock }).outputs,
    storage: createMemoryStorage({ positionPct, onRecords: storeRecords }),
    sampleIntervalMs: SAMPLE_INTERVAL_MS,
    onStateChange: (state) => unit.hasWifi && unit.device?.receiveState(state),
  });
  controller.synchronizeTime({ serverTime: clock.Date.now() });

  function storeRecords(records) {
    unit.device?.receiveRecords(records.map(controller.resolveRecord));
  }

  function synchronizeConfig() {
    if (unit.hasWifi) controller.applyConfig(unit.device?.getConfig() ?? EMPTY_CONFIG);
    unit.device?.receiveState(unit.hasWifi ? controller.getState() : {});
  }

  return Object.assign(unit, {
    synchronizeConfig,
    executeCommand: controller.executeCommand,
    close: controller.close,
    setTemperature: sensor.setTemperature,

    setWifi(value) {
      unit.hasWifi = value;
      synchronizeConfig();
    },

    setIgnoringCommands(value) {
      unit.isIgnoringCommands = value;
    },
  });
}
