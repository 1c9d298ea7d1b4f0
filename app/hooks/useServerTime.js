import { useEffect, useReducer } from 'react';
import { useClient } from './useAppStore';

const DEFAULT_RESOLUTION_MS = 15_000;

/** The server's time, rounded down to `resolutionMs`. While `isTicking`, each step re-renders. */
export function useServerTime({ resolutionMs = DEFAULT_RESOLUTION_MS, isTicking = true } = {}) {
  const { getServerTime } = useClient();
  const [, forceRender] = useReducer((tickCount) => tickCount + 1, 0);

  useEffect(() => {
    if (!isTicking) return;
    const intervalId = setInterval(forceRender, resolutionMs);
    return () => clearInterval(intervalId);
  }, [isTicking, resolutionMs]);

  return Math.floor(getServerTime() / resolutionMs) * resolutionMs;
}
