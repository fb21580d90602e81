import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui';
import { useLicense } from '@/hooks/session/useLicense';
import { useNow } from '@/hooks/useNow';
import { getLicenseWarning } from '@/services/license/licenseRules';
import { MINUTE_MS } from '@/services/time/durations';

import { describeLicenseWarning } from './licenseText';

interface LicenseWarningBannerProps {
  style?: StyleProp<ViewStyle>;
}

export function LicenseWarningBanner({ style }: LicenseWarningBannerProps): ReactElement | null {
  const nowMs = useNow(MINUTE_MS);
  const warning = getLicenseWarning(useLicense(), nowMs);
  if (!warning) return null;
  const message = describeLicenseWarning(warning, nowMs);
  return <Banner tone="attention" icon="time" message={message} style={style} />;
}
