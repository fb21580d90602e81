import type { DeviceClock } from '@/platform/clock';

import type { Database } from '../database/Database';
import type { SqlReader } from '../database/SqlReader';

import { DAY_MS, HOUR_MS, SECOND_MS } from './durations';

const STORAGE_KEY = 'clock';
/** Differences up to this size are rounding or latency, not a change of the clock. */
const TOLERANCE_MS = SECOND_MS;
const SAVE_INTERVAL_MS = 30 * SECOND_MS;

interface StoredClock {
  offsetMs: number;
  timeMs: number;
  monotonicMs: number;
}

/**
 * The server's time, estimated as the phone's wall clock plus an offset. While the app runs, a change
 * of the wall clock changes the offset by the opposite amount, so only the server can move this clock.
 */
export class ServerClock {
  private offsetMs = 0;
  /** Wall clock minus monotonic clock, which changes only when the wall clock is set. */
  private wallOriginMs: number;
  private storedClock: StoredClock | null = null;

  constructor(private readonly deviceClock: DeviceClock) {
    this.wallOriginMs = deviceClock.getTimeMs() - deviceClock.getMonotonicMs();
  }

  getTimeMs(): number {
    return this.toServerTimeMs(this.deviceClock.getTimeMs());
  }

  /** The current time in the API's format. */
  getTimestamp(): string {
    return new Date(this.getTimeMs()).toISOString();
  }

  /** Converts a reading of the phone's wall clock, such as the time of a fix. */
  toServerTimeMs(deviceTimeMs: number): number {
    this.compensateForWallClockChange();
    return deviceTimeMs + this.offsetMs;
  }

  toDeviceTimeMs(serverTimeMs: number): number {
    return serverTimeMs - this.toServerTimeMs(0);
  }

  /** Corrects the offset if it contradicts `serverTimeMs`, which is at most `maxAgeMs` old. */
  observeServerTime(serverTimeMs: number, maxAgeMs: number): void {
    const leadMs = this.getTimeMs() - serverTimeMs;
    if (leadMs < -TOLERANCE_MS || leadMs > maxAgeMs + TOLERANCE_MS) {
      this.offsetMs -= leadMs;
    }
  }

  /** Resumes from the stored offset, and no earlier than the monotonic clock proves. */
  async restore(reader: SqlReader): Promise<void> {
    this.storedClock = await reader.getValue<StoredClock>(STORAGE_KEY);
    if (!this.storedClock) {
      return;
    }
    this.compensateForWallClockChange();
    const { offsetMs } = this.storedClock;
    const earliestTimeMs = getEarliestTimeMs(this.storedClock, this.deviceClock.getMonotonicMs());
    const minOffsetMs = earliestTimeMs - this.deviceClock.getTimeMs();
    // A wall clock that was days slow and has caught up was corrected, so its offset is obsolete.
    const wasCorrected = offsetMs > DAY_MS && minOffsetMs < HOUR_MS;
    const resumedOffsetMs = wasCorrected ? 0 : offsetMs;
    // Keeping the offset within the tolerance gives a fix that is read twice the same timestamp.
    this.offsetMs = minOffsetMs - resumedOffsetMs > TOLERANCE_MS ? minOffsetMs : resumedOffsetMs;
  }

  async save(database: Database): Promise<void> {
    const clock: StoredClock = {
      timeMs: this.getTimeMs(),
      offsetMs: this.offsetMs,
      monotonicMs: this.deviceClock.getMonotonicMs(),
    };
    await database.runTransaction((transaction) => transaction.setValue(STORAGE_KEY, clock));
    this.storedClock = clock;
  }

  hasUnsavedChange(): boolean {
    const timeMs = this.getTimeMs();
    return (
      this.storedClock?.offsetMs !== this.offsetMs ||
      timeMs - this.storedClock.timeMs >= SAVE_INTERVAL_MS
    );
  }

  private compensateForWallClockChange(): void {
    const originMs = this.deviceClock.getTimeMs() - this.deviceClock.getMonotonicMs();
    const changeMs = Math.round(originMs - this.wallOriginMs);
    if (Math.abs(changeMs) > TOLERANCE_MS) {
      this.offsetMs -= changeMs;
      this.wallOriginMs = originMs;
    }
  }
}

/** A monotonic clock that has decreased means a reboot. The time without power is unknown. */
function getEarliestTimeMs(storedClock: StoredClock, monotonicMs: number): number {
  const hasRebooted = monotonicMs < storedClock.monotonicMs;
  const elapsedMs = hasRebooted ? monotonicMs : monotonicMs - storedClock.monotonicMs;
  return storedClock.timeMs + Math.round(elapsedMs);
}
