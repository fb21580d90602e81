import type { MapRegion } from '@/platform/map';
import { isInRegion } from '@/services/geo/region';

import { type Cluster, clusterItems, getClusterRadius } from './clustering';
import type { MapItem } from './mapItems';

/** Markers up to half a screen beyond each edge are drawn, so that a short pan finds them ready. */
const OVERSCAN_SCALE = 2;

/** Clusters every item, so that panning regroups nothing. The selected item keeps its own marker. */
export function listVisibleClusters(
  items: readonly MapItem[],
  selectedKey: string | null,
  region: MapRegion,
  mapWidth: number,
): Cluster<MapItem>[] {
  const clusters = clusterItems(
    items.filter(({ key }) => key !== selectedKey),
    getClusterRadius(region.lonSpan, mapWidth),
  ).filter(({ anchor }) => isInRegion(anchor, region, OVERSCAN_SCALE));

  const selectedItem = items.find(({ key }) => key === selectedKey);
  return selectedItem ? [...clusters, { anchor: selectedItem, items: [selectedItem] }] : clusters;
}
