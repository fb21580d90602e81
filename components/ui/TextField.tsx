import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { colors, fonts, fontScaleLimits, radii, sizes, spacing, tones } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  iconColor?: string;
  error?: string;
  /** Shown inside the field, after the text. */
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  frameStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  iconColor = colors.secondary,
  error,
  trailing,
  containerStyle,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="secondary" style={styles.label}>
          {label}
        </AppText>
      )}
      <View
        style={[styles.frame, frameStyle, isFocused && styles.focused, !!error && styles.invalid]}
      >
        {icon && <Icon name={icon} color={isFocused ? colors.focus : iconColor} />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={fontScaleLimits.content}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.focus}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {trailing}
      </View>
      {!!error && <FieldError message={error} />}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View role="alert" style={styles.error}>
      <Icon name="alert-circle" size={17} color={tones.danger.text} />
      <AppText variant="secondary" color={tones.danger.text} style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  label: { fontFamily: fonts.medium },
  frame: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.focus },
  invalid: { borderColor: tones.danger.text },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm + 2,
    color: colors.title,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flexShrink: 1 },
});
