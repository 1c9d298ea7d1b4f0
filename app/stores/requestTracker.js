import { ApiError } from '@pushrod/domain/errors';
import { ignoreError, isConnectionError } from '../helpers/errors.js';

/** Derives the connection and session state from requests, and discards outdated responses. */
export function createRequestTracker({ store, actions }) {
  const appliedSequences = new Map();
  let lastSequence = 0;

  function setConnectionError(connectionError) {
    if (store.getState().connectionError === connectionError) return;
    store.setState({ connectionError });
    if (!connectionError) actions.refreshVisibleData();
  }

  async function trackRequest(request) {
    const [{ value, reason: error }] = await Promise.allSettled([request]);
    // A response that arrives after the sign-out must not refill the cache.
    if (store.getState().sessionStatus !== 'signedIn') throw new ApiError('unauthorized');
    setConnectionError(error && isConnectionError(error) ? error.code : null);
    if (error?.code === 'unauthorized') actions.clearSession();
    if (error) throw error;
    return value;
  }

  /** Calls `applyResponse`, unless a later request or a write for `key` was applied first. */
  async function trackRead(key, request, applyResponse) {
    const sequence = ++lastSequence;
    const response = await trackRequest(request);
    if (sequence < appliedSequences.get(key)) return;
    appliedSequences.set(key, sequence);
    applyResponse(response);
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

  function discardPendingReads(key) {
    appliedSequences.set(key, ++lastSequence);
  }

  return { trackRequest, trackRead, trackWrite, discardPendingReads };
}
