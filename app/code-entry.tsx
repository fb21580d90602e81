import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CodeEntryScreen } from '@/components/auth/CodeEntryScreen';

export default function CodeEntryRoute(): ReactElement {
  const { agencyCode, email } = useLocalSearchParams();
  if (typeof agencyCode !== 'string' || typeof email !== 'string') {
    return <Redirect href="/sign-in" />;
  }
  return <CodeEntryScreen address={{ agencyCode, email }} />;
}
