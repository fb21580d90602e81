import type { MapCoordinate } from '@/platform/map';
import type { SystemSettings } from '@/platform/system';

import { getBearing, getDistanceM } from './distance';

export type MeasurementSystem = SystemSettings['measurementSystem'];

const UNITS = {
  metric: { short: 'm', shortM: 1, long: 'km', longM: 1000, speed: 'km/h' },
  imperial: { short: 'ft', shortM: 0.3048, long: 'mi', longM: 1609.344, speed: 'mph' },
} as const;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
/** Closer than this, GPS error decides the direction. */
const MIN_BEARING_DISTANCE_M = 10;

const integerFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
const decimalFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

/** For example "48 m", "240 m", "3.4 km" or "120 km". */
export function formatDistance(distanceM: number, system: MeasurementSystem): string {
  const units = UNITS[system];
  const shortValue = distanceM / units.shortM;
  const step = shortValue < 100 ? 1 : 10;
  const roundedShortValue = Math.round(shortValue / step) * step;
  if (roundedShortValue < 1000) return `${integerFormat.format(roundedShortValue)} ${units.short}`;

  const longValue = distanceM / units.longM;
  return `${(longValue < 100 ? decimalFormat : integerFormat).format(longValue)} ${units.long}`;
}

export function formatSpeed(speedMps: number, system: MeasurementSystem): string {
  const units = UNITS[system];
  return `${integerFormat.format((speedMps * 3600) / units.longM)} ${units.speed}`;
}

export function formatCompassPoint(bearing: number): string {
  return COMPASS_POINTS[Math.round(bearing / 45) % COMPASS_POINTS.length] ?? 'N';
}

/** For example "210 m NW". */
export function formatDistanceAndBearing(
  from: MapCoordinate,
  to: MapCoordinate,
  system: MeasurementSystem,
): string {
  const distanceM = getDistanceM(from, to);
  const distance = formatDistance(distanceM, system);
  if (distanceM < MIN_BEARING_DISTANCE_M) return distance;
  return `${distance} ${formatCompassPoint(getBearing(from, to))}`;
}

/** Decimal degrees with a point in every locale, so that other systems accept the copied text. */
export function formatCoordinate({ lat, lon }: MapCoordinate): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
