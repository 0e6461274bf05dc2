import { getBackoffDelayMs } from './backoff';

/** A connection that lasted this long was accepted by the server, and resets the backoff. */
const STABLE_CONNECTION_MS = 10_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Calls `onChange` on each message. The server sends one on connection and one after each change
 * to the account's records. Returns the function that disconnects.
 */
export function connectLiveUpdates(
  apiUrl: string,
  token: string,
  onChange: () => void,
): () => void {
  // The web build may use a relative `apiUrl`, which browsers before 2024 reject for a WebSocket.
  const baseUrl = apiUrl.startsWith('/') ? location.origin + apiUrl : apiUrl;
  let socket: WebSocket;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function openSocket(): void {
    let openedAt = Infinity;
    socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => {
      openedAt = Date.now();
      socket.send(JSON.stringify({ token }));
    };
    socket.onmessage = onChange;
    socket.onclose = ({ code }) => {
      failureCount = Date.now() - openedAt > STABLE_CONNECTION_MS ? 1 : failureCount + 1;
      reconnectTimer = setTimeout(openSocket, getBackoffDelayMs(failureCount));
      // The pull then gets a 401, which signs this device out.
      if (code === UNAUTHORIZED_CLOSE_CODE) onChange();
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
