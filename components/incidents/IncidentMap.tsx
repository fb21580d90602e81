import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ItemMarker } from '@/components/map/ItemMarker';
import { IncidentAreaShapes } from '@/components/map/MapAreas';
import { OwnMarker } from '@/components/map/OwnMarker';
import { mapColors, spacing } from '@/constants/theme';
import { useViews } from '@/contexts/AppContext';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { MapCamera, MapCoordinate } from '@/platform/map';
import type { Incident, Vehicle } from '@/services/api/schema';
import { fitRegion, isInRegion } from '@/services/geo/region';
import { getIncidentBounds } from '@/services/incidents/location';
import { findUnit } from '@/services/incidents/units';
import { createIncidentItem, createVehicleItem } from '@/services/map/mapItems';
import { describeItem } from '@/services/map/markerAppearance';
import type { OwnPosition } from '@/services/positions/ownPosition';

const MIN_WIDTH_M = 1900;
/** The part of the region in which a marker is not cut by the edge. */
const INNER_SCALE = 0.72;

interface IncidentMapProps {
  incident: Incident;
  vehicles: readonly Vehicle[];
  ownPosition: OwnPosition | null;
  nowMs: number;
}

/** A still map of the blocks around the incident, on which its vehicles appear as they arrive. */
export function IncidentMap({
  incident,
  vehicles,
  ownPosition,
  nowMs,
}: IncidentMapProps): ReactElement {
  const { MapCanvas } = useViews();
  const cameraRef = useRef<MapCamera>(null);
  const width = useWindowDimensions().width - 2 * spacing.lg;
  const height = useIsCompact() ? 112 : 132;
  const region = fitRegion(
    getIncidentBounds(incident),
    { width, height, padding: spacing.md },
    MIN_WIDTH_M,
  );
  const isInView = (coordinate: MapCoordinate): boolean =>
    isInRegion(coordinate, region, INNER_SCALE);

  const { lat, lon, latSpan, lonSpan } = region;
  useEffect(
    () => cameraRef.current?.moveToRegion({ lat, lon, latSpan, lonSpan }, 0),
    [lat, lon, latSpan, lonSpan],
  );

  const vehicleItems = vehicles
    .filter((vehicle) => findUnit(incident, vehicle.unit) && isInView(vehicle))
    .map((vehicle) => createVehicleItem(vehicle, nowMs));
  const items = [createIncidentItem(incident), ...vehicleItems].filter((item) => item !== null);

  return (
    <View style={[styles.map, { height }]}>
      <MapCanvas
        cameraRef={cameraRef}
        initialRegion={region}
        palette={mapColors}
        isInteractive={false}
      >
        {incident.area && <IncidentAreaShapes area={incident.area} priority={incident.priority} />}
        {items.map((item) => (
          <ItemMarker
            key={item.key}
            itemKey={item.key}
            lat={item.lat}
            lon={item.lon}
            {...describeItem(item, nowMs)}
            {...(item.kind === 'incident' && { label: undefined })}
          />
        ))}
        {ownPosition && isInView(ownPosition) && <OwnMarker {...ownPosition} />}
      </MapCanvas>
    </View>
  );
}

const styles = StyleSheet.create({ map: { pointerEvents: 'none' } });
