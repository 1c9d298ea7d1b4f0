import { useCallback } from 'react';
import { useActions } from './useAppStore';
import { usePolling } from './usePolling';

const RESOURCE_NAMES = ['events', 'timers', 'settings', '24h'];
const POLL_INTERVAL_MS = 60_000;

/** Caches what the device's other tabs show, so that they open without a connection. */
export function usePrefetch(deviceId) {
  const { loadResource } = useActions();
  // Sequential, so that the browser has a free connection for a Stop.
  const loadData = useCallback(async () => {
    for (const name of RESOURCE_NAMES) await loadResource(deviceId, name);
  }, [loadResource, deviceId]);
  usePolling(loadData, { intervalMs: POLL_INTERVAL_MS });
}
