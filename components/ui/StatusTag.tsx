import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, tones, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusTagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function StatusTag({ label, tone = 'neutral', icon, style }: StatusTagProps): ReactElement {
  const { tint, border, text } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: tint, borderColor: border }, style]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <AppText variant="captionStrong" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.tag,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
