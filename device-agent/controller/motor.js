import { computePosition } from '@pushrod/domain/position';
import { getMoveTarget, planRun } from './runPlan.js';

const REVERSAL_REST_MS = 500;

/**
 * Drives the two outputs and tracks the position by time. A move is what a command or a rule asks
 * for; a run is one period with an output on. A move from an uncertain position takes two runs.
 */
export function createMotor({ state, time, outputs, scheduleTransaction, saveState }) {
  const { motor } = state;
  let move = null;
  let run = null;
  let cancelTimeout = () => {};
  let outputChangeUptime = time.getUptime();
  let sameDirectionRunMs = 0;

  outputs.extend.turnOff();
  outputs.retract.turnOff();
  motor.isPositionUncertain ||= motor.isRunning;
  motor.isRunning = false;

  const getElapsedMs = () => Math.min(time.getUptime() - run.startUptime, run.durationMs);
  const getPosition = () => (run ? computePosition(run, getElapsedMs()) : motor.positionPct);

  const getOutputName = (motorState) =>
    (motorState === 'extending') === state.settings.invert ? 'retract' : 'extend';

  /** How long a run in the other direction would have to wait. */
  function getReversalDelayMs() {
    if (motor.lastOutputName === null) return 0;
    const restedMs = motor.isRunning ? 0 : time.getUptime() - outputChangeUptime;
    return Math.max(0, REVERSAL_REST_MS - restedMs);
  }

  /** Adds the run to the position. The output stays on, for a next run in the same direction. */
  function settleRun(elapsedMs = run && getElapsedMs()) {
    cancelTimeout();
    if (!run) return;
    motor.positionPct = computePosition(run, elapsedMs);
    sameDirectionRunMs += elapsedMs;
    if (sameDirectionRunMs >= run.strokeTimeS * 1000) motor.isPositionUncertain = false;
    run = null;
  }

  function turnOffOutput() {
    if (!motor.isRunning) return;
    outputs[motor.lastOutputName].turnOff();
    motor.isRunning = false;
    outputChangeUptime = time.getUptime();
  }

  /** Stores that the motor runs before it does, so that a power loss never goes unnoticed. */
  function prepareOutput(outputName) {
    if (outputName !== motor.lastOutputName) sameDirectionRunMs = 0;
    Object.assign(motor, { isRunning: true, lastOutputName: outputName });
    saveState();
    outputChangeUptime = time.getUptime();
  }

  function suspendMove() {
    settleRun();
    turnOffOutput();
  }

  function endMove() {
    suspendMove();
    move = null;
    motor.resumableMove = null;
  }

  function endMoveAtRunLimit() {
    motor.hasHitRunLimit = motor.isPositionUncertain || motor.positionPct !== getMoveTarget(move);
    endMove();
  }

  function completeRun() {
    const { targetPct, durationMs, isCutShort } = run;
    settleRun(durationMs);
    // Removes the floating-point error of converting the distance to a time and back.
    if (!isCutShort) motor.positionPct = targetPct;
    if (motor.isPositionUncertain || motor.positionPct !== targetPct) endMoveAtRunLimit();
    else if (targetPct === getMoveTarget(move)) endMove();
    else startRun();
  }

  function startRun() {
    settleRun();
    const { strokeTimeS, maxRunS } = state.settings;
    const plan = planRun(move, motor, strokeTimeS);
    if (!plan) return endMove();

    const outputName = getOutputName(plan.motorState);
    if (motor.lastOutputName !== null && motor.lastOutputName !== outputName) {
      turnOffOutput();
      const restMs = getReversalDelayMs();
      if (restMs > 0) {
        cancelTimeout = scheduleTransaction(startRun, restMs);
        return;
      }
    }

    const continuousRunMs = motor.isRunning ? time.getUptime() - outputChangeUptime : 0;
    const durationMs = Math.min(plan.durationMs, maxRunS * 1000 - continuousRunMs);
    if (durationMs <= 0) return endMoveAtRunLimit();

    if (!motor.isRunning) prepareOutput(outputName);
    outputs[outputName].turnOn(durationMs);
    run = {
      ...plan,
      durationMs,
      strokeTimeS,
      isCutShort: durationMs < plan.durationMs,
      positionPct: motor.positionPct,
      startUptime: time.getUptime(),
    };
    cancelTimeout = scheduleTransaction(completeRun, durationMs);
  }

  /** Continues an automatic move after its first interruption, and ends any other. */
  function resumeMove() {
    if (!motor.resumableMove) return endMove();
    move ??= { ...motor.resumableMove, isAutomatic: true, startUptime: time.getUptime() };
    motor.resumableMove = null;
    startRun();
  }

  return {
    endMove,
    suspendMove,
    resumeMove,
    getReversalDelayMs,
    getMove: () => move,
    isRestingAt: (positionPct) =>
      !move && !motor.isPositionUncertain && motor.positionPct === positionPct,

    startMove({ kind, targetPct, isAutomatic }) {
      move = { kind, targetPct, isAutomatic, startUptime: time.getUptime() };
      motor.resumableMove = isAutomatic ? { kind, targetPct } : null;
      motor.hasHitRunLimit = false;
      startRun();
    },

    handleSettingsChange(previousSettings) {
      const hasChanged = (name) => state.settings[name] !== previousSettings[name];
      if (hasChanged('invert') || hasChanged('strokeTimeS')) {
        suspendMove();
        sameDirectionRunMs = 0;
        if (hasChanged('invert')) motor.positionPct = 100 - motor.positionPct;
        resumeMove();
      } else if (hasChanged('maxRunS') && run) {
        startRun();
      }
    },

    /** Where the motor is heading, or resting. */
    getDestination() {
      const pendingMove = move ?? motor.resumableMove;
      return pendingMove ? getMoveTarget(pendingMove) : motor.positionPct;
    },

    getState: () => ({
      motorState: run?.motorState ?? 'stopped',
      positionPct: getPosition(),
      targetPct: move && getMoveTarget(move),
    }),
  };
}
