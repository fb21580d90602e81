import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, IconTile, RowGroup } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useShowOnMap } from '@/hooks/map/useShowOnMap';
import { useFormatOffset, useOwnPosition } from '@/hooks/positions/useOwnPosition';
import type { Incident, Vehicle } from '@/services/api/schema';
import { joinDetails } from '@/services/format';
import { formatCoordinate } from '@/services/geo/format';
import { getIncidentCoordinate } from '@/services/incidents/location';

import { IncidentMap } from './IncidentMap';

interface IncidentLocationCardProps {
  incident: Incident;
  vehicles: readonly Vehicle[];
  nowMs: number;
}

export function IncidentLocationCard({
  incident,
  vehicles,
  nowMs,
}: IncidentLocationCardProps): ReactElement {
  const showOnMap = useShowOnMap();
  const ownPosition = useOwnPosition(nowMs);
  const formatOffset = useFormatOffset(ownPosition);
  const coordinate = getIncidentCoordinate(incident);

  return (
    <RowGroup>
      {coordinate && (
        <IncidentMap
          incident={incident}
          vehicles={vehicles}
          ownPosition={ownPosition}
          nowMs={nowMs}
        />
      )}
      <View style={styles.row}>
        {!coordinate && <IconTile icon="location" tone="neutral" size={44} />}
        <View style={styles.text}>
          <AppText variant="bodyStrong" selectable>
            {incident.address || 'No address given'}
          </AppText>
          <AppText variant="caption" selectable>
            {coordinate
              ? joinDetails(formatCoordinate(coordinate), formatOffset(coordinate))
              : 'Dispatch sent no map position.'}
          </AppText>
        </View>
        {coordinate && (
          <IconButton
            icon="locate"
            label="Show on map"
            variant="tinted"
            shape="square"
            onPress={() => showOnMap('incident', incident.id)}
          />
        )}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  text: { flex: 1, gap: 1 },
});
