import type { ReactElement } from 'react';

import { Avatar, IconAvatar } from '@/components/ui';
import type { ConversationView } from '@/services/messaging/types';

interface ConversationAvatarProps {
  conversation: Pick<ConversationView, 'kind' | 'title'>;
  size?: number;
}

export function ConversationAvatar({ conversation, size }: ConversationAvatarProps): ReactElement {
  switch (conversation.kind) {
    case 'team':
      return <IconAvatar icon="people" gradient="team" size={size} />;
    case 'incident':
      return <IconAvatar icon="flame" gradient="danger" size={size} />;
    case 'direct':
      return <Avatar name={conversation.title} size={size} />;
  }
}
