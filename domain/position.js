const END_POSITIONS = { extend: 100, retract: 0 };

/** The position at which an event's or a timer's action ends. */
export const getActionTarget = ({ action, targetPct }) => END_POSITIONS[action] ?? targetPct;

export const computeTravelMs = (fromPct, toPct, strokeTimeS) =>
  Math.abs(toPct - fromPct) * strokeTimeS * 10;

/**
 * The position `elapsedMs` after the motor passed `positionPct`. It stops at `targetPct` if that
 * lies ahead, and otherwise at the end of the stroke.
 */
export function computePosition({ motorState, positionPct, targetPct, strokeTimeS }, elapsedMs) {
  if (motorState === 'stopped') return positionPct;
  const [sign, endPct] = motorState === 'extending' ? [1, 100] : [-1, 0];
  const isTargetAhead = targetPct !== null && sign * (targetPct - positionPct) >= 0;
  const limitPct = isTargetAhead ? targetPct : endPct;
  const travelPct = Math.max(0, elapsedMs) / (strokeTimeS * 10);
  return travelPct < Math.abs(limitPct - positionPct) ? positionPct + sign * travelPct : limitPct;
}
