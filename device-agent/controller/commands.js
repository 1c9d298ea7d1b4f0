/** Keeps a manual move from running late, twice or after a newer command. */
export function createCommandHandler({ time, motor, scheduler }) {
  let highestSequence = -1;

  function executeStop({ deadline }) {
    const move = motor.getMove();
    if (move?.isAutomatic && time.getTime(move.startUptime) > deadline) return 'expired';
    scheduler.skipMissedOccurrences();
    if (!move) return null;
    scheduler.cancelReturns();
    motor.endMove();
    return null;
  }

  function executeMove({ kind, targetPct, sequence, deadline }) {
    if (time.mayHavePassed(deadline - motor.getReversalDelayMs())) return 'expired';
    if (sequence < highestSequence) return 'superseded';
    scheduler.skipMissedOccurrences();
    if (kind === 'position' && motor.isRestingAt(targetPct)) return null;
    scheduler.cancelReturns();
    motor.startMove({ kind, targetPct, isAutomatic: false });
    return null;
  }

  return {
    executeCommand(command) {
      if (command.sequence === highestSequence) return null;
      highestSequence = Math.max(highestSequence, command.sequence);
      const execute = command.kind === 'stop' ? executeStop : executeMove;
      return { failureReason: execute(command) };
    },

    resetSequence() {
      highestSequence = -1;
    },
  };
}
