import { MAX_MESSAGE_BYTES } from '@pushrod/domain/protocol';

const WINDOW_MS = 10_000;
const MAX_MESSAGES_PER_WINDOW = 3000;
const MAX_PENDING_BYTES = 16 * MAX_MESSAGE_BYTES;
// More than the MQTT header and the PUBACKs that go with one message.
const PACKET_OVERHEAD_BYTES = 128;

/** Calls `onExceeded(reason)` when a connection uses more than its share of time or memory. */
export function createQuota({ clock, onExceeded }) {
  let windowStartTime = clock.now();
  let messageCount = 0;
  let pendingBytes = 0;

  return {
    /** Counts bytes as they arrive, since the MQTT parser buffers a packet of any length. */
    addBytes(byteCount) {
      pendingBytes += byteCount;
      if (pendingBytes > MAX_PENDING_BYTES) onExceeded(`over ${MAX_PENDING_BYTES} bytes pending`);
    },

    releaseBytes(payloadByteCount) {
      pendingBytes = Math.max(0, pendingBytes - payloadByteCount - PACKET_OVERHEAD_BYTES);
    },

    addMessage() {
      if (Math.abs(clock.now() - windowStartTime) >= WINDOW_MS) {
        windowStartTime = clock.now();
        messageCount = 0;
      }
      messageCount += 1;
      if (messageCount > MAX_MESSAGES_PER_WINDOW) {
        onExceeded(`over ${MAX_MESSAGES_PER_WINDOW} messages in ${WINDOW_MS} ms`);
      }
    },

    /** Exempts the acknowledgement of a command, which the server requested. */
    exemptMessage() {
      messageCount -= 1;
    },
  };
}
