import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { BackHeader, IconButton } from '@/components/ui';
import { useShowOnMap } from '@/hooks/map/useShowOnMap';
import { formatCount, formatRole, joinDetails } from '@/services/format';
import type { ConversationView } from '@/services/messaging/types';

function getSubtitle({ kind, memberIds, otherUser }: ConversationView): string {
  if (kind !== 'direct') return formatCount(memberIds.length, 'member');
  if (!otherUser?.isActive) return 'No longer with the agency';
  return joinDetails(formatRole(otherUser.role), otherUser.unit);
}

export function ConversationHeader({
  conversation,
}: {
  conversation: ConversationView;
}): ReactElement {
  const router = useRouter();
  const showOnMap = useShowOnMap();
  const { incidentId, otherUser } = conversation;
  return (
    <BackHeader
      gradient="messages"
      title={conversation.title}
      subtitle={getSubtitle(conversation)}
      trailing={
        incidentId ? (
          <IconButton
            icon="flame"
            label="Open incident"
            variant="header"
            onPress={() => router.navigate(`/incident/${incidentId}`)}
          />
        ) : (
          <IconButton
            icon="map"
            label="Show on map"
            variant="header"
            onPress={() =>
              otherUser ? showOnMap('member', otherUser.id) : router.dismissTo('/map')
            }
          />
        )
      }
    />
  );
}
