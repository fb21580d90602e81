import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, tones } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  plain: { fill: colors.transparent, border: colors.transparent, icon: colors.body },
  surface: { fill: colors.subtleFill, border: colors.borderStrong, icon: colors.body },
  header: { fill: colors.headerControl, border: colors.headerControlBorder, icon: colors.title },
  overlay: { fill: colors.background, border: colors.borderStrong, icon: colors.title },
  tinted: { fill: tones.info.tint, border: tones.info.border, icon: tones.info.text },
  selected: { fill: tones.info.fill, border: tones.info.fill, icon: tones.info.onFill },
};

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The name that a screen reader announces. */
  label: string;
  variant?: keyof typeof VARIANTS;
  shape?: 'circle' | 'square';
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  shape = 'circle',
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const variantColors = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        {
          backgroundColor: variantColors.fill,
          borderColor: variantColors.border,
          borderRadius: shape === 'circle' ? radii.round : radii.input,
        },
        style,
      ]}
    >
      <Icon name={icon} size={22} color={variantColors.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
  },
});
