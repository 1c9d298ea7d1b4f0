import { useState } from 'react';
import { showError } from '../components/Toast';

/** Wraps `action` with a pending flag, and shows its failure as a toast. */
export function useAsyncAction(action) {
  const [isPending, setIsPending] = useState(false);

  async function runAction(...parameters) {
    setIsPending(true);
    await action(...parameters).catch(showError);
    setIsPending(false);
  }

  return [runAction, isPending];
}
