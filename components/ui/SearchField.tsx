import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, fontScaleLimits, sizes, spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Set it when the field is inside a gradient header. */
  isOnGradient?: boolean;
}

export function SearchField({ isOnGradient = false, ...props }: SearchFieldProps): ReactElement {
  const hintColor = isOnGradient ? colors.body : colors.secondary;
  return (
    <TextField
      {...props}
      isLabelHidden
      role="searchbox"
      icon="search"
      iconColor={hintColor}
      placeholder={props.label}
      placeholderTextColor={hintColor}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxFontSizeMultiplier={fontScaleLimits.chrome}
      frameStyle={[styles.frame, isOnGradient && styles.onGradient]}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: sizes.touchTarget + 3, paddingRight: spacing.xs },
  onGradient: { backgroundColor: colors.gradientInset, borderColor: colors.headerControlBorder },
});
