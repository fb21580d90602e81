import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

const TAIL_RADIUS = 4;

export const bubbleStyles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md + 2,
    paddingTop: spacing.sm + 2,
    paddingBottom: spacing.sm,
    borderRadius: radii.bubble,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
