import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';

interface HistoryHeaderProps {
  hasFailed: boolean;
  onRetry: () => void;
}

/** Stands above the oldest loaded message while the conversation has older ones. */
export function HistoryHeader({ hasFailed, onRetry }: HistoryHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {hasFailed ? (
        <Banner
          icon="time-outline"
          message="Earlier messages did not load."
          action={{ label: 'Retry', onPress: onRetry }}
        />
      ) : (
        <ActivityIndicator aria-label="Loading earlier messages" color={colors.secondary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
