import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TabHeader } from '@/components/navigation/TabHeader';
import { AlertObstacleBanner } from '@/components/settings/AlertObstacleBanner';
import { FailedUpdatesBanner } from '@/components/settings/FailedUpdatesBanner';
import { SetupOffer } from '@/components/settings/SetupOffer';
import { LoadingState } from '@/components/status/LoadingState';
import { StatusBanners } from '@/components/status/StatusBanners';
import { AppText, Button, EmptyState, Screen } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';
import { useConversations } from '@/hooks/messaging/useConversations';
import { useHasSnapshot } from '@/hooks/useHasSnapshot';
import { useNow } from '@/hooks/useNow';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import type { ConversationView } from '@/services/messaging/types';
import { SECOND_MS } from '@/services/time/durations';

import { ConversationCard } from './ConversationCard';
import { NewMessageSheet } from './NewMessageSheet';

const AGE_REFRESH_MS = 15 * SECOND_MS;
/** Otherwise a conversation that moves to the top would be inserted above the visible area. */
const NO_POSITION_ANCHOR = { disabled: true };

function sortPendingAcksFirst(conversations: ConversationView[]): ConversationView[] {
  return [
    ...conversations.filter(({ pendingAckCount }) => pendingAckCount > 0),
    ...conversations.filter(({ pendingAckCount }) => pendingAckCount === 0),
  ];
}

export function MessagesScreen(): ReactElement {
  const { data: conversations = [] } = useConversations();
  const nowMs = useNow(AGE_REFRESH_MS);
  const contentStyle = { padding: spacing.lg, paddingBottom: useTabBarInset() };
  const [isChoosingTeammate, setIsChoosingTeammate] = useState(false);
  const chooseTeammate = (): void => setIsChoosingTeammate(true);
  const banners = (
    <>
      <StatusBanners offlineMessage="Offline. Messages will send when you reconnect." />
      <FailedUpdatesBanner style={styles.banner} />
      <AlertObstacleBanner style={styles.banner} />
    </>
  );

  return (
    <Screen>
      <TabHeader gradient="messages" title="Messages" />
      {conversations.length > 0 ? (
        <FlashList
          data={sortPendingAcksFirst(conversations)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ConversationCard conversation={item} nowMs={nowMs} />}
          maintainVisibleContentPosition={NO_POSITION_ANCHOR}
          contentContainerStyle={contentStyle}
          ListHeaderComponent={
            <>
              {banners}
              <ListHeading onNewMessage={chooseTeammate} />
            </>
          }
        />
      ) : (
        <ScrollView contentContainerStyle={[styles.grow, contentStyle]}>
          {banners}
          <NoConversations onNewMessage={chooseTeammate} />
        </ScrollView>
      )}
      {isChoosingTeammate && <NewMessageSheet onClose={() => setIsChoosingTeammate(false)} />}
      <SetupOffer />
    </Screen>
  );
}

function ListHeading({ onNewMessage }: { onNewMessage: () => void }): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="section">
        Conversations
      </AppText>
      <Button
        label="New"
        aria-label="New message"
        icon="create-outline"
        variant="text"
        size="small"
        onPress={onNewMessage}
      />
    </View>
  );
}

function NoConversations({ onNewMessage }: { onNewMessage: () => void }): ReactElement {
  const { sync } = useServices();
  const query = useConversations();
  const hasSnapshot = useHasSnapshot();

  function retryLoading(): void {
    sync.reconnectIfNeeded();
    void query.refetch();
  }

  if (!hasSnapshot || !query.isSuccess) {
    return (
      <LoadingState subject="your messages" hasFailed={query.isError} onRetry={retryLoading} />
    );
  }
  return (
    <EmptyState
      icon="chatbubbles"
      tone="brand"
      title="No messages yet"
      message="Team channels and direct messages appear here."
      action={{ label: 'Message a teammate', onPress: onNewMessage }}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
  grow: { flexGrow: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
    paddingLeft: spacing.xs,
  },
});
