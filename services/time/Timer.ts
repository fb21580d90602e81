import type { DeviceClock } from '@/platform/clock';
import type { Unsubscribe } from '@/platform/subscription';

/** A one-shot timer. Starting it again replaces the earlier deadline. */
export class Timer {
  private cancelTimer: Unsubscribe | null = null;

  constructor(
    private readonly deviceClock: DeviceClock,
    private readonly callback: () => void,
  ) {}

  start(delayMs: number): void {
    this.cancel();
    this.cancelTimer = this.deviceClock.setTimer(this.callback, Math.max(delayMs, 0));
  }

  cancel(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }
}
