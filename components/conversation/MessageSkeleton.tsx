import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';

export function MessageSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading messages" style={styles.bubbles}>
      <Skeleton width="60%" height={72} radius={radii.bubble} />
      <View style={styles.own}>
        <Skeleton width="50%" height={52} radius={radii.bubble} />
      </View>
      <Skeleton width="72%" height={72} radius={radii.bubble} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubbles: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.lg,
    opacity: 0.5,
    overflow: 'hidden',
  },
  own: { alignItems: 'flex-end' },
});
