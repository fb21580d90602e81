import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, fonts, radii, spacing, tones, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** Removes the border and corners, for a strip inside a `RowGroup`. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Opaque, so that it stays readable over a map or a photo. */
export function Banner({
  message,
  icon,
  tone = 'neutral',
  action,
  isFlush = false,
  style,
}: BannerProps): ReactElement {
  const { tint, border, text } = tones[tone];
  return (
    <View role="alert" style={[!isFlush && styles.framed, { borderColor: border }, style]}>
      <View style={[styles.content, { backgroundColor: tint }]}>
        <Icon name={icon} size={18} color={text} />
        <AppText variant="secondary" color={text} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={colors.title} align="center" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  framed: {
    backgroundColor: colors.background,
    borderRadius: radii.input,
    borderWidth: 1,
    overflow: 'hidden',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.md + 2,
  },
  message: { flex: 1, fontFamily: fonts.medium, paddingVertical: spacing.sm + 2 },
  action: { maxWidth: '36%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
