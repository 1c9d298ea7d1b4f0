import { computePosition } from '@pushrod/domain/position';
import { useIsLive } from './useAppStore';
import { useServerTime } from './useServerTime';

const FRAME_INTERVAL_MS = 40;
// Just over one poll interval: beyond it, the reported motor state is stale.
const MAX_EXTRAPOLATION_MS = 6500;

/** The device's position, extrapolated between the unit's reports. */
export function useLivePosition(device) {
  const isMoving = useIsLive(device) && device.motorState !== 'stopped';
  const now = useServerTime({ resolutionMs: FRAME_INTERVAL_MS, isTicking: isMoving });
  if (!isMoving) return device.positionPct;
  const elapsedMs = now - Date.parse(device.reportedAt);
  return computePosition(device, Math.min(elapsedMs, MAX_EXTRAPOLATION_MS));
}
