import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ConversationScreen } from '@/components/conversation/ConversationScreen';

export default function ConversationRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ConversationScreen key={id} conversationId={id} />;
}
