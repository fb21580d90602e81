import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { MapCoordinate } from '@/platform/map';
import { formatCoordinate } from '@/services/geo/format';

interface CoordinateLineProps {
  coordinate: MapCoordinate;
  /** Shown at the other end of the line. */
  children?: ReactNode;
}

export function CoordinateLine({ coordinate, children }: CoordinateLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <AppText variant="secondary" selectable>
        {formatCoordinate(coordinate)}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: 2,
  },
});
