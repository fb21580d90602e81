import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable, type IconName } from '@/components/ui';
import { colors, fontScaleLimits, radii, spacing } from '@/constants/theme';
import { useDeviceStatus, useTracking } from '@/hooks/settings/useDeviceState';
import { formatInterval } from '@/services/format';
import type { TrackingState } from '@/services/tracking/TrackingService';

interface PillContent {
  icon: IconName;
  color: string;
  label: string;
  description: string;
}

function getPillContent({ status, config }: TrackingState, isLimited: boolean): PillContent {
  const warning = { icon: 'warning', color: colors.attentionOnGradient } as const;
  if (status === 'off')
    return { icon: 'pause', color: colors.title, label: 'Off', description: 'Off' };
  if (status !== 'running') return { ...warning, label: 'No GPS', description: 'No GPS' };
  const label = formatInterval(config.intervalSec);
  if (isLimited) return { ...warning, label, description: `every ${label}, limited` };
  return { icon: 'navigate', color: colors.goodOnGradient, label, description: `every ${label}` };
}

export function TrackingPill({ onPress }: { onPress: () => void }): ReactElement {
  const tracking = useTracking();
  const permission = useDeviceStatus().locationPermission;
  const isLimited = permission?.access !== 'always' || !permission.isPrecise;
  const isLocked = tracking.config.lockedByConsole;
  const { icon, color, label, description } = getPillContent(tracking, isLimited);
  return (
    <Touchable
      aria-label={`Location sharing: ${description}${isLocked ? ', locked' : ''}`}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Icon name={icon} size={14} color={color} />
        <AppText
          variant="captionStrong"
          color={colors.title}
          maxFontSizeMultiplier={fontScaleLimits.chrome}
        >
          {label}
        </AppText>
        {isLocked && <Icon name="lock-closed" size={12} color={colors.attentionOnGradient} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.headerControlBorder,
    backgroundColor: colors.gradientInset,
  },
});
