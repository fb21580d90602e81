import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { fontScaleLimits, radii, tones, type Tone } from '@/constants/theme';

import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

interface CountBadgeProps {
  count: number;
  tone: Tone;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, tone, style }: CountBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].fill }, style]}>
      <AppText
        variant="captionStrong"
        color={tones[tone].onFill}
        maxFontSizeMultiplier={fontScaleLimits.chrome}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.round,
  },
});
