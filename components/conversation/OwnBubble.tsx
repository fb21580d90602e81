import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaAttachment } from '@/components/media/MediaAttachment';
import { AppText, Gradient, Icon, Touchable, type IconName } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { joinDetails } from '@/services/format';
import type { MessageDeliveryState, MessageView } from '@/services/messaging/types';

import { bubbleStyles } from './bubbleStyles';
import { describeAckCount, describeMessageTime } from './messageText';

const DELIVERY_STATES: Record<MessageDeliveryState, { label: string; icon: IconName }> = {
  pending: { label: 'Pending', icon: 'time-outline' },
  sent: { label: 'Sent', icon: 'checkmark' },
  delivered: { label: 'Delivered', icon: 'checkmark-done' },
  failed: { label: 'Not sent', icon: 'close-circle' },
};

interface OwnBubbleProps {
  message: MessageView;
  onShowAcks: (message: MessageView) => void;
}

export function OwnBubble({ message, onShowAcks }: OwnBubbleProps): ReactElement {
  const { label, icon } = DELIVERY_STATES[message.deliveryState];
  const isLargeText = useIsLargeText();
  const isStored = message.sequence !== null;
  return (
    <Gradient
      name="ownBubble"
      style={[
        bubbleStyles.bubble,
        bubbleStyles.own,
        isLargeText && styles.fullWidth,
        message.mediaId !== null && bubbleStyles.withMedia,
      ]}
    >
      {message.mediaId && <MediaAttachment mediaId={message.mediaId} media={message.media} />}
      {message.body !== '' && (
        <AppText selectable color={colors.title}>
          {message.body}
        </AppText>
      )}
      {message.ackRequired && isStored && (
        <AckCountButton message={message} onShowAcks={onShowAcks} />
      )}
      <View style={styles.status}>
        <AppText variant="caption" color={colors.title} style={styles.shrink}>
          {joinDetails(
            isStored && describeMessageTime(message),
            !isStored && message.ackRequired && 'Ack required',
            label,
          )}
        </AppText>
        <Icon name={icon} size={15} color={colors.title} />
      </View>
    </Gradient>
  );
}

function AckCountButton({ message, onShowAcks }: OwnBubbleProps): ReactElement {
  const isComplete = message.acks.length >= message.recipientIds.length;
  return (
    <Touchable onPress={() => onShowAcks(message)} style={styles.ackTarget}>
      <View style={styles.ackCount}>
        <Icon
          name={isComplete ? 'checkmark-circle' : 'hourglass'}
          size={16}
          color={isComplete ? colors.goodOnGradient : colors.attentionOnGradient}
        />
        <AppText variant="label" color={colors.title} style={styles.ackLabel}>
          {describeAckCount(message)}
        </AppText>
        <Icon name="chevron-forward" size={16} color={colors.title} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  fullWidth: { maxWidth: '100%' },
  shrink: { flexShrink: 1 },
  ackTarget: { justifyContent: 'center', marginVertical: -2 },
  ackCount: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.sm + 2,
    borderRadius: radii.input,
    backgroundColor: colors.gradientInset,
  },
  ackLabel: { flexGrow: 1, flexShrink: 1 },
});
