import type { LocationReading } from '@/platform/location';
import type { Fix, FixBatchRequest, TrackingConfig, User } from '@/services/api/schema';

import { createJsonResponse } from '../inMemoryServer/http';
import { createDefaultTrackingConfig } from '../inMemoryServer/routes';

import type { TestAgency } from './TestAgency';
import type { TestPhone } from './TestPhone';

/** Turns tracking on, at 15 s, for the phones that sign in afterwards, and stores their fixes. */
export class FakeTrackingServer {
  /** Keyed by user id and `recordedAt`, which identify a fix. */
  private readonly fixes = new Map<string, Fix & { userId: string }>();

  constructor({ server }: TestAgency) {
    const createConfig = (user: User): TrackingConfig => ({
      ...createDefaultTrackingConfig(user),
      enabled: true,
      intervalSec: 15,
    });
    server.getSnapshotFields = (user) => ({ trackingConfig: createConfig(user) });
    server.setRoute<FixBatchRequest>('POST /fixes/batch', ({ body }, user) => {
      for (const fix of body.fixes) {
        this.fixes.set(`${user.id} ${fix.recordedAt}`, { ...fix, userId: user.id });
      }
      return createJsonResponse({
        acceptedCount: body.fixes.length,
        rejectedFixes: [],
        trackingConfig: createConfig(user),
      });
    });
  }

  listFixes(): (Fix & { userId: string })[] {
    return [...this.fixes.values()];
  }
}

/** A reading taken `ageSec` ago on the phone's clock. */
export function createReading({ platform }: TestPhone, ageSec = 0): LocationReading {
  const timestampMs = platform.clock.getTimeMs() - ageSec * 1000;
  return { lat: 47.6, lon: -122.3, accuracyM: 5, heading: null, timestampMs };
}

/** `count` readings, 30 s apart, of which the last is taken now. */
export function createReadings(phone: TestPhone, count: number): LocationReading[] {
  return Array.from({ length: count }, (_, index) =>
    createReading(phone, (count - 1 - index) * 30),
  );
}
