import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui';
import { useServices } from '@/contexts/AppContext';
import { useLicense } from '@/hooks/session/useLicense';
import { useLicenseWarning } from '@/hooks/session/useLicenseWarning';

import { describeLicenseWarning } from './licenseText';

interface LicenseWarningBannerProps {
  style?: StyleProp<ViewStyle>;
}

export function LicenseWarningBanner({ style }: LicenseWarningBannerProps): ReactElement | null {
  const { clock } = useServices();
  const warning = useLicenseWarning(useLicense());
  if (!warning) return null;
  const message = describeLicenseWarning(warning, clock.getTimeMs());
  return <Banner tone="attention" icon="time" message={message} style={style} />;
}
