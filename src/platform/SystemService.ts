export interface SystemService {
  appVersion: string;
  /** Opens the app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Calls `listener` when the app leaves or returns to the foreground. Returns the unsubscribe function. */
  addForegroundListener(listener: (isForeground: boolean) => void): () => void;
}
