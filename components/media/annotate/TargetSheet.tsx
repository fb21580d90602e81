import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConversationAvatar } from '@/components/messages/ConversationAvatar';
import {
  BottomSheet,
  Chip,
  EmptyState,
  ErrorState,
  Icon,
  Row,
  RowGroup,
  SkeletonList,
} from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { formatCount } from '@/services/format';
import type { ConversationView } from '@/services/messaging/types';

interface TargetListProps {
  conversations: UseQueryResult<ConversationView[]>;
  selectedId: string | undefined;
  onSelect: (conversationId: string) => void;
}

interface TargetSheetProps extends TargetListProps {
  isVisible: boolean;
  ackRequired: boolean;
  onAckRequiredChange: (ackRequired: boolean) => void;
  onClose: () => void;
}

export function TargetSheet({
  isVisible,
  ackRequired,
  onAckRequiredChange,
  onClose,
  ...listProps
}: TargetSheetProps): ReactElement {
  return (
    <BottomSheet
      isVisible={isVisible}
      title="Send to"
      subtitle="Its members and command can see what you share."
      onClose={onClose}
    >
      <View style={styles.content}>
        <Chip
          label="Ack required"
          icon={ackRequired ? 'checkmark-circle' : 'ellipse-outline'}
          tone="attention"
          isChecked={ackRequired}
          onPress={() => onAckRequiredChange(!ackRequired)}
          style={styles.chip}
        />
        <TargetList {...listProps} />
      </View>
    </BottomSheet>
  );
}

function TargetList({ conversations, selectedId, onSelect }: TargetListProps): ReactElement {
  if (conversations.isPending) return <SkeletonList label="Loading conversations" rowCount={2} />;
  if (conversations.isError) {
    return (
      <ErrorState title="Can’t load conversations" onRetry={() => void conversations.refetch()} />
    );
  }
  const targets = conversations.data.filter(({ isMember }) => isMember);
  if (targets.length === 0) {
    return (
      <EmptyState
        icon="chatbubbles"
        tone="brand"
        title="No conversations yet"
        message="Start one from Messages, or ask your administrator to add you to a team."
      />
    );
  }
  return (
    <RowGroup>
      {targets.map((conversation) => (
        <Row
          key={conversation.id}
          aria-label={
            conversation.id === selectedId ? `${conversation.title}, selected` : conversation.title
          }
          title={conversation.title}
          subtitle={
            conversation.kind === 'direct'
              ? 'Direct message'
              : formatCount(conversation.memberIds.length, 'member')
          }
          leading={<ConversationAvatar conversation={conversation} size={40} />}
          trailing={
            conversation.id === selectedId && (
              <Icon name="checkmark-circle" size={24} color={colors.focus} />
            )
          }
          onPress={() => onSelect(conversation.id)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  chip: { alignSelf: 'flex-start' },
});
