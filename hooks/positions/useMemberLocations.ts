import { useMemo } from 'react';

import { useNow } from '@/hooks/useNow';
import { formatAge, joinDetails } from '@/services/format';

import { useFormatOffset, useOwnPosition } from './useOwnPosition';
import { AGE_UPDATE_INTERVAL_MS, useMembers } from './usePositions';

export interface MemberLocation {
  /** For example "Seen 7 min ago · 210 m NW", or "No position". */
  summary: string;
  canLocate: boolean;
}

/** For a list of people outside the roster. Call it once for the whole list. */
export function useMemberLocations(): (userId: string) => MemberLocation {
  const nowMs = useNow(AGE_UPDATE_INTERVAL_MS);
  const { members } = useMembers(nowMs);
  const formatOffset = useFormatOffset(useOwnPosition(nowMs));

  return useMemo(() => {
    const positionsByUserId = new Map(members?.map(({ user, position }) => [user.id, position]));
    return (userId) => {
      const position = positionsByUserId.get(userId);
      if (!position) return { summary: 'No position', canLocate: false };
      return {
        summary: joinDetails(
          `Seen ${formatAge(position.recordedAt, nowMs)}`,
          formatOffset(position),
        ),
        canLocate: true,
      };
    };
  }, [members, formatOffset, nowMs]);
}
