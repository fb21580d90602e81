import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui';
import { useAlertObstacles } from '@/hooks/settings/useDeviceState';

import { OBSTACLE_MESSAGES } from './alertObstacleText';

/** Names the worst reason why an alert would not arrive, and leads to the fixes. */
export function AlertObstacleBanner({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactElement | null {
  const router = useRouter();
  const [obstacle] = useAlertObstacles();
  if (!obstacle) return null;
  return (
    <Banner
      tone="attention"
      icon="notifications-off"
      message={OBSTACLE_MESSAGES[obstacle]}
      action={{ label: 'Fix', onPress: () => router.navigate('/settings') }}
      style={style}
    />
  );
}
