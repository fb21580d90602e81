import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';

interface OfflineBannerProps {
  message: string;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ message, style }: OfflineBannerProps): ReactElement | null {
  return useIsOffline() ? <Banner icon="cloud-offline" message={message} style={style} /> : null;
}
