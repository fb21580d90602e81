import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fontScaleLimits, radii, spacing, tones, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** Makes the chip a checkbox. Leave it undefined for a plain action. */
  isChecked?: boolean;
}

export function Chip({
  label,
  icon,
  tone = 'info',
  isChecked,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const toneColors = tones[tone];
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      {...touchableProps}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.chip,
          isChecked && { backgroundColor: toneColors.fill, borderColor: toneColors.fill },
        ]}
      >
        {icon && (
          <Icon name={icon} size={16} color={isChecked ? toneColors.onFill : toneColors.text} />
        )}
        <AppText
          variant="captionStrong"
          color={isChecked ? toneColors.onFill : colors.title}
          maxFontSizeMultiplier={fontScaleLimits.chrome}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
});
