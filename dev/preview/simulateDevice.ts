import type { FakePlatform } from '../fakes/createFakePlatform';
import { SCENE_CENTER } from '../seed/scene';

const READING_INTERVAL_MS = 5_000;
const HEART_RATE_INTERVAL_MS = 10_000;

/** Gives the preview a position in the development scene and a Wear OS watch with a pulse. */
export function simulateDevice({ clock, location, random, watchLink }: FakePlatform): void {
  function reportPosition(): void {
    void location.setPosition({
      ...SCENE_CENTER,
      accuracyM: 6,
      heading: 40,
      timestampMs: clock.getTimeMs(),
    });
  }

  function reportHeartRate(): void {
    if (!watchLink.state?.isHeartRateEnabled) return;
    const bpm = 88 + Math.round(Math.random() * 12);
    watchLink.queueEvents([
      { eventId: random.createUuid(), type: 'heartRate', bpm, timestampMs: clock.getTimeMs() },
    ]);
  }

  watchLink.setPairedWatch({
    platform: 'watchB',
    hasHrSensor: true,
    isAppInstalled: true,
    isReachable: true,
  });
  reportPosition();
  setInterval(reportPosition, READING_INTERVAL_MS);
  setInterval(reportHeartRate, HEART_RATE_INTERVAL_MS);
}
