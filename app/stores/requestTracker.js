import { ApiError } from '@pushrod/domain/errors';
import { ignoreError, isConnectionError } from '../helpers/errors.js';

// If one call keeps failing while others succeed, a refresh at every recovery would be a loop.
const MIN_RECOVERY_INTERVAL_MS = 3000;

/** Derives the connection and session state from requests, and discards outdated responses. */
export function createRequestTracker({ store, actions }) {
  const appliedSequences = new Map();
  let lastSequence = 0;
  let recoveryTime = 0;

  /** Records `sequence` for `key` and returns true, unless a later one is already recorded. */
  function acceptSequence(key, sequence) {
    if (sequence < appliedSequences.get(key)) return false;
    appliedSequences.set(key, sequence);
    return true;
  }

  const discardPendingReads = (key) => acceptSequence(key, ++lastSequence);

  function setConnectionError(connectionError) {
    const isConnected = connectionError === null;
    const state = store.getState();
    if (state.connectionError === connectionError && state.isConnected === isConnected) return;
    store.setState({ connectionError, isConnected });
    if (isConnected && state.connectionError) handleRecovery();
  }

  function handleRecovery() {
    if (Date.now() - recoveryTime < MIN_RECOVERY_INTERVAL_MS) return;
    recoveryTime = Date.now();
    actions.renewConnection();
  }

  async function trackRequest(request) {
    const sequence = ++lastSequence;
    const [{ value, reason: error }] = await Promise.allSettled([request]);
    // A response that arrives after the sign-out must not refill the cache.
    if (store.getState().sessionStatus !== 'signedIn') throw new ApiError('unauthorized');
    const connectionError = error && isConnectionError(error) ? error.code : null;
    if (acceptSequence('connection', sequence)) setConnectionError(connectionError);
    if (error?.code === 'unauthorized') actions.clearSession();
    if (error) throw error;
    return value;
  }

  /** Calls `applyResponse`, unless a later request or a write for `key` was applied first. */
  async function trackRead(key, request, applyResponse) {
    const sequence = ++lastSequence;
    const response = await trackRequest(request);
    if (acceptSequence(key, sequence)) applyResponse(response);
  }

  /** Calls `reloadRecord` before it rejects for a record that changed or was deleted elsewhere. */
  async function trackWrite(key, request, reloadRecord) {
    try {
      const response = await trackRequest(request);
      discardPendingReads(key);
      return response;
    } catch (error) {
      const isOutdated = error.code === 'stale_version' || error.code === 'not_found';
      if (isOutdated) await reloadRecord().catch(ignoreError);
      throw error;
    }
  }

  return { trackRequest, trackRead, trackWrite, discardPendingReads };
}
