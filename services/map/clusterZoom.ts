import type { MapCoordinate, MapRegion } from '@/platform/map';
import { fitRegion, type MapFrame } from '@/services/geo/region';

import { clusterItems, getClusterRadius } from './clustering';

/** About a building. Markers that still overlap here are closer together than GPS can tell. */
const CLOSEST_WIDTH_M = 150;

/** The region in which a cluster's items come apart, or null when zooming in would not separate them. */
export function getClusterZoomRegion(
  items: readonly MapCoordinate[],
  currentRegion: MapRegion,
  frame: MapFrame,
): MapRegion | null {
  const region = fitRegion(items, frame, CLOSEST_WIDTH_M);
  const radius = getClusterRadius(region.lonSpan, frame.width);
  const isCloser = radius < getClusterRadius(currentRegion.lonSpan, frame.width);
  return isCloser && clusterItems(items, radius).length > 1 ? region : null;
}
