import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LocateButton } from '@/components/map/LocateButton';
import { TrackingTag } from '@/components/map/TrackingTag';
import { AppText, Avatar, StatusTag, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import { formatAge, joinDetails } from '@/services/format';
import { isApproximate, isBatteryLow } from '@/services/positions/freshness';
import type { Member } from '@/services/positions/members';

interface RosterRowProps {
  member: Member;
  offset: string | null;
  nowMs: number;
  onPress: () => void;
}

export function RosterRow({ member, offset, nowMs, onPress }: RosterRowProps): ReactElement {
  const { user, status, position, lastFix } = member;
  const isCompact = useIsCompact();
  const distance =
    position && offset && isApproximate(position.accuracyM) ? `about ${offset}` : offset;

  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.summary}>
        {!isCompact && <Avatar name={user.displayName} />}
        <View style={styles.text}>
          <AppText variant="bodyStrong">
            {user.displayName}
            {!!user.unit && <AppText variant="caption"> · {user.unit}</AppText>}
          </AppText>
          <View style={styles.details}>
            <TrackingTag status={status} />
            <AppText variant="caption">
              {lastFix
                ? joinDetails(formatAge(lastFix.recordedAt, nowMs), distance)
                : 'No position'}
            </AppText>
            {position && isBatteryLow(position.batteryPct) && (
              <StatusTag
                tone="danger"
                icon="battery-dead"
                label={`${position.batteryPct}% battery`}
              />
            )}
          </View>
        </View>
      </Touchable>
      <LocateButton userId={user.id} name={user.displayName} canLocate={position !== null} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md + 2,
  },
  text: { flex: 1, gap: 3 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: spacing.xs,
  },
});
