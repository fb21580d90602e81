import type { LocationFix, TrackingState, User } from '@/services/api/schema';

import { getFixFreshness, getTrackingStatus, type TrackingStatus } from './freshness';

/** A user whose position the signed-in user may see, as of one moment. */
export interface Member {
  user: User;
  status: TrackingStatus;
  /** The latest fix, however old. */
  lastFix: LocationFix | null;
  /** The latest fix, or null once it is too old for the map. */
  position: LocationFix | null;
  /** True when the fix is older than twice the member's interval, also with tracking off. */
  isStale: boolean;
}

export function createMember(user: User, state: TrackingState, nowMs: number): Member {
  const freshness = state.position && getFixFreshness(state.position, state.intervalSec, nowMs);
  return {
    user,
    status: getTrackingStatus(state, nowMs),
    lastFix: state.position,
    position: freshness === 'expired' ? null : state.position,
    isStale: freshness !== 'fresh',
  };
}

/** The active users that have a tracking state, without the signed-in user. */
export function listMembers(
  users: readonly User[],
  states: readonly TrackingState[],
  ownUserId: string,
  nowMs: number,
): Member[] {
  const usersById = new Map(users.map((user) => [user.id, user]));
  return states.flatMap((state) => {
    const user = usersById.get(state.userId);
    return user?.isActive && user.id !== ownUserId ? [createMember(user, state, nowMs)] : [];
  });
}
