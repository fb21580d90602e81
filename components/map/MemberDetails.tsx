import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/ui';
import { colors, spacing, tones } from '@/constants/theme';
import { usePlatform } from '@/contexts/AppContext';
import type { LocationFix } from '@/services/api/schema';
import { formatAge } from '@/services/format';
import { formatDistance } from '@/services/geo/format';
import { isApproximate, isBatteryLow } from '@/services/positions/freshness';

import { CoordinateLine } from './CoordinateLine';
import { StatTiles } from './StatTiles';

interface MemberDetailsProps {
  fix: LocationFix;
  offset: string | null;
  nowMs: number;
  tileColor?: string;
}

export function MemberDetails({ fix, offset, nowMs, tileColor }: MemberDetailsProps): ReactElement {
  const { measurementSystem } = usePlatform().systemSettings;
  const hasLowAccuracy = isApproximate(fix.accuracyM);
  return (
    <>
      <StatTiles
        tileColor={tileColor}
        stats={[
          { label: 'Updated', value: formatAge(fix.recordedAt, nowMs) },
          { label: 'Distance', value: offset },
          {
            label: hasLowAccuracy ? 'Approx.' : 'Accuracy',
            value: `± ${formatDistance(fix.accuracyM, measurementSystem)}`,
            needsAttention: hasLowAccuracy,
          },
        ]}
      />
      <CoordinateLine coordinate={fix}>
        {fix.batteryPct !== null && <BatteryLevel levelPct={fix.batteryPct} />}
      </CoordinateLine>
    </>
  );
}

function BatteryLevel({ levelPct }: { levelPct: number }): ReactElement {
  const isLow = isBatteryLow(levelPct);
  const color = isLow ? tones.danger.text : colors.secondary;
  return (
    <View style={styles.battery}>
      <Icon name={isLow ? 'battery-dead' : 'battery-half'} size={16} color={color} />
      <AppText variant={isLow ? 'label' : 'secondary'} color={color}>
        {levelPct}% battery
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  battery: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
