import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { AnnotateScreen } from '@/components/media/annotate/AnnotateScreen';
import { useServices } from '@/contexts/AppContext';

/** Annotate and, under it, Capture. */
const FLOW_SCREEN_COUNT = 2;

export default function AnnotateRoute(): ReactElement {
  const router = useRouter();
  const { drafts } = useServices().media;
  const params = useLocalSearchParams<{ conversationId?: string; ackRequired?: string }>();
  const [draft] = useState(() => drafts.getDraft());

  function showConversation(conversationId: string): void {
    router.dismiss(FLOW_SCREEN_COUNT);
    if (conversationId !== params.conversationId) router.push(`/conversation/${conversationId}`);
  }

  if (!draft) return <Redirect href="/capture" />;
  return (
    <AnnotateScreen
      draft={draft}
      initialTarget={{
        conversationId: params.conversationId,
        ackRequired: params.ackRequired === '1',
      }}
      onShare={showConversation}
    />
  );
}
