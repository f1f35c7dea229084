/** The text of the ongoing notification that an Android foreground service must display. */
export interface ForegroundServiceText {
  title: string;
  body: string;
}

/** Keeps deliveries arriving while the app is not in the foreground. */
export interface BackgroundDeliveryService {
  /** `continuous` keeps the socket open; `periodic` checks only when the system allows it. */
  mode: 'continuous' | 'periodic';
  /** Idempotent. */
  start(text: ForegroundServiceText): Promise<void>;
  stop(): Promise<void>;
}
