const MAX_ROUND_TRIP_MS = 3000;
const MAX_REAL_TIME_CLOCK_LAG_MS = 3_600_000;

/**
 * The unit's time: the server's time plus the monotonic clock. Until the server has answered it
 * is an estimate, which counts as known only when it comes from a real-time clock.
 */
export function createTimeSource({ clock, hasRealTimeClock, lastRecordTime }) {
  const getUptime = () => clock.performance.now();
  const systemTime = clock.Date.now();
  // A real-time clock with an empty battery restarts in the past.
  const isSystemTimeValid =
    hasRealTimeClock && systemTime > lastRecordTime - MAX_REAL_TIME_CLOCK_LAG_MS;
  const startTime = isSystemTimeValid ? systemTime : Math.max(systemTime, lastRecordTime);

  let offsetMs = startTime - getUptime();
  let uncertaintyMs = Infinity;

  /** The earliest that the server's time can be at `uptime`, so a timer never fires early. */
  const getTime = (uptime = getUptime()) => Math.floor(uptime + offsetMs);
  const isSynchronized = () => uncertaintyMs !== Infinity;

  return {
    getUptime,
    getTime,
    isSynchronized,
    isKnown: () => isSystemTimeValid || isSynchronized(),

    /** Uses the latest that the server's time can be, so a move never starts late. */
    mayHavePassed: (deadline) => getTime() + uncertaintyMs > deadline,

    /** Returns how far the time moved, or null when the round trip was too long to be of use. */
    applyServerTime(serverTime, roundTripMs) {
      if (roundTripMs > MAX_ROUND_TRIP_MS) return null;
      const correctionMs = serverTime - getTime();
      offsetMs += correctionMs;
      uncertaintyMs = roundTripMs;
      return correctionMs;
    },
  };
}
