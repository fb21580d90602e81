import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface RowProps {
  title: ReactNode;
  titleColor?: string;
  /** A string is shown as secondary text; an element is shown as it is. */
  subtitle?: ReactNode;
  /** Decorative: it is omitted at large text sizes. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the whole row a button; `trailing` must then not be a control. */
  onPress?: () => void;
  'aria-label'?: string;
  testID?: string;
}

export function Row({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  ...viewProps
}: RowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? <AppText variant="caption">{subtitle}</AppText> : subtitle}
      </View>
      {trailing}
    </>
  );
  if (onPress) {
    return (
      <Touchable {...viewProps} onPress={onPress} style={styles.row}>
        {content}
      </Touchable>
    );
  }
  return (
    <View {...viewProps} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  text: { flex: 1, gap: 1 },
});
