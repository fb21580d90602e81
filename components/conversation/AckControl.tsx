import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Icon } from '@/components/ui';
import { colors, radii, sizes, spacing, tones } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatTime } from '@/services/format';
import type { MessageView, OwnAck } from '@/services/messaging/types';

interface AckControlProps {
  message: MessageView;
  onAcknowledge: () => void;
}

export function AckControl({ message, onAcknowledge }: AckControlProps): ReactElement | null {
  const { ownAck } = message;
  if (ownAck?.deliveryState === 'failed') {
    return (
      <Button
        label="Not sent. Acknowledge again"
        variant="attention"
        size="large"
        onPress={onAcknowledge}
      />
    );
  }
  if (message.isAwaitingAck) {
    return (
      <Button
        label="Acknowledge"
        icon="checkmark-circle"
        variant="attention"
        size="large"
        onPress={onAcknowledge}
      />
    );
  }
  if (ownAck) return <AckConfirmation ack={ownAck} />;
  if (message.ackClosedAt) {
    return (
      <AppText variant="caption">The incident has ended. No acknowledgement is needed.</AppText>
    );
  }
  return null;
}

/** As high as the button, so that a double tap cannot land on another message's button. */
function AckConfirmation({ ack }: { ack: OwnAck }): ReactElement {
  const isLargeText = useIsLargeText();
  const isPending = ack.deliveryState === 'pending';
  const tone = isPending ? tones.neutral : tones.good;
  return (
    <View
      accessible
      aria-live="polite"
      style={[styles.confirmation, { backgroundColor: tone.tint, borderColor: tone.border }]}
    >
      {!isLargeText && (
        <Icon name={isPending ? 'time-outline' : 'checkmark-circle'} size={24} color={tone.text} />
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={tone.text}>
          You acknowledged
        </AppText>
        <AppText variant="caption" color={colors.body}>
          {isPending ? 'Waiting to send' : `${formatTime(ack.ackedAt)} · from ${ack.source}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  confirmation: {
    minHeight: sizes.largeButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
