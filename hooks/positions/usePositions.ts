import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/AppContext';
import { useAccount } from '@/hooks/session/useSession';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useUsers } from '@/hooks/useDirectory';
import { useIsForeground } from '@/hooks/useIsForeground';
import type { TrackingState, Vehicle } from '@/services/api/schema';
import { listMembers, type Member } from '@/services/positions/members';
import { TRACKING_STATES_TOPIC, VEHICLES_TOPIC } from '@/services/positions/positionStore';

/** How often ages and freshness are worked out again without new data. */
export const AGE_UPDATE_INTERVAL_MS = 5000;

const NO_VEHICLES: Vehicle[] = [];

/** Positions change every second, so a screen reads them only while it can be seen. */
function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}

export function useTrackingStates(): UseQueryResult<TrackingState[] | null> {
  const { positions } = useServices();
  return useDatabaseQuery({
    queryKey: ['trackingStates'],
    topics: [TRACKING_STATES_TOPIC],
    read: () => positions.listTrackingStates(),
    subscribed: useIsScreenVisible(),
  });
}

export function useVehicles(): Vehicle[] {
  const { positions } = useServices();
  const { data } = useDatabaseQuery({
    queryKey: ['vehicles'],
    topics: [VEHICLES_TOPIC],
    read: () => positions.listVehicles(),
    subscribed: useIsScreenVisible(),
  });
  return data ?? NO_VEHICLES;
}

interface MembersResult {
  /** Null until the first list has been loaded. */
  members: Member[] | null;
  hasFailed: boolean;
  retry: () => void;
}

export function useMembers(nowMs: number): MembersResult {
  const { positions, sync } = useServices();
  const ownUserId = useAccount()?.user.id;
  const states = useTrackingStates();
  const users = useUsers();
  const hasRefreshFailed = useStore(positions.store, (state) => state.hasRefreshFailed);

  const members = useMemo(
    () =>
      states.data && users.data && ownUserId
        ? listMembers(users.data, states.data, ownUserId, nowMs)
        : null,
    [states.data, users.data, ownUserId, nowMs],
  );

  function retry(): void {
    sync.reconnectIfNeeded();
    void positions.refresh();
    void states.refetch();
    void users.refetch();
  }

  return { members, hasFailed: hasRefreshFailed || states.isError || users.isError, retry };
}
