import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { fontScaleLimits, typography, type TextVariant } from '@/constants/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = typography[variant].color,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={fontScaleLimits.content}
      {...textProps}
      style={[typography[variant], { color, textAlign: align }, style]}
    />
  );
}
