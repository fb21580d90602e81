import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing, type GradientName } from '@/constants/theme';

import { Gradient } from './Gradient';

interface GradientHeaderProps {
  gradient: GradientName;
  children: ReactNode;
}

/** The surface that `TabHeader` and `BackHeader` share. It extends under the status bar. */
export function GradientHeader({ gradient, children }: GradientHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Gradient name={gradient} style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <View style={[styles.decoration, styles.topCircle]} />
      <View style={[styles.decoration, styles.bottomCircle]} />
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
  decoration: {
    position: 'absolute',
    borderRadius: radii.round,
    backgroundColor: colors.headerDecoration,
  },
  topCircle: { width: 132, height: 132, top: -32, right: -26 },
  bottomCircle: { width: 104, height: 104, bottom: -50, left: -38 },
});
