import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Card } from './Card';

interface SkeletonProps {
  width: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({ width, height, radius = radii.round }: SkeletonProps): ReactElement {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.raised }} />;
}

interface SkeletonListProps {
  /** Announced by screen readers, such as "Loading messages". */
  label: string;
  rowCount?: number;
}

export function SkeletonList({ label, rowCount = 4 }: SkeletonListProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={[styles.row, { opacity: 1 - index / (rowCount + 1) }]}>
          <Skeleton width={48} height={48} />
          <View style={styles.lines}>
            <Skeleton width="45%" height={14} />
            <Skeleton width="80%" height={10} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.md },
});
