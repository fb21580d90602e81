import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, RowGroup, SectionLabel, StatusTag } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { usePlatform } from '@/contexts/AppContext';
import type { Incident, IncidentUnit, Vehicle } from '@/services/api/schema';
import { formatAge, formatTimestamp, joinDetails } from '@/services/format';
import { getDistanceM } from '@/services/geo/distance';
import { formatDistance } from '@/services/geo/format';
import { getIncidentCoordinate } from '@/services/incidents/location';
import { findUnitVehicle } from '@/services/incidents/units';
import { getVehicleFreshness } from '@/services/positions/freshness';

import { UNIT_STATUS_STYLES } from './incidentLabels';

interface UnitListProps {
  incident: Incident;
  ownUnit: IncidentUnit | undefined;
  vehicles: readonly Vehicle[];
  nowMs: number;
}

export function UnitList({ incident, ownUnit, vehicles, nowMs }: UnitListProps): ReactElement {
  const { measurementSystem } = usePlatform().systemSettings;
  const scene = incident.status === 'active' ? getIncidentCoordinate(incident) : null;

  /** How far the unit's vehicle is from the scene, with the age of a stale position. */
  function formatVehicleDistance(unit: IncidentUnit): string | null {
    const vehicle = findUnitVehicle(vehicles, unit.name);
    if (!scene || !vehicle || unit.status === 'cleared') return null;
    const freshness = getVehicleFreshness(vehicle, nowMs);
    if (freshness === 'expired') return null;
    const distance = `${formatDistance(getDistanceM(vehicle, scene), measurementSystem)} away`;
    return freshness === 'stale'
      ? `${distance}, ${formatAge(vehicle.recordedAt, nowMs)}`
      : distance;
  }

  return (
    <>
      <SectionLabel>Units</SectionLabel>
      <RowGroup>
        {incident.units.length === 0 && (
          <View style={styles.row}>
            <AppText variant="secondary">No unit assigned</AppText>
          </View>
        )}
        {incident.units.map((unit) => {
          const { label, tone } = UNIT_STATUS_STYLES[unit.status];
          const details = joinDetails(unit === ownUnit && 'You', formatVehicleDistance(unit));
          return (
            <View key={unit.name} accessible style={styles.row}>
              <View style={styles.name}>
                <AppText variant="bodyStrong">{unit.name}</AppText>
                {!!details && <AppText variant="caption">{details}</AppText>}
              </View>
              <StatusTag
                label={`${label} ${formatTimestamp(unit.changedAt, nowMs)}`}
                tone={tone}
                style={styles.status}
              />
            </View>
          );
        })}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  status: { maxWidth: '65%' },
});
