import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, CenteredPage, Hero } from '@/components/ui';

export default function NotFoundRoute(): ReactElement {
  const router = useRouter();
  return (
    <CenteredPage>
      <Hero
        icon="compass"
        title="That link leads nowhere"
        message="It may be incomplete, or meant for a newer version of Readback."
      />
      <Button label="Open Readback" onPress={() => router.replace('/')} />
    </CenteredPage>
  );
}
