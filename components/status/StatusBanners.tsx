import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { LicenseWarningBanner } from '@/components/license/LicenseWarningBanner';
import { spacing } from '@/constants/theme';

import { OfflineBanner } from './OfflineBanner';

interface StatusBannersProps {
  offlineMessage: string;
  /** Applied to each banner. The default is a margin below. */
  bannerStyle?: StyleProp<ViewStyle>;
}

/** The banners at the top of every tab. Takes no space when there is nothing to report. */
export function StatusBanners({
  offlineMessage,
  bannerStyle = styles.banner,
}: StatusBannersProps): ReactElement {
  return (
    <>
      <OfflineBanner message={offlineMessage} style={bannerStyle} />
      <LicenseWarningBanner style={bannerStyle} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
