import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, type IconName } from '@/components/ui';
import { colors, fontScaleLimits, mapColors, radii, spacing } from '@/constants/theme';

interface MediaBadgeProps {
  icon: IconName;
  label: string;
  iconColor?: string;
}

/** A short fact that stays readable over any picture. */
export function MediaBadge({
  icon,
  label,
  iconColor = colors.title,
}: MediaBadgeProps): ReactElement {
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={13} color={iconColor} />
      <AppText
        variant="captionStrong"
        color={colors.title}
        maxFontSizeMultiplier={fontScaleLimits.chrome}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
    backgroundColor: mapColors.labelBackground,
  },
  label: { flexShrink: 1 },
});
