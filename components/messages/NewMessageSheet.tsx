import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  Avatar,
  Banner,
  BottomSheet,
  EmptyState,
  ErrorState,
  Icon,
  Row,
  RowGroupItem,
  SearchField,
  SkeletonList,
} from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { useOpenDirectConversation } from '@/hooks/messaging/useOpenDirectConversation';
import { useAccount } from '@/hooks/session/useSession';
import { useUsers } from '@/hooks/useDirectory';
import { hasErrorCode } from '@/services/api/ApiError';
import { formatRole, joinDetails, matchesSearch } from '@/services/format';

export function NewMessageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const ownUserId = useAccount()?.user.id;
  const users = useUsers();
  const opening = useOpenDirectConversation();
  const [searchText, setSearchText] = useState('');
  const teammates = (users.data ?? []).filter(
    (user) =>
      user.isActive &&
      user.id !== ownUserId &&
      matchesSearch(searchText, [user.displayName, user.unit]),
  );

  function openConversation(userId: string): void {
    if (!opening.isPending) opening.mutate(userId, { onSuccess: onClose });
  }

  function renderPlaceholder(): ReactElement {
    if (users.isPending) return <SkeletonList label="Loading teammates" />;
    if (users.isError) {
      return <ErrorState title="Can’t show teammates" onRetry={() => void users.refetch()} />;
    }
    return searchText.trim() === '' ? (
      <EmptyState icon="people" title="No teammates yet" message="Your administrator adds them." />
    ) : (
      <EmptyState icon="search" title="No one matches" message="Try another name or unit." />
    );
  }

  return (
    <BottomSheet isVisible hasOwnList title="New message" onClose={onClose}>
      <View style={styles.controls}>
        <SearchField label="Search name or unit" value={searchText} onChangeText={setSearchText} />
        {opening.isError && (
          <Banner
            tone="danger"
            icon="alert-circle"
            message={
              hasErrorCode(opening.error, 'network')
                ? 'Starting a new conversation needs a connection. Existing ones work offline.'
                : 'That conversation could not be started. Try again.'
            }
          />
        )}
      </View>
      <FlashList
        data={teammates}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={renderPlaceholder()}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === teammates.length - 1}>
            <Row
              title={item.displayName}
              subtitle={joinDetails(formatRole(item.role), item.unit)}
              leading={<Avatar name={item.displayName} />}
              trailing={
                opening.isPending && opening.variables === item.id ? (
                  <ActivityIndicator aria-label="Opening" color={colors.link} />
                ) : (
                  <Icon name="chevron-forward" color={colors.secondary} />
                )
              }
              onPress={() => openConversation(item.id)}
            />
          </RowGroupItem>
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingBottom: spacing.md },
  list: { paddingBottom: spacing.lg },
});
