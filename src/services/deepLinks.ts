/** The source of `nearhaven://` URLs. */
export interface DeepLinkService {
  /** Returns the URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports URLs opened while the app runs. Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
}
