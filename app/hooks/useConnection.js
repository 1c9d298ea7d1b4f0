import { useEffect } from 'react';
import { AppState } from 'react-native';
import { ignoreError } from '../helpers/errors';
import { useActions, useAppStore, useIsOffline } from './useAppStore';

const RETRY_INTERVAL_MS = 3000;

/** Receives pushes, refreshes on return from the background, and retries while offline. */
export function useConnection() {
  const { subscribeToUpdates, refreshVisibleData, loadUser } = useActions();
  const refreshCount = useAppStore((state) => state.refreshCount);
  const hasUser = useAppStore((state) => state.user !== null);
  const shouldRetry = useIsOffline() || !hasUser;

  useEffect(() => subscribeToUpdates(), [subscribeToUpdates]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshVisibleData();
    });
    return () => subscription.remove();
  }, [refreshVisibleData]);

  useEffect(() => {
    loadUser().catch(ignoreError);
  }, [loadUser, refreshCount]);

  useEffect(() => {
    if (!shouldRetry) return;
    const intervalId = setInterval(() => loadUser().catch(ignoreError), RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [loadUser, shouldRetry]);
}
