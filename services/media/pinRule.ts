import type { LocationReading } from '@/platform/location';

import { MINUTE_MS } from '../time/durations';
import type { CapturePosition } from './types';

const MAX_FIX_AGE_MS = 5 * MINUTE_MS;

/**
 * Returns the position of the newest fix in the 5 minutes before `capturedAtMs`, or null. The
 * readings and `capturedAtMs` must be on the same clock.
 */
export function selectCapturePosition(
  readings: readonly LocationReading[],
  capturedAtMs: number,
): CapturePosition | null {
  const [newest] = readings
    .filter(({ lat, lon }) => lat !== 0 || lon !== 0)
    .filter(({ timestampMs }) => timestampMs <= capturedAtMs && capturedAtMs - timestampMs <= MAX_FIX_AGE_MS)
    .sort((first, second) => second.timestampMs - first.timestampMs);
  return newest ? { lat: newest.lat, lon: newest.lon, accuracyM: newest.accuracyM } : null;
}
