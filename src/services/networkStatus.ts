export interface NetworkStatusService {
  /** Reports the current status and each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
