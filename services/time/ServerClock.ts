import type { DeviceClock } from '@/platform/clock';

import { SECOND_MS } from './durations';
import type { Database } from '../database/Database';
import type { SqlReader } from '../database/SqlReader';

const STORAGE_KEY = 'clock';
/** Differences up to this size are rounding or latency, not a change of the clock. */
const TOLERANCE_MS = SECOND_MS;
const SAVE_INTERVAL_MS = 30 * SECOND_MS;

interface StoredClock {
  offsetMs: number;
  timeMs: number;
}

/**
 * The server's time, estimated as the phone's wall clock plus an offset. Setting the phone's clock
 * back increases the offset by the same amount, so only the server can move this clock back.
 */
export class ServerClock {
  private offsetMs = 0;
  /** The largest value seen of wall clock minus monotonic clock. Sleep increases the difference. */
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
    this.compensateForSetback();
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

  /** Resumes from the stored offset, and no earlier than the time at which it was stored. */
  async restore(reader: SqlReader): Promise<void> {
    this.storedClock = await reader.getValue<StoredClock>(STORAGE_KEY);
    if (this.storedClock) {
      this.compensateForSetback();
      const { offsetMs, timeMs } = this.storedClock;
      this.offsetMs = Math.max(offsetMs, timeMs - this.deviceClock.getTimeMs());
    }
  }

  async save(database: Database): Promise<void> {
    const clock: StoredClock = { timeMs: this.getTimeMs(), offsetMs: this.offsetMs };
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

  private compensateForSetback(): void {
    const originMs = this.deviceClock.getTimeMs() - this.deviceClock.getMonotonicMs();
    const setbackMs = Math.round(this.wallOriginMs - originMs);
    if (setbackMs > TOLERANCE_MS) {
      this.offsetMs += setbackMs;
      this.wallOriginMs = originMs;
    } else if (setbackMs < 0) {
      this.wallOriginMs = originMs;
    }
  }
}
