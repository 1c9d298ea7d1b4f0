import { DEFAULT_SETTINGS } from '@pushrod/domain/limits';

/**
 * A linear actuator with limit switches. `outputs` is the controller's driver; `getPosition()` is
 * the true position, independent of the tracked one. Like the kernel, it ends a run by itself.
 */
export function createSimulatedActuator({
  clock,
  strokeTimeS = DEFAULT_SETTINGS.strokeTimeS,
  positionPct = 0,
}) {
  const remainingMs = { extend: 0, retract: 0 };
  let updateUptime = clock.performance.now();

  function updatePosition() {
    const uptime = clock.performance.now();
    const extendMs = Math.min(remainingMs.extend, uptime - updateUptime);
    const retractMs = Math.min(remainingMs.retract, uptime - updateUptime);
    remainingMs.extend -= extendMs;
    remainingMs.retract -= retractMs;
    updateUptime = uptime;
    const travelPct = (extendMs - retractMs) / (strokeTimeS * 10);
    positionPct = Math.min(100, Math.max(0, positionPct + travelPct));
  }

  function createOutput(name) {
    function turnOn(durationMs) {
      updatePosition();
      remainingMs[name] = durationMs;
      if (remainingMs.extend > 0 && remainingMs.retract > 0) {
        throw new Error('Short circuit: the extend and retract outputs are both on');
      }
    }
    return { turnOn, turnOff: () => turnOn(0) };
  }

  return {
    outputs: { extend: createOutput('extend'), retract: createOutput('retract') },

    getPosition() {
      updatePosition();
      return positionPct;
    },

    /** `extend`, `retract` or null. */
    getActiveOutput() {
      updatePosition();
      return Object.keys(remainingMs).find((name) => remainingMs[name] > 0) ?? null;
    },
  };
}
