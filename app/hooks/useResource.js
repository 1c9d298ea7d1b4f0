import { useCallback } from 'react';
import { useDebounce } from 'use-debounce';
import { selectPushCount } from '../stores/updateActions';
import { useActions, useAppStore } from './useAppStore';
import { usePolling } from './usePolling';

// A unit that uploads its backlog causes a push per batch.
const PUSH_DEBOUNCE_MS = 150;
const PUSH_DEBOUNCE_OPTIONS = { leading: true, maxWait: 1000 };

/** A device's cached resource as `data`, kept current while the screen has the focus. */
export function useResource(deviceId, name, intervalMs) {
  const { loadResource } = useActions();
  const data = useAppStore((state) => state.resources[deviceId]?.[name]);
  const latestPushCount = useAppStore((state) => selectPushCount(state, deviceId, name));
  const [pushCount] = useDebounce(latestPushCount, PUSH_DEBOUNCE_MS, PUSH_DEBOUNCE_OPTIONS);
  const loadData = useCallback(() => loadResource(deviceId, name), [loadResource, deviceId, name]);
  return { data, ...usePolling(loadData, { intervalMs, pushCount }) };
}
