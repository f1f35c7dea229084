import type { ClientMessage, ServerMessage } from '../api/generated/api';

/** `isReconnect` is false only when the client's first connection attempt succeeds. */
export type RealtimeEvent = ServerMessage | { type: 'connected'; isReconnect: boolean };

/** The app's single WebSocket connection. It is open only while it has a listener. */
export interface RealtimeClient {
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: RealtimeEvent) => void): () => void;
  /** Requests the deliveries for `token` on this and each later connection; null stops them. */
  setDeviceToken(token: string | null): void;
  /** Discards `message` while disconnected. */
  sendMessage(message: ClientMessage): void;
}
