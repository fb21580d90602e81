import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import type { BannerProps } from '@/components/ui/Banner';

/** For a write to the local database that failed. */
export function SaveFailureBanner(props: Pick<BannerProps, 'style' | 'isFlush'>): ReactElement {
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      message="This phone could not save that. Free some storage and try again."
      {...props}
    />
  );
}
