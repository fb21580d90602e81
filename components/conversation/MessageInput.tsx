import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { TextField } from '@/components/ui';
import { fontScaleLimits, sizes, spacing } from '@/constants/theme';

const LINE_HEIGHT = 23;
const VERTICAL_PADDING = 11;
const FRAME_PADDING = 6;
const MAX_HEIGHT_FRACTION = 0.16;
/** A longer placeholder wraps on a narrow phone. */
const MAX_PLACEHOLDER_TITLE_LENGTH = 10;

interface MessageInputProps {
  conversationTitle: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function MessageInput({
  conversationTitle,
  ...inputProps
}: MessageInputProps): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const oneLineHeight =
    LINE_HEIGHT * Math.min(fontScale, fontScaleLimits.content) + 2 * VERTICAL_PADDING;
  const isEmpty = inputProps.value === '';
  const isTitleShown =
    conversationTitle.length * fontScale <= MAX_PLACEHOLDER_TITLE_LENGTH &&
    width >= sizes.compactWidth;
  return (
    <TextField
      {...inputProps}
      label="Message"
      isLabelHidden
      multiline
      placeholder={isTitleShown ? `Message ${conversationTitle}` : 'Message'}
      containerStyle={styles.container}
      frameStyle={[styles.frame, !isEmpty && styles.filledFrame]}
      style={[
        styles.input,
        // The fixed height shrinks the field again after a send has cleared it.
        isEmpty
          ? { height: oneLineHeight }
          : [styles.filledInput, { maxHeight: height * MAX_HEIGHT_FRACTION }],
      ]}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  frame: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.touchTarget / 2,
  },
  input: { lineHeight: LINE_HEIGHT, paddingVertical: VERTICAL_PADDING },
  // Part of the padding moves to the frame, so that scrolled text does not touch the border.
  filledFrame: { paddingVertical: FRAME_PADDING },
  filledInput: { paddingVertical: VERTICAL_PADDING - FRAME_PADDING },
});
