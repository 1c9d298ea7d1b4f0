import { computeTravelMs, getActionTarget } from '@pushrod/domain/position';

/** Extra travel into the actuator's limit switch, which cancels accumulated drift. */
const OVERRUN_PCT = 10;

export const getMoveTarget = ({ kind, targetPct }) => getActionTarget({ action: kind, targetPct });

/**
 * The next run of the motor that `move` needs, as `{motorState, targetPct, durationMs}`, or null
 * when it needs none. From an uncertain position, that is a whole stroke to the nearer end.
 */
export function planRun(move, { positionPct, isPositionUncertain }, strokeTimeS) {
  const targetPct = getMoveTarget(move);
  const endPct = targetPct > 50 ? 100 : 0;
  const endsAtLimitSwitch = move.kind !== 'position' || (move.isAutomatic && targetPct === endPct);

  if (isPositionUncertain || endsAtLimitSwitch) {
    const remainingPct = isPositionUncertain ? 100 : Math.abs(endPct - positionPct);
    return {
      motorState: endPct === 100 ? 'extending' : 'retracting',
      targetPct: endPct,
      durationMs: computeTravelMs(0, remainingPct + OVERRUN_PCT, strokeTimeS),
    };
  }
  if (targetPct === positionPct) return null;
  return {
    motorState: targetPct > positionPct ? 'extending' : 'retracting',
    targetPct,
    durationMs: computeTravelMs(positionPct, targetPct, strokeTimeS),
  };
}
