/** Web Mercator, scaled so that one unit on either axis is one degree of longitude. */

export const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_LATITUDE = 85.05;

/** Maps any longitude, or difference of longitudes, to the range from -180 up to 180. */
export function wrapLongitude(lon: number): number {
  if (lon >= -180 && lon < 180) return lon;
  return ((((lon + 180) % 360) + 360) % 360) - 180;
}

export function toMercatorY(lat: number): number {
  const limitedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  return Math.asinh(Math.tan(limitedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function fromMercatorY(y: number): number {
  return Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}
