import type { ReactElement } from 'react';

import { StatusBanners } from '@/components/status/StatusBanners';
import { Banner } from '@/components/ui';
import type { MapContentResult } from '@/hooks/map/useMapContent';
import { useIsOffline } from '@/hooks/useIsOffline';

import { LocationBanner } from './LocationBanner';

interface MapBannersProps {
  content: MapContentResult;
  hasOpenCard: boolean;
  /** The selected item has expired, or may no longer be seen. */
  isSelectionMissing: boolean;
  onDismissSelection: () => void;
}

export function MapBanners(props: MapBannersProps): ReactElement {
  return (
    <>
      <StatusBanners offlineMessage="Offline. Positions are not updating." bannerStyle={null} />
      <ContentBanner {...props} />
      {!props.hasOpenCard && <LocationBanner />}
    </>
  );
}

function ContentBanner({
  content,
  isSelectionMissing,
  onDismissSelection,
}: MapBannersProps): ReactElement | null {
  const isOffline = useIsOffline();
  if (content.hasFailed && !isOffline) {
    return (
      <Banner
        tone="danger"
        icon="warning"
        message="The map could not be updated."
        action={{ label: 'Try again', onPress: content.retry }}
      />
    );
  }
  if (content.isLoading) {
    return isOffline ? null : <Banner icon="sync" message="Loading positions…" />;
  }
  if (isSelectionMissing) {
    return (
      <Banner
        icon="help-circle"
        message="That position is no longer available."
        action={{ label: 'OK', onPress: onDismissSelection }}
      />
    );
  }
  if (!isOffline && !content.items.some(({ kind }) => kind === 'member')) {
    return <Banner icon="people" message="Teammates appear here when they share their location." />;
  }
  return null;
}
