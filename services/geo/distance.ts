import type { MapCoordinate } from '@/platform/map';

import { RADIANS_PER_DEGREE } from './mercator';

export const EARTH_RADIUS_M = 6_371_008.8;

/** The great-circle distance, by the haversine formula. */
export function getDistanceM(from: MapCoordinate, to: MapCoordinate): number {
  const halfLatDelta = ((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2;
  const halfLonDelta = ((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2;
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.sin(halfLatDelta) ** 2 + cosineProduct * Math.sin(halfLonDelta) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The initial bearing in degrees clockwise from true north, from 0 up to 360. */
export function getBearing(from: MapCoordinate, to: MapCoordinate): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}
