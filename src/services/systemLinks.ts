/** Hands an action to the operating system. Each method rejects if no app can handle it. */
export interface SystemLinks {
  /** Opens the share sheet. Resolves also when the user dismisses it. */
  shareText(message: string): Promise<void>;
  dialPhone(phoneNumber: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
