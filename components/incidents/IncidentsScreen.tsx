import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TabHeader } from '@/components/navigation/TabHeader';
import { LoadingState } from '@/components/status/LoadingState';
import { StatusBanners } from '@/components/status/StatusBanners';
import { EmptyState, Screen, SectionLabel } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useServices } from '@/contexts/AppContext';
import { useIncidents } from '@/hooks/incidents/useIncidents';
import { useFormatOffset, useOwnPosition } from '@/hooks/positions/useOwnPosition';
import { AGE_UPDATE_INTERVAL_MS } from '@/hooks/positions/usePositions';
import { useAccount } from '@/hooks/session/useSession';
import { useNow } from '@/hooks/useNow';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import type { FeedIncident } from '@/services/incidents/dispatchFeed';
import { groupIncidents } from '@/services/incidents/grouping';
import { getIncidentCoordinate } from '@/services/incidents/location';

import { IncidentCard } from './IncidentCard';

/** A section's heading, or an incident. */
type ListEntry = string | FeedIncident;

function listEntries(incidents: FeedIncident[], ownUnitName: string, nowMs: number): ListEntry[] {
  const { assigned, otherActive, recentlyClosed } = groupIncidents(incidents, ownUnitName, nowMs);
  const createSection = (heading: string, items: FeedIncident[]): ListEntry[] =>
    items.length > 0 ? [heading, ...items] : [];
  return [
    ...createSection('Assigned to you', assigned),
    ...createSection(assigned.length > 0 ? 'Other active' : 'Active', otherActive),
    ...createSection('Recently closed', recentlyClosed),
  ];
}

export function IncidentsScreen(): ReactElement {
  const { sync } = useServices();
  const ownUnitName = useAccount()?.user.unit ?? '';
  const incidents = useIncidents();
  const nowMs = useNow(AGE_UPDATE_INTERVAL_MS);
  const formatOffset = useFormatOffset(useOwnPosition(nowMs));
  const paddingBottom = useTabBarInset();
  const entries = useMemo(
    () => listEntries(incidents.data ?? [], ownUnitName, nowMs),
    [incidents.data, ownUnitName, nowMs],
  );

  function renderEntry({ item, index }: { item: ListEntry; index: number }): ReactElement {
    if (typeof item === 'string') return <SectionLabel>{item}</SectionLabel>;
    return (
      <View style={typeof entries[index - 1] !== 'string' && styles.spaced}>
        {/* The key keeps a recycled row from showing another incident's error or cooldown. */}
        <IncidentCard
          key={item.id}
          incident={item}
          ownUnitName={ownUnitName}
          offset={formatOffset(getIncidentCoordinate(item))}
          nowMs={nowMs}
        />
      </View>
    );
  }

  function retry(): void {
    sync.reconnectIfNeeded();
    void incidents.refetch();
  }

  const banners = (
    <StatusBanners
      offlineMessage="Offline. New calls cannot reach you."
      bannerStyle={styles.spaced}
    />
  );

  return (
    <Screen>
      <TabHeader gradient="incidents" title="Incidents" />
      {entries.length > 0 ? (
        <FlashList
          data={entries}
          renderItem={renderEntry}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          getItemType={(item) => typeof item}
          ListHeaderComponent={banners}
          // A new call is inserted at the top, and must not be scrolled out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
        />
      ) : (
        <ScrollView contentContainerStyle={[styles.page, { paddingBottom }]}>
          {banners}
          <View style={styles.placeholder}>
            {incidents.data ? (
              <EmptyState
                icon="shield-checkmark"
                tone="good"
                title="No active incidents"
                message="Calls from dispatch appear here, and alert you when your unit is assigned."
              />
            ) : (
              <LoadingState subject="incidents" hasFailed={incidents.isError} onRetry={retry} />
            )}
          </View>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: spacing.lg },
  placeholder: { flexGrow: 1, paddingTop: spacing.lg },
  spaced: { marginTop: spacing.md },
});
