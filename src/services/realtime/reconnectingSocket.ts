const BASE_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** The server sends a heartbeat every 25 s, so a longer gap means a dead connection. */
export const IDLE_TIMEOUT_MS = 60_000;
export const CONNECT_TIMEOUT_MS = 15_000;

export interface SocketHandlers {
  onOpen(isReconnect: boolean): void;
  onMessage(text: string): void;
}

export interface ReconnectingSocket {
  /** Drops any current connection and connects without delay. */
  openConnection(): void;
  closeConnection(): void;
  /** Discards `text` unless the connection is open. */
  sendText(text: string): void;
}

/** Exponential backoff with jitter, so that a server restart does not reconnect all clients at once. */
export function getReconnectDelayMs(failureCount: number): number {
  const limit = Math.min(MAX_RECONNECT_DELAY_MS, BASE_RECONNECT_DELAY_MS * 2 ** failureCount);
  return limit * (0.5 + Math.random() / 2);
}

export function createReconnectingSocket(
  url: string,
  handlers: SocketHandlers,
): ReconnectingSocket {
  let socket: WebSocket | null = null;
  /** The connect timeout, the idle timeout or the reconnect delay, whichever applies. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let attemptCount = 0;
  let failureCount = 0;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeConnection(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function scheduleReconnect(): void {
    closeConnection();
    setTimer(openConnection, getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  function openConnection(): void {
    closeConnection();
    attemptCount += 1;
    setTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
    socket = new WebSocket(url);
    socket.onclose = scheduleReconnect;
    socket.onopen = () => {
      setTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
      handlers.onOpen(attemptCount > 1);
    };
    socket.onmessage = event => {
      // Reset here and not in onopen: a server that accepts and then closes must not reset the backoff.
      failureCount = 0;
      setTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
      handlers.onMessage(String(event.data));
    };
  }

  function sendText(text: string): void {
    if (socket?.readyState === WebSocket.OPEN) {
      socket.send(text);
    }
  }

  return { openConnection, closeConnection, sendText };
}
