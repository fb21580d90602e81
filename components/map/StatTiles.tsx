import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { colors, radii, spacing, tones } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

interface StatTilesProps {
  /** A null value is shown as unknown. */
  stats: { label: string; value: string | null; needsAttention?: boolean }[];
  tileColor?: string;
}

export function StatTiles({ stats, tileColor = colors.background }: StatTilesProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.tiles, isCompact && styles.compactTiles]}>
      {stats.map(({ label, value, needsAttention }) => (
        <View
          key={label}
          accessible
          style={[styles.tile, isCompact && styles.compactTile, { backgroundColor: tileColor }]}
        >
          <AppText variant="caption" color={needsAttention ? tones.attention.text : undefined}>
            {label}
          </AppText>
          <AppText
            variant="label"
            color={value ? colors.title : colors.secondary}
            style={!isCompact && styles.value}
          >
            {value ?? 'Unknown'}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  compactTiles: { gap: spacing.xs },
  compactTile: { paddingHorizontal: 6, paddingVertical: 6 },
  value: { fontSize: 14 },
});
