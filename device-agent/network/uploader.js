const ACK_TIMEOUT_MS = 10_000;
/** Keeps the longest backlog at a third of the server's message rate limit. */
const BATCH_INTERVAL_MS = 10;

/** Sends the outbox one batch at a time, so that a command never waits behind more than one. */
export function createUploader({ storage, sendBatch }) {
  let pendingBatchId = null;
  let timeout = null;

  function sendOldestBatch() {
    const batch = storage.readBatch();
    pendingBatchId = batch && batch.batchId;
    timeout = batch && setTimeout(sendOldestBatch, ACK_TIMEOUT_MS);
    if (batch) sendBatch(batch);
  }

  return {
    startUpload() {
      timeout ??= setTimeout(sendOldestBatch);
    },

    stopUpload: () => clearTimeout(timeout),

    handleAck({ batchId }) {
      if (batchId !== pendingBatchId) return;
      storage.deleteBatch(batchId);
      clearTimeout(timeout);
      timeout = setTimeout(sendOldestBatch, BATCH_INTERVAL_MS);
    },
  };
}
