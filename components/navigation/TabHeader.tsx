import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, GradientHeader, IconButton } from '@/components/ui';
import { colors, fonts, fontScaleLimits, spacing, type GradientName } from '@/constants/theme';
import { useAccount } from '@/hooks/session/useSession';
import { useIsCompact } from '@/hooks/useIsCompact';

import { TrackingPill } from './TrackingPill';

interface TabHeaderProps {
  gradient: GradientName;
  title: string;
  /** Shown under the title row, such as a search field. */
  children?: ReactNode;
}

export function TabHeader({ gradient, title, children }: TabHeaderProps): ReactElement {
  const router = useRouter();
  const account = useAccount();
  const isCompact = useIsCompact();
  const openSettings = (): void => router.navigate('/settings');
  return (
    <GradientHeader gradient={gradient}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText
            variant="section"
            color={colors.title}
            numberOfLines={1}
            maxFontSizeMultiplier={fontScaleLimits.chrome}
            style={[styles.agency, isCompact && styles.compactAgency]}
          >
            {account?.agency.name}
          </AppText>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={fontScaleLimits.chrome}
          >
            {title}
          </AppText>
        </View>
        <TrackingPill onPress={openSettings} />
        <IconButton
          icon="settings-sharp"
          label="Settings"
          variant="header"
          onPress={openSettings}
        />
      </View>
      {children}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, paddingLeft: spacing.xs },
  agency: { fontFamily: fonts.semiBold, fontSize: 11, letterSpacing: 1.2 },
  compactAgency: { letterSpacing: 0.4 },
});
