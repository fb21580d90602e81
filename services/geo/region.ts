import type { MapCoordinate, MapRegion } from '@/platform/map';

import { EARTH_RADIUS_M } from './distance';
import { fromMercatorY, RADIANS_PER_DEGREE, toMercatorY, wrapLongitude } from './mercator';

/** The size of a map in points, and the part of it in which coordinates should end up. */
export interface MapFrame {
  width: number;
  height: number;
  /** Points to keep free on every side. */
  padding: number;
  /** Points at the top and the bottom that a banner or a card covers. */
  coveredTop?: number;
  coveredBottom?: number;
}

const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
const MIN_USABLE_POINTS = 40;

export const WORLD_REGION: MapRegion = { lat: 20, lon: 0, latSpan: 120, lonSpan: 180 };

/** The shortest arc that holds every longitude: the circle without its largest gap. */
function getLongitudeRange(longitudes: number[]): { center: number; span: number } {
  const sorted = longitudes.map(wrapLongitude).sort((left, right) => left - right);
  let previous = (sorted.at(-1) ?? 0) - 360;
  let largestGap = 0;
  let west = 0;
  for (const lon of sorted) {
    if (lon - previous > largestGap) {
      largestGap = lon - previous;
      west = lon;
    }
    previous = lon;
  }
  const span = 360 - largestGap;
  return { center: wrapLongitude(west + span / 2), span };
}

/** The closest region that shows every coordinate and is at least `minWidthM` wide. */
export function fitRegion(
  coordinates: readonly MapCoordinate[],
  frame: MapFrame,
  minWidthM: number,
): MapRegion {
  if (coordinates.length === 0) return WORLD_REGION;

  const { width, height, padding, coveredTop = 0, coveredBottom = 0 } = frame;
  const longitudeRange = getLongitudeRange(coordinates.map(({ lon }) => lon));
  const north = toMercatorY(coordinates.reduce((max, { lat }) => Math.max(max, lat), -90));
  const south = toMercatorY(coordinates.reduce((min, { lat }) => Math.min(min, lat), 90));
  const centerY = (north + south) / 2;
  const latitudeScale = Math.cos(fromMercatorY(centerY) * RADIANS_PER_DEGREE);

  const degreesPerPoint = Math.max(
    longitudeRange.span / Math.max(MIN_USABLE_POINTS, width - 2 * padding),
    (north - south) /
      Math.max(MIN_USABLE_POINTS, height - 2 * padding - coveredTop - coveredBottom),
    minWidthM / (METERS_PER_DEGREE * latitudeScale * width),
  );
  const lat = fromMercatorY(centerY + ((coveredTop - coveredBottom) / 2) * degreesPerPoint);
  return {
    lat,
    lon: longitudeRange.center,
    latSpan: Math.min(180, height * degreesPerPoint * Math.cos(lat * RADIANS_PER_DEGREE)),
    lonSpan: Math.min(360, width * degreesPerPoint),
  };
}

/** A `scale` above 1 also accepts coordinates around the region. */
export function isInRegion(coordinate: MapCoordinate, region: MapRegion, scale = 1): boolean {
  return (
    Math.abs(coordinate.lat - region.lat) <= (region.latSpan * scale) / 2 &&
    Math.abs(wrapLongitude(coordinate.lon - region.lon)) <= (region.lonSpan * scale) / 2
  );
}

/** Two opposite corners of the square around a circle, for `fitRegion`. */
export function getCircleBounds(center: MapCoordinate, radiusM: number): MapCoordinate[] {
  const latDelta = radiusM / METERS_PER_DEGREE;
  const lonDelta = Math.min(89, latDelta / Math.cos(center.lat * RADIANS_PER_DEGREE));
  return [
    { lat: center.lat - latDelta, lon: center.lon - lonDelta },
    { lat: center.lat + latDelta, lon: center.lon + lonDelta },
  ];
}

/** True when `coordinate` is behind the frame's `coveredBottom`, or within its padding of it. */
export function isCoveredAtBottom(
  coordinate: MapCoordinate,
  region: MapRegion,
  frame: MapFrame,
): boolean {
  const { height, padding, coveredBottom = 0 } = frame;
  const pointsFromTop = (0.5 + (region.lat - coordinate.lat) / region.latSpan) * height;
  return pointsFromTop > height - coveredBottom - padding;
}

export function getRegionWidthM(region: MapRegion): number {
  return region.lonSpan * METERS_PER_DEGREE * Math.cos(region.lat * RADIANS_PER_DEGREE);
}
