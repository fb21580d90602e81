import type { LocationObject } from 'expo-location';

import type { LocationReading } from '../location';

/** Returns null for a location whose accuracy is negative: iOS marks invalid coordinates so. */
export function convertLocation({ coords, timestamp }: LocationObject): LocationReading | null {
  if (coords.accuracy === null || coords.accuracy < 0) return null;
  // An unknown heading is negative on iOS. On Android it is 0, and so is the speed.
  const isHeadingKnown = coords.heading !== null && coords.heading >= 0 && (coords.speed ?? 0) > 0;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    heading: isHeadingKnown ? coords.heading : null,
    timestampMs: Math.round(timestamp),
  };
}
