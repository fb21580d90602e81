import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { useShowOnMap } from '@/hooks/map/useShowOnMap';

interface LocateButtonProps {
  userId: string;
  name: string;
  /** False for someone without a position. */
  canLocate: boolean;
  /** Called before the map opens, to close a sheet. */
  onLocate?: () => void;
}

export function LocateButton({
  userId,
  name,
  canLocate,
  onLocate,
}: LocateButtonProps): ReactElement {
  const showOnMap = useShowOnMap();
  return (
    <IconButton
      icon="locate"
      label={`Locate ${name}`}
      variant="tinted"
      shape="square"
      disabled={!canLocate}
      onPress={() => {
        onLocate?.();
        showOnMap('member', userId);
      }}
    />
  );
}
