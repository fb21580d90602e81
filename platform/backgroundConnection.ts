/** Keeps the WebSocket and timers running while the app is in the background. */
export interface BackgroundConnection {
  /** True on Android. iOS runs the app in the background only while it tracks location. */
  readonly isSupported: boolean;
  /** Starts the foreground service, or updates it when `isTracking` changes. */
  startService(options: { isTracking: boolean }): Promise<void>;
  stopService(): Promise<void>;
}
