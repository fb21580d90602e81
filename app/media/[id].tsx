import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ViewerScreen } from '@/components/media/viewer/ViewerScreen';

export default function MediaViewerRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ViewerScreen key={id} id={id} />;
}
