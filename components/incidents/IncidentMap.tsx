import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MapItemLayer } from '@/components/map/MapItemLayer';
import { OwnMarker } from '@/components/map/OwnMarker';
import { mapColors, spacing } from '@/constants/theme';
import { useViews } from '@/contexts/AppContext';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { MapCamera } from '@/platform/map';
import type { Incident, Vehicle } from '@/services/api/schema';
import { fitRegion } from '@/services/geo/region';
import { getIncidentBounds } from '@/services/incidents/location';
import { findUnit } from '@/services/incidents/units';
import { createIncidentItem, createVehicleItem } from '@/services/map/mapItems';
import type { OwnPosition } from '@/services/positions/ownPosition';

const MIN_WIDTH_M = 1400;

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

  const { lat, lon, latSpan, lonSpan } = region;
  useEffect(
    () => cameraRef.current?.moveToRegion({ lat, lon, latSpan, lonSpan }, 0),
    [lat, lon, latSpan, lonSpan],
  );

  const items = [
    createIncidentItem(incident),
    ...vehicles
      .filter(({ unit }) => findUnit(incident, unit))
      .map((vehicle) => createVehicleItem(vehicle, nowMs)),
  ].filter((item) => item !== null);

  return (
    <View style={[styles.map, { height }]}>
      <MapCanvas
        cameraRef={cameraRef}
        initialRegion={region}
        palette={mapColors}
        isInteractive={false}
      >
        <MapItemLayer
          items={items}
          clusters={items.map((item) => ({ anchor: item, items: [item] }))}
          nowMs={nowMs}
        />
        {ownPosition && <OwnMarker {...ownPosition} />}
      </MapCanvas>
    </View>
  );
}

const styles = StyleSheet.create({ map: { pointerEvents: 'none' } });
