import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui';
import { spacing, tones } from '@/constants/theme';
import { formatCount } from '@/services/format';

const WARNING_CHARACTER_COUNT = 200;

interface CharacterCounterProps {
  count: number;
  limit: number;
}

/** Appears only near `limit`. Text over it is kept, so that a long paste loses nothing. */
export function CharacterCounter({ count, limit }: CharacterCounterProps): ReactElement | null {
  const remainingCount = limit - count;
  if (remainingCount > WARNING_CHARACTER_COUNT) return null;
  const isOverLimit = remainingCount < 0;
  return (
    <AppText
      role={isOverLimit ? 'alert' : undefined}
      variant="caption"
      color={isOverLimit ? tones.danger.text : undefined}
      align="right"
      style={styles.counter}
    >
      {isOverLimit
        ? `${formatCount(-remainingCount, 'character')} over the limit of ${limit.toLocaleString()}`
        : `${formatCount(remainingCount, 'character')} left`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  counter: { paddingHorizontal: spacing.lg, paddingBottom: 2 },
});
