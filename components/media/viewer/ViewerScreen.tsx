import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Button, EmptyState, ErrorState, IconButton, Skeleton } from '@/components/ui';
import { fontScaleLimits, radii, spacing } from '@/constants/theme';
import { useShowOnMap } from '@/hooks/map/useShowOnMap';
import { useMediaItem } from '@/hooks/media/useMediaItem';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import { hasErrorCode } from '@/services/api/ApiError';
import type { MediaItem } from '@/services/api/schema';
import { formatAge, formatTimestamp, joinDetails } from '@/services/format';
import { MINUTE_MS } from '@/services/time/durations';

import { MediaScreen } from '../MediaScreen';
import { PinTag } from '../PinTag';

import { ViewerContent } from './ViewerContent';

export function ViewerScreen({ id }: { id: string }): ReactElement {
  const { data: item, error, refetch } = useMediaItem(id);
  const isOffline = useIsOffline();

  if (hasErrorCode(error, 'not_found') || hasErrorCode(error, 'invalid_request')) {
    return (
      <MessagePage>
        <EmptyState
          icon="eye-off"
          tone="neutral"
          title="Not available"
          message="This was shared in a conversation that you are not in."
        />
      </MessagePage>
    );
  }
  if (item) {
    return (
      <MediaScreen>
        <Header>
          <Author item={item} />
        </Header>
        <ViewerContent item={item} />
        <Details item={item} />
      </MediaScreen>
    );
  }
  if (error) {
    const message = isOffline ? 'You are offline. It will open when you reconnect.' : undefined;
    return (
      <MessagePage>
        <ErrorState title="Can’t open this" message={message} onRetry={() => void refetch()} />
      </MessagePage>
    );
  }
  return (
    <MessagePage>
      <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
        <Skeleton width="100%" height={320} radius={radii.card} />
        <Skeleton width="60%" height={14} />
      </View>
    </MessagePage>
  );
}

function MessagePage({ children }: { children: ReactNode }): ReactElement {
  return (
    <MediaScreen>
      <Header />
      <ScrollView contentContainerStyle={styles.page}>{children}</ScrollView>
    </MediaScreen>
  );
}

function Header({ children }: { children?: ReactNode }): ReactElement {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-back" label="Back" onPress={goBack} />
      {children}
    </View>
  );
}

function Author({ item: { authorName, capturedAt } }: { item: MediaItem }): ReactElement {
  const nowMs = useNow(MINUTE_MS);
  return (
    <View style={styles.author}>
      <AppText
        role="heading"
        variant="cardTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={fontScaleLimits.chrome}
      >
        {authorName}
      </AppText>
      <AppText variant="secondary" numberOfLines={2} maxFontSizeMultiplier={fontScaleLimits.chrome}>
        {joinDetails(`Taken ${formatTimestamp(capturedAt, nowMs)}`, formatAge(capturedAt, nowMs))}
      </AppText>
    </View>
  );
}

function Details({ item }: { item: MediaItem }): ReactElement {
  const showOnMap = useShowOnMap();
  return (
    <View style={styles.details}>
      {!!item.caption && (
        <ScrollView style={styles.caption}>
          <AppText selectable>{item.caption}</AppText>
        </ScrollView>
      )}
      {item.lat === null ? (
        <View style={styles.noLocation}>
          <PinTag position={null} label="Pinned" />
          <AppText variant="secondary" style={styles.author}>
            Shared without a map pin.
          </AppText>
        </View>
      ) : (
        <Button label="Show on map" icon="map" onPress={() => showOnMap('media', item.id)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, padding: spacing.lg },
  skeleton: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  author: { flex: 1 },
  details: {
    maxHeight: '36%',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  caption: { flexGrow: 0, flexShrink: 1 },
  noLocation: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
