import type { LocationFix } from '@/services/api/schema';
import { getAgeMs } from '@/services/format';
import { MINUTE_MS } from '@/services/time/durations';

export type OwnPosition = Pick<LocationFix, 'lat' | 'lon' | 'accuracyM' | 'heading'>;
export type OwnFix = OwnPosition & Pick<LocationFix, 'recordedAt'>;

/** Twice the longest tracking interval. A distance from an older position would mislead. */
const MAX_AGE_MS = 30 * MINUTE_MS;

/** The live reading if there is one, or else the newest of `earlierFixes` that is still recent. */
export function selectOwnPosition(
  liveReading: OwnFix | null,
  earlierFixes: (OwnFix | null)[],
  nowMs: number,
): OwnFix | null {
  if (liveReading) return liveReading;
  const recentFixes = earlierFixes
    .filter((fix) => fix !== null)
    .filter((fix) => getAgeMs(fix.recordedAt, nowMs) <= MAX_AGE_MS)
    .sort((left, right) => Date.parse(right.recordedAt) - Date.parse(left.recordedAt));
  return recentFixes[0] ?? null;
}
