import type { ReactElement } from 'react';

import { tones } from '@/constants/theme';
import type { MapRegion } from '@/platform/map';
import type { Cluster } from '@/services/map/clustering';
import { placeLabels } from '@/services/map/labelPlacement';
import type { MapItem } from '@/services/map/mapItems';
import { describeCluster } from '@/services/map/markerAppearance';
import { isApproximate } from '@/services/positions/freshness';

import { ItemMarker } from './ItemMarker';
import { AreaCircle, IncidentAreaShapes } from './MapAreas';

interface MapItemLayerProps {
  /** Their areas are drawn even when the item is clustered or out of view. */
  items: readonly MapItem[];
  clusters: readonly Cluster<MapItem>[];
  region: MapRegion;
  mapWidth: number;
  selectedKey: string | null;
  nowMs: number;
  onMarkerPress: (itemKey: string) => void;
}

function renderArea(item: MapItem, isSelected: boolean): ReactElement | null {
  if (item.kind === 'incident' && item.incident.area) {
    return (
      <IncidentAreaShapes
        key={item.key}
        area={item.incident.area}
        priority={item.incident.priority}
      />
    );
  }
  if (item.kind === 'member' && (isSelected || isApproximate(item.fix.accuracyM))) {
    const { text: color } = item.member.isStale ? tones.attention : tones.good;
    return (
      <AreaCircle
        key={item.key}
        lat={item.lat}
        lon={item.lon}
        radiusM={item.fix.accuracyM}
        color={color}
      />
    );
  }
  return null;
}

export function MapItemLayer({
  items,
  clusters,
  region,
  mapWidth,
  selectedKey,
  nowMs,
  onMarkerPress,
}: MapItemLayerProps): ReactElement {
  const markers = clusters.map(({ anchor, items: clusteredItems }) => ({
    itemKey: anchor.key,
    lat: anchor.lat,
    lon: anchor.lon,
    isSelected: anchor.key === selectedKey,
    ...describeCluster(anchor, clusteredItems, nowMs),
  }));
  const labelPlacements = placeLabels(markers, region, mapWidth);
  return (
    <>
      {items.map((item) => renderArea(item, item.key === selectedKey))}
      {markers.map((marker, index) => (
        <ItemMarker
          key={marker.itemKey}
          {...marker}
          labelPlacement={labelPlacements[index]}
          onPress={onMarkerPress}
        />
      ))}
    </>
  );
}
