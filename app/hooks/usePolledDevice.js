import { useCallback } from 'react';
import { useActions, useDevice } from './useAppStore';
import { usePolling } from './usePolling';

/** The cached device, kept current while the screen has the focus. */
export function usePolledDevice(deviceId) {
  const { loadDevice } = useActions();
  const loadData = useCallback(() => loadDevice(deviceId), [loadDevice, deviceId]);
  return { device: useDevice(deviceId), ...usePolling(loadData) };
}
