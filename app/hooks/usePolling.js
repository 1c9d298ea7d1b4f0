import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAppStore } from './useAppStore';

const POLL_INTERVAL_MS = 5000;

/**
 * While the screen has the focus, calls the memoized `loadData` at once, at each interval, and
 * when `pushCount` or the store's `refreshCount` changes.
 */
export function usePolling(loadData, { intervalMs = POLL_INTERVAL_MS, pushCount } = {}) {
  const isFocused = useIsFocused();
  const refreshCount = useAppStore((state) => state.refreshCount);
  const [error, setError] = useState(null);
  const [isLoaded, setIsLoaded] = useState(false);

  const reloadData = useCallback(
    () =>
      loadData().then(() => {
        setError(null);
        setIsLoaded(true);
      }, setError),
    [loadData],
  );

  useEffect(() => {
    if (!isFocused) return;
    reloadData();
    const intervalId = setInterval(reloadData, intervalMs);
    return () => clearInterval(intervalId);
  }, [isFocused, reloadData, intervalMs, refreshCount, pushCount]);

  return { error, isLoaded, reloadData };
}
