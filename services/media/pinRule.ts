import type { LocationFix } from '../api/schema';
import { MINUTE_MS } from '../time/durations';

import type { CapturePosition } from './types';

const MAX_FIX_AGE_MS = 5 * MINUTE_MS;

export type KnownFix = Pick<LocationFix, 'lat' | 'lon' | 'accuracyM' | 'recordedAt'>;

/** Returns the position of the newest of `fixes` that is within 5 minutes of the capture, or null. */
export function selectCapturePosition(
  fixes: readonly (KnownFix | null)[],
  capturedAtMs: number,
): CapturePosition | null {
  const [newest] = fixes
    .filter((fix) => fix !== null)
    .filter(({ lat, lon }) => lat !== 0 || lon !== 0)
    // A receiver's clock can be slightly ahead of the phone's.
    .filter(({ recordedAt }) => Math.abs(capturedAtMs - Date.parse(recordedAt)) <= MAX_FIX_AGE_MS)
    .sort((first, second) => Date.parse(second.recordedAt) - Date.parse(first.recordedAt));
  return newest ? { lat: newest.lat, lon: newest.lon, accuracyM: newest.accuracyM } : null;
}
