import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui';
import { useFailedUpdateCount } from '@/hooks/settings/useFailedUpdates';
import { formatCount } from '@/services/format';

export function FailedUpdatesBanner({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactElement | null {
  const router = useRouter();
  const count = useFailedUpdateCount();
  if (count === 0) return null;
  return (
    <Banner
      tone="danger"
      icon="close-circle"
      message={`${formatCount(count, 'update')} did not reach command.`}
      action={{ label: 'Review', onPress: () => router.navigate('/settings') }}
      style={style}
    />
  );
}
