import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  colors,
  fontScaleLimits,
  type GradientName,
  radii,
  sizes,
  spacing,
  tones,
} from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'attention' | 'danger' | 'secondary' | 'text';

const VARIANTS: Record<ButtonVariant, { labelColor: string; gradient?: GradientName }> = {
  primary: { labelColor: colors.onBright, gradient: 'primary' },
  attention: { labelColor: colors.onBright, gradient: 'attention' },
  danger: { labelColor: tones.danger.onFill, gradient: 'danger' },
  secondary: { labelColor: colors.body },
  text: { labelColor: colors.link },
};

const HEIGHTS = { small: sizes.touchTarget, medium: sizes.button, large: sizes.largeButton };

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: keyof typeof HEIGHTS;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  variant = 'primary',
  size = 'medium',
  icon,
  trailingIcon,
  isBusy = false,
  maxFontSizeMultiplier = fontScaleLimits.content,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { labelColor, gradient } = VARIANTS[variant];
  const isLargeText = useIsLargeText();
  const areIconsShown = !isBusy && !isLargeText;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      {...touchableProps}
      style={[
        styles.button,
        { minHeight: HEIGHTS[size] },
        (size === 'small' || isLargeText) && styles.narrowPadding,
        variant === 'secondary' && styles.secondary,
        style,
      ]}
    >
      {gradient && <Gradient name={gradient} direction="horizontal" style={styles.fill} />}
      {isBusy && <ActivityIndicator aria-hidden color={labelColor} />}
      {areIconsShown && icon && <Icon name={icon} color={labelColor} />}
      <AppText
        variant={size === 'small' ? 'bodyStrong' : 'button'}
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
      {areIconsShown && trailingIcon && <Icon name={trailingIcon} color={labelColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  narrowPadding: { paddingHorizontal: spacing.md },
  secondary: {
    backgroundColor: colors.subtleFill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  fill: { ...StyleSheet.absoluteFillObject, borderRadius: radii.button },
  label: { flexShrink: 1 },
});
