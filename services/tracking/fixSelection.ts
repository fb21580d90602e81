import type { LocationReading } from '@/platform/location';

/** A reading this much early, as a fraction of the interval, still counts as on time. */
const JITTER_FRACTION = 0.2;

export interface FixSelection {
  readings: LocationReading[];
  /** Pass it to the next call. */
  lastSlotMs: number | null;
}

/**
 * Keeps one reading per interval, because iOS reports about once a second whatever is requested.
 * A reading that is on time takes its nominal slot, so early readings do not shorten the interval.
 */
export function selectReadings(
  readings: readonly LocationReading[],
  intervalMs: number,
  previousSlotMs: number | null,
): FixSelection {
  const toleranceMs = intervalMs * JITTER_FRACTION;
  const selectedReadings: LocationReading[] = [];
  let lastSlotMs = previousSlotMs;

  for (const reading of [...readings].sort((a, b) => a.timestampMs - b.timestampMs)) {
    const elapsedMs = lastSlotMs === null ? Infinity : reading.timestampMs - lastSlotMs;
    // The absolute value keeps fixes coming after the phone's clock is set back.
    if (Math.abs(elapsedMs) < intervalMs - toleranceMs) continue;

    const latenessMs = elapsedMs - intervalMs;
    const isOnTime = Math.abs(latenessMs) <= toleranceMs;
    lastSlotMs = isOnTime ? reading.timestampMs - latenessMs : reading.timestampMs;
    selectedReadings.push(reading);
  }
  return { readings: selectedReadings, lastSlotMs };
}
