import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { CaptureScreen } from '@/components/media/capture/CaptureScreen';

export default function CaptureRoute(): ReactElement {
  const router = useRouter();
  const params = useLocalSearchParams<{ conversationId?: string; ackRequired?: string }>();
  return <CaptureScreen onDraft={() => router.push({ pathname: '/annotate', params })} />;
}
