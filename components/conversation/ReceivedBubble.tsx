import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaAttachment } from '@/components/media/MediaAttachment';
import { AppText, Icon, StatusTag, Touchable } from '@/components/ui';
import { colors, spacing, tones } from '@/constants/theme';
import type { MessageRow } from '@/hooks/messaging/messageRows';
import type { MessageCommands } from '@/hooks/messaging/useMessageCommands';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { MessageView } from '@/services/messaging/types';

import { AckControl } from './AckControl';
import { bubbleStyles } from './bubbleStyles';
import { describeAckCount, describeAckNames, describeMessageTime } from './messageText';

export interface ReceivedBubbleProps {
  row: Pick<MessageRow, 'message' | 'senderLabel' | 'ackNames'>;
  commands: MessageCommands;
  /** Without it, the bubble does not show who else has acknowledged. */
  onShowAcks?: (message: MessageView) => void;
}

export function ReceivedBubble({ row, commands, onShowAcks }: ReceivedBubbleProps): ReactElement {
  const { message, senderLabel, ackNames } = row;
  const { ackRequired, isAwaitingAck } = message;
  const isCompact = useIsCompact();
  const time = (
    <AppText
      variant="caption"
      color={message.isDelayed ? tones.attention.text : undefined}
      style={styles.time}
    >
      {describeMessageTime(message)}
    </AppText>
  );
  return (
    <View
      style={[
        bubbleStyles.bubble,
        bubbleStyles.received,
        message.mediaId !== null && bubbleStyles.withMedia,
        ackRequired && [styles.ackRequired, isCompact && styles.fullWidth],
        isAwaitingAck && styles.awaitingAck,
      ]}
    >
      <View style={styles.line}>
        <AppText variant="label" color={colors.senderName} style={styles.shrink}>
          {senderLabel}
        </AppText>
        {ackRequired && (
          <StatusTag tone={isAwaitingAck ? 'attention' : 'neutral'} label="Ack required" />
        )}
      </View>
      {message.mediaId && <MediaAttachment mediaId={message.mediaId} media={message.media} />}
      {message.body !== '' && (
        <AppText selectable variant={ackRequired ? 'button' : 'body'}>
          {message.body}
        </AppText>
      )}
      {ackRequired && (
        <AckControl
          message={message}
          onAcknowledge={() => commands.acknowledgeMessage(message.id)}
        />
      )}
      {ackRequired && onShowAcks ? (
        <Touchable onPress={() => onShowAcks(message)} style={[styles.line, styles.ackSummary]}>
          <View style={styles.ackNames}>
            <AppText variant="caption" style={styles.shrink}>
              {ackNames.length > 0 ? describeAckNames(ackNames) : describeAckCount(message)}
            </AppText>
            <Icon name="chevron-forward" size={14} color={colors.secondary} />
          </View>
          {time}
        </Touchable>
      ) : (
        time
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ackRequired: { width: '92%', maxWidth: '100%', gap: spacing.sm },
  fullWidth: { width: '100%' },
  awaitingAck: { borderColor: tones.attention.fill },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  shrink: { flexShrink: 1 },
  ackSummary: { marginVertical: -spacing.sm },
  ackNames: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  time: { marginLeft: 'auto' },
});
