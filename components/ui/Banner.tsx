import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, fonts, radii, spacing, tones, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Chip } from './Chip';
import { Icon, type IconName } from './Icon';

const MIN_MESSAGE_WIDTH = 168;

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
        <View style={styles.body}>
          <AppText variant="secondary" color={text} style={styles.message}>
            {message}
          </AppText>
          {action && <Chip label={action.label} onPress={action.onPress} />}
        </View>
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
    paddingLeft: spacing.md + 2,
    paddingRight: spacing.sm + 2,
  },
  // The action moves under the message when both do not fit on one line.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_MESSAGE_WIDTH,
    fontFamily: fonts.medium,
    paddingVertical: spacing.sm + 2,
  },
});
