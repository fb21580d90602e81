import { StyleSheet } from 'react-native';

import { ATTACHMENT_WIDTH } from '@/components/media/MediaAttachment';
import { colors, radii, spacing } from '@/constants/theme';

const TAIL_RADIUS = 4;
const HORIZONTAL_PADDING = spacing.md + 2;
const BORDER_WIDTH = 1;

export const bubbleStyles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    gap: spacing.xs,
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingTop: spacing.sm + 2,
    paddingBottom: spacing.sm,
    borderRadius: radii.bubble,
  },
  withMedia: { maxWidth: ATTACHMENT_WIDTH + 2 * (HORIZONTAL_PADDING + BORDER_WIDTH) },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
