import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fontScaleLimits, spacing, type GradientName } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';

import { AppText } from './AppText';
import { GradientHeader } from './GradientHeader';
import { IconButton } from './IconButton';

interface BackHeaderProps {
  gradient: GradientName;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function BackHeader({ gradient, title, subtitle, trailing }: BackHeaderProps): ReactElement {
  const goBack = useGoBack();
  return (
    <GradientHeader gradient={gradient}>
      <View style={styles.row}>
        <IconButton icon="arrow-back" label="Back" variant="header" onPress={goBack} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={fontScaleLimits.chrome}
          >
            {title}
          </AppText>
          {!!subtitle && (
            <AppText
              variant="secondary"
              color={colors.title}
              numberOfLines={1}
              maxFontSizeMultiplier={fontScaleLimits.chrome}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
