import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { ignoreError } from '../helpers/errors';
import { useActions, useAppStore, useIsOffline } from './useAppStore';

const RETRY_INTERVAL_MS = 3000;

/** Receives pushes, reconnects on return from the background, and retries while offline. */
export function useConnection() {
  const { subscribeToUpdates, invalidateConnection, renewConnection, loadUser } = useActions();
  const refreshCount = useAppStore((state) => state.refreshCount);
  const reconnectCount = useAppStore((state) => state.reconnectCount);
  const hasUser = useAppStore((state) => state.user !== null);
  const shouldRetry = useIsOffline() || !hasUser;

  useEffect(() => subscribeToUpdates(), [subscribeToUpdates, reconnectCount]);

  useEffect(() => {
    let wasSuspended = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      // A hidden browser tab keeps receiving pushes.
      const isSuspended = appState === 'background' && Platform.OS !== 'web';
      // Also on return, since a poll can still succeed just before the system suspends the app.
      if (isSuspended || wasSuspended) invalidateConnection();
      if (appState === 'active') renewConnection();
      wasSuspended = isSuspended;
    });
    return () => subscription.remove();
  }, [invalidateConnection, renewConnection]);

  useEffect(() => {
    loadUser().catch(ignoreError);
  }, [loadUser, refreshCount]);

  useEffect(() => {
    if (!shouldRetry) return;
    const intervalId = setInterval(() => loadUser().catch(ignoreError), RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [loadUser, shouldRetry]);
}
