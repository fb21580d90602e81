import type { LocationReading } from '@/platform/location';

import type { Fix, FixBatchResult } from '../api/schema';
import type { ServiceContext } from '../context';
import type { DeviceStatusService } from '../device/DeviceStatusService';
import type { QueueWriter } from '../queue/QueueWriter';
import { SECOND_MS } from '../time/durations';

import { selectReadings } from './fixSelection';
import type { TrackingConfigStore } from './TrackingConfigStore';

export const FIXES_TOPIC = 'fixes';
const BATCH_SIZE = 500;
const LAST_SLOT_KEY = 'tracking.lastSlotMs';
const LAST_FIX_KEY = 'tracking.lastFix';
const LAST_SENT_TIME_KEY = 'tracking.lastSentAtMs';

/** The background location task: stores one fix per interval, then uploads. */
export class FixRecorder {
  private readonly fixes: QueueWriter<Fix>;

  constructor(
    private readonly context: ServiceContext,
    private readonly device: DeviceStatusService,
    private readonly configStore: TrackingConfigStore,
  ) {
    const { api, clock, platform, queues, tasks } = context;
    this.fixes = queues.registerBatchKind<Fix, FixBatchResult>({
      queue: 'fixes',
      kind: 'fix',
      batchSize: BATCH_SIZE,
      getTopics: () => [FIXES_TOPIC],
      send: (fixes, signal) => api.post('/fixes/batch', { body: { fixes }, signal }),
      onSent: async (transaction, { acceptedCount, trackingConfig }) => {
        if (acceptedCount > 0) await transaction.setValue(LAST_SENT_TIME_KEY, clock.getTimeMs());
        await configStore.storeServerConfig(transaction, trackingConfig);
      },
    });
    platform.location.setReadingsHandler((readings) =>
      tasks.run('tracking.handleReadings', () => this.handleReadings(readings)),
    );
  }

  getLastFix(): Promise<Fix | null> {
    return this.context.database.getValue<Fix>(LAST_FIX_KEY);
  }

  /** When the server last accepted a fix. */
  getLastSentAtMs(): Promise<number | null> {
    return this.context.database.getValue<number>(LAST_SENT_TIME_KEY);
  }

  private async handleReadings(readings: LocationReading[]): Promise<void> {
    const { queues, session, sync } = this.context;
    if ((await session.whenReady()).status !== 'active') return;
    if ((await this.storeFixes(readings)) === 0) return;
    // Timers can be stopped in the background, so each fix is also a chance to reconnect.
    sync.reconnectIfNeeded();
    await queues.flushQueue('fixes');
  }

  /** Returns the number of stored fixes. */
  private storeFixes(readings: LocationReading[]): Promise<number> {
    return this.context.database.runTransaction(async (transaction) => {
      const { enabled, intervalSec } = await this.configStore.getConfig(transaction);
      const previousSlotMs = await transaction.getValue<number>(LAST_SLOT_KEY);
      const selection = selectReadings(readings, intervalSec * SECOND_MS, previousSlotMs);
      if (!enabled || selection.readings.length === 0) return 0;

      const batteryPct = (await this.device.readBattery())?.levelPct ?? null;
      const fixes = this.createFixes(selection.readings, batteryPct);
      await this.fixes.enqueueAll(
        transaction,
        fixes.map((fix) => ({ id: fix.recordedAt, payload: fix })),
      );
      await transaction.setValue(LAST_SLOT_KEY, selection.lastSlotMs);
      await transaction.setValue(LAST_FIX_KEY, fixes.at(-1));
      return fixes.length;
    });
  }

  /** `readings` are oldest first. */
  private createFixes(readings: LocationReading[], batteryPct: number | null): Fix[] {
    const nowMs = this.context.clock.getTimeMs();
    const offsetMs = this.getClockOffsetMs(readings.at(-1)?.timestampMs ?? nowMs);
    return readings.map(({ timestampMs, ...position }) => ({
      ...position,
      batteryPct,
      // A reading cannot be from the future, and the server would reject it.
      recordedAt: new Date(Math.min(timestampMs + offsetMs, nowMs)).toISOString(),
    }));
  }

  /**
   * A reading carries the phone's time, which needs the offset from the server's, or satellite time,
   * which needs none. Selects the one that puts the newest reading nearer to the present.
   */
  private getClockOffsetMs(newestTimestampMs: number): number {
    const { clock } = this.context;
    const offsetMs = clock.toServerTimeMs(newestTimestampMs) - newestTimestampMs;
    const ageMs = clock.getTimeMs() - newestTimestampMs;
    return Math.abs(ageMs) < Math.abs(ageMs - offsetMs) ? 0 : offsetMs;
  }
}
