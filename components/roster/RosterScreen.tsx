import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { TabHeader } from '@/components/navigation/TabHeader';
import { LoadingState } from '@/components/status/LoadingState';
import { StatusBanners } from '@/components/status/StatusBanners';
import {
  Banner,
  EmptyState,
  RowGroupItem,
  Screen,
  SearchField,
  SectionLabel,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatOffset, useOwnPosition } from '@/hooks/positions/useOwnPosition';
import { AGE_UPDATE_INTERVAL_MS, useMembers } from '@/hooks/positions/usePositions';
import { useAccount } from '@/hooks/session/useSession';
import { useTeams } from '@/hooks/useDirectory';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { joinDetails } from '@/services/format';
import type { Member } from '@/services/positions/members';
import { buildRoster, type RosterSection, searchRoster } from '@/services/positions/roster';

import { MemberSheet } from './MemberSheet';
import { RosterRow } from './RosterRow';

type ListEntry =
  | { type: 'heading'; key: string; text: string }
  | { type: 'member'; key: string; member: Member; isFirst: boolean; isLast: boolean };

function flattenSection({
  id,
  title,
  members,
  trackingCount,
  memberCount,
}: RosterSection): ListEntry[] {
  return [
    {
      type: 'heading',
      key: id,
      text: joinDetails(title, `${trackingCount} of ${memberCount} tracking`),
    },
    ...members.map((member, index): ListEntry => ({
      type: 'member',
      key: `${id}:${member.user.id}`,
      member,
      isFirst: index === 0,
      isLast: index === members.length - 1,
    })),
  ];
}

export function RosterScreen(): ReactElement {
  const ownUser = useAccount()?.user;
  const nowMs = useNow(AGE_UPDATE_INTERVAL_MS);
  const { members, hasFailed, retry } = useMembers(nowMs);
  const teams = useTeams();
  const formatOffset = useFormatOffset(useOwnPosition(nowMs));
  const isOffline = useIsOffline();
  const paddingBottom = useTabBarInset();
  const [query, setQuery] = useState('');
  const [openUserId, setOpenUserId] = useState<string | null>(null);

  const sections = useMemo(
    () => (members && teams.data && ownUser ? buildRoster(members, teams.data, ownUser) : null),
    [members, teams.data, ownUser],
  );
  const entries = useMemo(
    () => searchRoster(sections ?? [], query).flatMap(flattenSection),
    [sections, query],
  );
  const openMember = members?.find(({ user }) => user.id === openUserId);

  function renderEntry({ item }: { item: ListEntry }): ReactElement {
    if (item.type === 'heading') return <SectionLabel>{item.text}</SectionLabel>;
    return (
      <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <RosterRow
          member={item.member}
          offset={formatOffset(item.member.position)}
          nowMs={nowMs}
          onPress={() => {
            Keyboard.dismiss();
            setOpenUserId(item.member.user.id);
          }}
        />
      </RowGroupItem>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (!sections) {
      const retryAll = (): void => {
        retry();
        void teams.refetch();
      };
      return (
        <LoadingState
          subject="the roster"
          hasFailed={hasFailed || teams.isError}
          onRetry={retryAll}
        />
      );
    }
    if (sections.length > 0) {
      return (
        <EmptyState
          icon="search"
          tone="neutral"
          title="No one found"
          message="Check the spelling, or search by unit."
        />
      );
    }
    return (
      <EmptyState
        icon="people"
        title="No teammates yet"
        message="People appear here when your administrator adds you to a team."
      />
    );
  }

  const banners = (
    <View>
      <StatusBanners
        offlineMessage="Offline. Positions are not updating."
        bannerStyle={styles.banner}
      />
      {sections && hasFailed && !isOffline && (
        <Banner
          tone="danger"
          icon="warning"
          message="The roster could not be updated."
          action={{ label: 'Try again', onPress: retry }}
          style={styles.banner}
        />
      )}
    </View>
  );

  return (
    <Screen>
      <TabHeader gradient="roster" title="Roster">
        <SearchField
          label="Search name or unit"
          value={query}
          onChangeText={setQuery}
          isOnGradient
        />
      </TabHeader>
      {entries.length > 0 ? (
        <FlashList
          data={entries}
          renderItem={renderEntry}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          ListHeaderComponent={banners}
          // A member who turns stale moves to the top, and must not be scrolled out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
        />
      ) : (
        <ScrollView
          keyboardDismissMode="on-drag"
          contentContainerStyle={[styles.page, { paddingBottom }]}
        >
          {banners}
          <View style={styles.placeholder}>{renderPlaceholder()}</View>
        </ScrollView>
      )}
      {openMember && (
        <MemberSheet
          member={openMember}
          offset={formatOffset(openMember.position)}
          nowMs={nowMs}
          onClose={() => setOpenUserId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: spacing.lg },
  placeholder: { flexGrow: 1, paddingTop: spacing.lg },
  banner: { marginTop: spacing.md },
});
