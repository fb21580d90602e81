import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import {
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { UploadBubbles } from '@/components/media/UploadBubbles';
import { SaveFailureBanner } from '@/components/status/SaveFailureBanner';
import { EmptyState, ErrorState, IconButton } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useUploads } from '@/hooks/media/useUploads';
import type { MessageRow } from '@/hooks/messaging/messageRows';
import { useMessageCommands } from '@/hooks/messaging/useMessageCommands';
import { useMessageHistory } from '@/hooks/messaging/useMessageHistory';
import type { MessageView } from '@/services/messaging/types';

import { AckSheet } from './AckSheet';
import { HistoryHeader } from './HistoryHeader';
import { MessageListItem } from './MessageListItem';
import { MessageSkeleton } from './MessageSkeleton';
import { PendingAckBar } from './PendingAckBar';

/** Within this fraction of the list's height from the end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.3;
const VIEWABILITY = { itemVisiblePercentThreshold: 75, minimumViewTime: 0 };

export interface MessageListHandle {
  scrollToEnd(): void;
}

interface MessageListProps {
  conversationId: string;
  ref: Ref<MessageListHandle>;
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
  return distance <= layoutMeasurement.height * FOLLOW_THRESHOLD;
}

function getItemType({ message }: MessageRow): string {
  return `${message.isOwn}-${message.ackRequired}-${message.mediaId !== null}`;
}

export function MessageList({ conversationId, ref }: MessageListProps): ReactElement {
  const { query, hasLoadFailed, loadOlderMessages } = useMessageHistory(conversationId);
  const uploadCount = useUploads(conversationId).data?.length ?? 0;
  const { commands, hasFailed } = useMessageCommands();
  const isAnimated = !useReducedMotion();
  const list = useRef<FlashListRef<MessageRow>>(null);
  const [ackSheetMessage, setAckSheetMessage] = useState<MessageView | null>(null);
  const [visibleIds, setVisibleIds] = useState<string[]>([]);
  const [isAtEnd, setIsAtEnd] = useState(true);

  const scrollToEnd = (): void => void list.current?.scrollToEnd({ animated: isAnimated });
  useImperativeHandle(ref, () => ({ scrollToEnd }));

  /** The keyboard, a banner or a taller composer must not cover the newest message. */
  function keepEndVisible(): void {
    if (isAtEnd) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  const renderItem = useCallback(
    ({ item }: { item: MessageRow }) => (
      <MessageListItem row={item} commands={commands} onShowAcks={setAckSheetMessage} />
    ),
    [commands],
  );
  const trackVisibleRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<MessageRow>[] }) =>
      setVisibleIds(viewableItems.map(({ key }) => key)),
    [],
  );

  if (!query.data && !query.isError) return <MessageSkeleton />;
  if (!query.data) {
    return (
      <ScrollView contentContainerStyle={styles.grow}>
        <ErrorState title="Can’t show these messages" onRetry={() => void query.refetch()} />
      </ScrollView>
    );
  }
  const { rows, hasOlderMessages } = query.data;
  if (rows.length === 0 && uploadCount === 0 && !hasOlderMessages) {
    return (
      <ScrollView contentContainerStyle={styles.grow}>
        <EmptyState
          icon="chatbubbles"
          tone="brand"
          title="No messages yet"
          message="Turn on Ack required when you need to know who has seen an order."
        />
      </ScrollView>
    );
  }

  return (
    <View onLayout={keepEndVisible} style={styles.fill}>
      <FlashList
        ref={list}
        testID="message-list"
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={getItemType}
        renderItem={renderItem}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
          animateAutoScrollToBottom: false,
        }}
        onStartReached={loadOlderMessages}
        onScroll={({ nativeEvent }) => setIsAtEnd(isNearEnd(nativeEvent))}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={trackVisibleRows}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          hasOlderMessages ? (
            <HistoryHeader hasFailed={hasLoadFailed} onRetry={loadOlderMessages} />
          ) : null
        }
        ListFooterComponent={
          <UploadBubbles conversationId={conversationId} onResize={keepEndVisible} />
        }
        ListFooterComponentStyle={styles.footer}
      />
      <PendingAckBar conversationId={conversationId} visibleMessageIds={visibleIds} />
      {!isAtEnd && (
        <IconButton
          icon="arrow-down"
          label="Go to the newest message"
          variant="overlay"
          onPress={scrollToEnd}
          style={styles.endButton}
        />
      )}
      {hasFailed && <SaveFailureBanner style={styles.failure} />}
      {ackSheetMessage && (
        <AckSheet message={ackSheetMessage} onClose={() => setAckSheetMessage(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  endButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
  failure: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
