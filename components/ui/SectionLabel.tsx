import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText, type AppTextProps } from './AppText';

export function SectionLabel({ style, ...textProps }: AppTextProps): ReactElement {
  return <AppText role="heading" variant="section" {...textProps} style={[styles.label, style]} />;
}

const styles = StyleSheet.create({
  label: { paddingTop: spacing.xl, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
});
