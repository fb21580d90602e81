import type { ServiceContext } from '../context';
import { Timer } from '../time/Timer';

import { getRetryDelayMs } from './backoff';
import { SerialTask } from './SerialTask';

/**
 * Background work that runs on request and on each connection while the session is active. It never
 * overlaps itself, and it is retried with backoff until it succeeds.
 */
export class RetryingTask {
  private readonly serialTask = new SerialTask(() => this.runAttempt());
  private readonly timer: Timer;
  private isActive = false;
  private failureCount = 0;
  /** On the monotonic clock. */
  private earliestRunTimeMs = 0;

  /** `task` resolves to the time that must pass before its next run, in milliseconds. */
  constructor(
    private readonly context: ServiceContext,
    private readonly operation: string,
    private readonly task: () => Promise<number>,
  ) {
    this.timer = new Timer(context.platform.clock, () => this.requestRun());
    const stopRuns = (): void => {
      this.isActive = false;
      this.timer.cancel();
    };
    context.session.addLifecycle({
      activate: () => {
        this.isActive = true;
      },
      pause: stopRuns,
      dispose: stopRuns,
    });
    context.sync.onConnect(() => {
      if (this.failureCount > 0) {
        this.earliestRunTimeMs = 0;
      }
      this.requestRun();
    });
  }

  requestRun(): void {
    void this.serialTask.run();
  }

  private async runAttempt(): Promise<void> {
    const { platform, tasks } = this.context;
    if (!this.isActive) {
      return;
    }
    const remainingMs = this.earliestRunTimeMs - platform.clock.getMonotonicMs();
    if (remainingMs > 0) {
      this.timer.start(remainingMs);
      return;
    }
    try {
      const intervalMs = await this.task();
      this.failureCount = 0;
      this.earliestRunTimeMs = platform.clock.getMonotonicMs() + intervalMs;
    } catch (error) {
      tasks.reportError(error, this.operation);
      this.failureCount += 1;
      const backoffMs = getRetryDelayMs(this.failureCount + 1, platform.random);
      this.earliestRunTimeMs = platform.clock.getMonotonicMs() + backoffMs;
      this.requestRun();
    }
  }
}
