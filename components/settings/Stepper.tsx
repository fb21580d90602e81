import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

interface StepperProps {
  label: string;
  value: number;
  unit: string;
  step: number;
  range: { min: number; max: number };
  onChange: (value: number) => void;
}

export function Stepper({ label, value, unit, step, range, onChange }: StepperProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <AppText color={colors.title} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          label={`${label}: decrease`}
          shape="square"
          disabled={value <= range.min}
          onPress={() => onChange(Math.max(range.min, value - step))}
        />
        <AppText
          aria-live="polite"
          variant="bodyStrong"
          align="center"
          style={isCompact ? styles.compactValue : styles.value}
        >
          {value} {unit}
        </AppText>
        <IconButton
          icon="add"
          label={`${label}: increase`}
          shape="square"
          disabled={value >= range.max}
          onPress={() => onChange(Math.min(range.max, value + step))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexGrow: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { minWidth: 80 },
  compactRow: { paddingLeft: spacing.md, paddingRight: spacing.sm },
  compactValue: { minWidth: 66, fontSize: 14 },
});
