import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { summarizeMessage } from '@/components/messages/conversationText';
import { AppText, Icon, Touchable } from '@/components/ui';
import { colors, fontScaleLimits, radii, shadows, spacing, tones } from '@/constants/theme';
import { useMessagesAwaitingAck } from '@/hooks/messaging/useAcks';
import type { MessageView } from '@/services/messaging/types';

import { PendingAckSheet } from './PendingAckSheet';

/** Gives the list time to scroll to a new message, so that the bar does not flash for it. */
const ENTRY_DELAY_MS = 300;

interface PendingAckBarProps {
  conversationId: string;
  visibleMessageIds: readonly string[];
}

/** Floats over the list while a message that needs an acknowledgement is out of view. */
export function PendingAckBar({
  conversationId,
  visibleMessageIds,
}: PendingAckBarProps): ReactElement {
  const pendingMessages = useMessagesAwaitingAck(conversationId);
  const hiddenMessage = pendingMessages.find(({ id }) => !visibleMessageIds.includes(id));
  // Fixed when the sheet opens, so that no message moves under the user's finger.
  const [sheetMessages, setSheetMessages] = useState<MessageView[] | null>(null);
  return (
    <>
      {hiddenMessage && (
        <Animated.View entering={FadeIn.delay(ENTRY_DELAY_MS)} style={styles.container}>
          <Touchable onPress={() => setSheetMessages(pendingMessages)} style={styles.bar}>
            <Icon name="alert-circle" size={22} color={colors.onBright} />
            <View style={styles.text}>
              <AppText
                variant="label"
                color={colors.onBright}
                maxFontSizeMultiplier={fontScaleLimits.chrome}
              >
                {pendingMessages.length} to acknowledge
              </AppText>
              <AppText
                variant="caption"
                color={colors.onBright}
                numberOfLines={1}
                maxFontSizeMultiplier={fontScaleLimits.chrome}
              >
                {summarizeMessage(hiddenMessage)}
              </AppText>
            </View>
            <Icon name="chevron-forward" color={colors.onBright} />
          </Touchable>
        </Animated.View>
      )}
      {sheetMessages && (
        <PendingAckSheet messages={sheetMessages} onClose={() => setSheetMessages(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: spacing.sm, left: spacing.lg, right: spacing.lg },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.button,
    backgroundColor: tones.attention.fill,
    boxShadow: shadows.floating,
  },
  text: { flex: 1 },
});
