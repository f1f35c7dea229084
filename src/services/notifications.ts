import type { Urgency } from '../api/generated/api';

/** The screen that a press on a notification opens. */
export interface NotificationTarget {
  type: 'alert' | 'destination';
  /** The id of the alert or of the destination shelter. */
  id: string;
}

export interface NotificationChannel {
  /** `critical` interrupts; `low` is silent. */
  urgency: Urgency;
  /** The name that Android shows in the system settings. */
  name: string;
}

export interface LocalNotification {
  /** A notification replaces the displayed one that has the same id. */
  id: string;
  title: string;
  body: string;
  channel: NotificationChannel;
  target: NotificationTarget | null;
}

export interface NotificationService {
  /** Returns whether notifications are permitted, without prompting. */
  checkPermission(): Promise<boolean>;
  /** Shows the system prompt if the permission is still requestable. */
  requestPermission(): Promise<boolean>;
  display(notification: LocalNotification): Promise<void>;
  /** Reports presses, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(listener: (target: NotificationTarget) => void): () => void;
}
