import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, CountBadge, StatusTag } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatCompactAge } from '@/services/format';
import type { ConversationView } from '@/services/messaging/types';

import { ConversationAvatar } from './ConversationAvatar';
import { getPreviewText } from './conversationText';

interface ConversationCardProps {
  conversation: ConversationView;
  nowMs: number;
}

export const ConversationCard = memo(function ConversationCard({
  conversation,
  nowMs,
}: ConversationCardProps): ReactElement {
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const { title, unreadCount, pendingAckCount, failedMessageCount, lastMessageAt } = conversation;
  const lineCount = isLargeText ? 2 : 1;
  const preview = getPreviewText(conversation);
  const age = lastMessageAt && formatCompactAge(lastMessageAt, nowMs);
  const ackLabel = pendingAckCount > 0 && `${pendingAckCount} to acknowledge`;
  const failureLabel = failedMessageCount > 0 && `${failedMessageCount} not sent`;
  const pendingLabel = conversation.lastMessage?.deliveryState === 'pending' && 'Pending';
  const unreadLabel = unreadCount > 0 && `${unreadCount} unread`;

  return (
    <Card
      aria-label={[title, ackLabel, failureLabel, unreadLabel, preview, pendingLabel, age]
        .filter(Boolean)
        .join(', ')}
      tone={ackLabel ? 'attention' : undefined}
      onPress={() => router.navigate(`/conversation/${conversation.id}`)}
      style={styles.card}
    >
      {!isLargeText && <ConversationAvatar conversation={conversation} size={52} />}
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText variant="cardTitle" numberOfLines={lineCount} style={styles.text}>
            {title}
          </AppText>
          <AppText variant="caption">{age}</AppText>
        </View>
        <View style={styles.line}>
          <AppText
            color={unreadLabel ? colors.body : colors.secondary}
            numberOfLines={lineCount}
            style={[styles.text, styles.preview]}
          >
            {preview}
          </AppText>
          {unreadLabel && <CountBadge count={unreadCount} tone="brand" />}
        </View>
        {(ackLabel || failureLabel || pendingLabel) && (
          <View style={styles.tags}>
            {ackLabel && <StatusTag tone="attention" icon="alert-circle" label={ackLabel} />}
            {failureLabel && <StatusTag tone="danger" icon="close-circle" label={failureLabel} />}
            {pendingLabel && <StatusTag icon="time-outline" label={pendingLabel} />}
          </View>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
    paddingVertical: spacing.md + 2,
  },
  content: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  preview: { fontSize: 14 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
