import { useEffect, useState } from 'react';
import { useClient } from './useAppStore';

const DEFAULT_INTERVAL_MS = 15_000;

/** The server's time in epoch milliseconds, updated every `intervalMs`, or never if it is null. */
export function useServerTime(intervalMs = DEFAULT_INTERVAL_MS) {
  const { getServerTime } = useClient();
  const [serverTime, setServerTime] = useState(getServerTime);

  useEffect(() => {
    if (intervalMs === null) return;
    const intervalId = setInterval(() => setServerTime(getServerTime()), intervalMs);
    return () => clearInterval(intervalId);
  }, [getServerTime, intervalMs]);

  return serverTime;
}
