import type { MapCoordinate, MapRegion } from '@/platform/map';
import {
  fromMercatorY,
  RADIANS_PER_DEGREE,
  toMercatorY,
  wrapLongitude,
} from '@/services/geo/mercator';
import { createContext, useContext } from 'react';

const METERS_PER_DEGREE = 111_195;

export interface Frame {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

export interface Viewport extends Frame {
  center: MapCoordinate;
  degreesPerPoint: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

export const ViewportContext = createContext<Viewport | null>(null);

export function useViewport(): Viewport {
  const viewport = useContext(ViewportContext);
  if (!viewport) throw new Error('A map overlay must be a child of MapCanvas');
  return viewport;
}

function getInnerHeight(frame: Frame): number {
  return frame.height - frame.top - frame.bottom;
}

export function createViewport(region: MapRegion, frame: Frame): Viewport {
  const mercatorSpan = region.latSpan / Math.cos(region.lat * RADIANS_PER_DEGREE);
  const degreesPerPoint = Math.max(
    region.lonSpan / frame.width,
    mercatorSpan / getInnerHeight(frame),
  );
  return { ...frame, center: { lat: region.lat, lon: region.lon }, degreesPerPoint };
}

/** The region in view after the map is dragged by `offset` and its spans are multiplied by `scale`. */
export function getRegion(
  viewport: Viewport,
  offset: ScreenPoint = { x: 0, y: 0 },
  scale = 1,
): MapRegion {
  const { center, degreesPerPoint, width } = viewport;
  const lat = fromMercatorY(toMercatorY(center.lat) + offset.y * degreesPerPoint);
  const scaledDegreesPerPoint = Math.min(degreesPerPoint * scale, 360 / width);
  return {
    lat,
    lon: wrapLongitude(center.lon - offset.x * degreesPerPoint),
    latSpan: scaledDegreesPerPoint * getInnerHeight(viewport) * Math.cos(lat * RADIANS_PER_DEGREE),
    lonSpan: scaledDegreesPerPoint * width,
  };
}

export function projectCoordinate(viewport: Viewport, { lat, lon }: MapCoordinate): ScreenPoint {
  const { center, degreesPerPoint, width, top } = viewport;
  return {
    x: width / 2 + wrapLongitude(lon - center.lon) / degreesPerPoint,
    y:
      top +
      getInnerHeight(viewport) / 2 -
      (toMercatorY(lat) - toMercatorY(center.lat)) / degreesPerPoint,
  };
}

export function projectDistance(viewport: Viewport, meters: number, lat: number): number {
  return (
    meters / (METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE) * viewport.degreesPerPoint)
  );
}
