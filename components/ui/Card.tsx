import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '@/constants/theme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Colors the border. */
  tone?: Tone;
  /** Makes the whole card a button, which must not contain another control. */
  onPress?: () => void;
}

export function Card({ tone, onPress, style, ...viewProps }: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    styles.padded,
    tone && { borderColor: tones[tone].border },
    style,
  ];
  if (onPress) return <Touchable {...viewProps} onPress={onPress} style={cardStyle} />;
  return <View {...viewProps} style={cardStyle} />;
}

/** A card of rows, with a divider between each child and the next. */
export function RowGroup({ children, style, ...viewProps }: ViewProps): ReactElement {
  return (
    <View {...viewProps} style={[styles.card, styles.clipped, style]}>
      {Children.toArray(children).map((child, index) => (
        <View key={(child as ReactElement).key} style={index > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </View>
  );
}

interface RowGroupItemProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a group inside a virtualized list, where the rows have no common parent. */
export function RowGroupItem({
  isFirst,
  isLast,
  style,
  ...viewProps
}: RowGroupItemProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  item: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  firstItem: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
