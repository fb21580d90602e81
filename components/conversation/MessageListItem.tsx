import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { MessageRow } from '@/hooks/messaging/messageRows';
import { useNow } from '@/hooks/useNow';
import { formatDay } from '@/services/format';
import { MINUTE_MS } from '@/services/time/durations';

import { FailedMessageNotice } from './FailedMessageNotice';
import { OwnBubble } from './OwnBubble';
import { ReceivedBubble, type ReceivedBubbleProps } from './ReceivedBubble';

interface MessageListItemProps extends Required<ReceivedBubbleProps> {
  row: MessageRow;
}

export const MessageListItem = memo(function MessageListItem({
  row,
  commands,
  onShowAcks,
}: MessageListItemProps): ReactElement {
  const { message, dayTimestamp } = row;
  return (
    <View testID="message" style={styles.item}>
      {dayTimestamp && <DaySeparator timestamp={dayTimestamp} />}
      {message.isOwn ? (
        <OwnBubble message={message} onShowAcks={onShowAcks} />
      ) : (
        <ReceivedBubble row={row} commands={commands} onShowAcks={onShowAcks} />
      )}
      {message.deliveryState === 'failed' && (
        <FailedMessageNotice message={message} commands={commands} />
      )}
    </View>
  );
});

function DaySeparator({ timestamp }: { timestamp: string }): ReactElement {
  const nowMs = useNow(MINUTE_MS);
  return (
    <AppText role="heading" variant="caption" align="center" style={styles.day}>
      {formatDay(timestamp, nowMs)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  day: { paddingVertical: spacing.sm },
});
