const UNAUTHORIZED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

/**
 * Passes the server's pushes to `onMessage`, and `{type: 'closed'}` when the socket closes.
 * Reconnects with backoff and jitter until the returned function is called.
 */
export function subscribeToUpdates({ url, session, WebSocket, onMessage }) {
  let isSubscribed = true;
  let delayMs = MIN_RECONNECT_DELAY_MS;
  let socket;
  let timeoutId;
  let refusedToken;

  function scheduleReconnect() {
    if (!isSubscribed) return;
    timeoutId = setTimeout(connectSocket, delayMs * (0.5 + Math.random() / 2));
    delayMs = Math.min(delayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function openSocket(accessToken) {
    if (!isSubscribed) return;
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(accessToken);
    socket.onerror = () => socket.close();
    socket.onmessage = ({ data }) => {
      delayMs = MIN_RECONNECT_DELAY_MS;
      if (isSubscribed) onMessage(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) refusedToken = accessToken;
      if (isSubscribed) onMessage({ type: 'closed' });
      scheduleReconnect();
    };
  }

  function connectSocket() {
    session.getAccessToken(refusedToken).then(openSocket, scheduleReconnect);
  }

  connectSocket();
  return () => {
    isSubscribed = false;
    clearTimeout(timeoutId);
    socket?.close();
  };
}
