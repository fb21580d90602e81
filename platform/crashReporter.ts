export interface CrashReporter {
  /** `operation` is a fixed name such as `tracking.startUpdates`, never user data. Never throws. */
  reportError(error: unknown, operation: string): void;
}
