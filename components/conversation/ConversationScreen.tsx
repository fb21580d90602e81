import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/status/OfflineBanner';
import { BackHeader, Banner, EmptyState, ErrorState, Screen } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';
import { useScreenOffset } from '@/contexts/ScreenOffsetContext';
import { useConversation } from '@/hooks/messaging/useConversations';
import { useGoBack } from '@/hooks/useGoBack';
import { useHasSnapshot } from '@/hooks/useHasSnapshot';
import type { ConversationView } from '@/services/messaging/types';

import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { MessageList, type MessageListHandle } from './MessageList';
import { MessageSkeleton } from './MessageSkeleton';

export function ConversationScreen({ conversationId }: { conversationId: string }): ReactElement {
  const query = useConversation(conversationId);
  const hasSnapshot = useHasSnapshot();
  const goBack = useGoBack();
  if (query.data) return <OpenConversation conversation={query.data} />;

  function renderPlaceholder(): ReactElement {
    if (query.isError) {
      return (
        <ErrorState title="Can’t show this conversation" onRetry={() => void query.refetch()} />
      );
    }
    if (query.isPending || !hasSnapshot) return <MessageSkeleton />;
    return (
      <EmptyState
        icon="chatbubbles"
        tone="neutral"
        title="Conversation not available"
        message="You are not a member of it, or it has not reached this phone yet."
        action={{ label: 'Go back', onPress: goBack }}
      />
    );
  }

  return (
    <Screen>
      <BackHeader gradient="messages" title="Conversation" />
      <ScrollView contentContainerStyle={styles.grow}>{renderPlaceholder()}</ScrollView>
    </Screen>
  );
}

function OpenConversation({ conversation }: { conversation: ConversationView }): ReactElement {
  const { messaging } = useServices();
  const insets = useSafeAreaInsets();
  const screenOffset = useScreenOffset();
  const messageList = useRef<MessageListHandle>(null);
  const { id } = conversation;
  useFocusEffect(useCallback(() => messaging.showConversation(id), [id, messaging]));

  return (
    <Screen>
      {/* The keyboard covers the home indicator, whose inset the composer already includes. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={screenOffset - insets.bottom}
        style={styles.fill}
      >
        <ConversationHeader conversation={conversation} />
        <OfflineBanner message="Offline. Sends when you reconnect." style={styles.banner} />
        <MessageList ref={messageList} conversationId={id} />
        {conversation.isMember ? (
          <Composer conversation={conversation} onSent={() => messageList.current?.scrollToEnd()} />
        ) : (
          <Banner
            icon="information-circle"
            message="Only members can write here."
            style={[styles.banner, { marginBottom: insets.bottom + spacing.lg }]}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
