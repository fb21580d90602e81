import type { CrashReporter } from '@/platform/crashReporter';

import { ApiError } from '../api/ApiError';
import { SessionEndedError } from '../session/SessionEndedError';

/** Runs work that has no caller to show its error to. */
export class TaskRunner {
  constructor(private readonly crashReporter: CrashReporter) {}

  /** Starts `task` synchronously and never rejects. `operation` is a fixed name, never user data. */
  async run(operation: string, task: () => unknown): Promise<void> {
    try {
      await task();
    } catch (error) {
      this.reportError(error, operation);
    }
  }

  /** Reports `error` unless it is a normal result of a bad connection or an ended session. */
  reportError(error: unknown, operation: string): void {
    const isExpected =
      error instanceof SessionEndedError ||
      (error instanceof ApiError && (error.isTransient || error.isSessionRefusal));
    if (!isExpected) {
      this.crashReporter.reportError(error, operation);
    }
  }
}
