import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, StatusTag, Touchable } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useUnitStatus } from '@/hooks/incidents/useUnitStatus';
import type { IncidentUnit } from '@/services/api/schema';
import { formatAge, joinDetails } from '@/services/format';
import type { FeedIncident } from '@/services/incidents/dispatchFeed';
import { getClosedAtMs } from '@/services/incidents/grouping';
import { findUnit, getNextStatus } from '@/services/incidents/units';

import { UNIT_STATUS_STYLES } from './incidentLabels';
import { IncidentTags } from './IncidentTags';
import { NextStatusButton } from './NextStatusButton';
import { StatusDeliveryBanner } from './StatusDeliveryBanner';

const MAX_UNIT_TAG_COUNT = 2;

interface IncidentCardProps {
  incident: FeedIncident;
  ownUnitName: string;
  offset: string | null;
  nowMs: number;
}

export function IncidentCard({
  incident,
  ownUnitName,
  offset,
  nowMs,
}: IncidentCardProps): ReactElement {
  const router = useRouter();
  const actions = useUnitStatus(incident.id);
  const isActive = incident.status === 'active';
  const ownUnit = findUnit(incident, ownUnitName);
  const nextStatus = isActive && ownUnit ? getNextStatus(ownUnit.status) : null;

  return (
    <Card tone={nextStatus ? 'info' : undefined} style={styles.card}>
      <Touchable onPress={() => router.push(`/incident/${incident.id}`)} style={styles.summary}>
        <View style={styles.topRow}>
          <IncidentTags incident={incident} />
          <AppText variant="caption">
            {formatAge(isActive ? incident.reportedAt : getClosedAtMs(incident), nowMs)}
          </AppText>
        </View>
        <View>
          <AppText variant="cardTitle" color={isActive ? undefined : colors.body} numberOfLines={2}>
            {incident.title}
          </AppText>
          <View style={styles.address}>
            <View style={styles.addressIcon}>
              <Icon name="location" size={14} color={colors.secondary} />
            </View>
            <AppText variant="secondary" numberOfLines={2} style={styles.addressText}>
              {joinDetails(incident.address || 'No address given', isActive && offset)}
            </AppText>
          </View>
        </View>
        {isActive && <UnitTags units={incident.units} ownUnit={ownUnit} />}
      </Touchable>
      {nextStatus && <NextStatusButton status={nextStatus} onPress={actions.setStatus} />}
      <StatusDeliveryBanner unsentStatus={incident.unsentStatus} actions={actions} />
    </Card>
  );
}

function UnitTags({
  units,
  ownUnit,
}: {
  units: IncidentUnit[];
  ownUnit: IncidentUnit | undefined;
}): ReactElement {
  const orderedUnits = ownUnit ? [ownUnit, ...units.filter((unit) => unit !== ownUnit)] : units;
  const hiddenCount = units.length - MAX_UNIT_TAG_COUNT;
  return (
    <View style={styles.units}>
      {units.length === 0 && <StatusTag label="No unit assigned" />}
      {orderedUnits.slice(0, MAX_UNIT_TAG_COUNT).map(({ name, status }) => (
        <StatusTag
          key={name}
          label={joinDetails(name, UNIT_STATUS_STYLES[status].label)}
          tone={UNIT_STATUS_STYLES[status].tone}
        />
      ))}
      {hiddenCount > 0 && <StatusTag label={`+${hiddenCount}`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  // The negative margin extends the touch target over the card's padding.
  summary: { gap: spacing.sm, margin: -spacing.md, padding: spacing.md },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  address: { flexDirection: 'row', gap: 6 },
  addressIcon: { paddingTop: 2 },
  addressText: { flex: 1, fontSize: 14 },
  units: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
