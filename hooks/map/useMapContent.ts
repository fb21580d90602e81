import { useMemo } from 'react';

import { useIncidents } from '@/hooks/incidents/useIncidents';
import { useMediaPins } from '@/hooks/media/useMediaPins';
import { useMembers, useVehicles } from '@/hooks/positions/usePositions';
import { listMapItems, type MapItem } from '@/services/map/mapItems';

import type { MapSelection } from './useMapSelection';

export interface MapContentResult {
  items: MapItem[];
  /** True until members and incidents have been read, or have failed. */
  isLoading: boolean;
  hasFailed: boolean;
  retry: () => void;
}

export function useMapContent(selection: MapSelection | null, nowMs: number): MapContentResult {
  const selectedKey = selection?.key ?? null;
  const { members, hasFailed, retry } = useMembers(nowMs);
  const vehicles = useVehicles();
  const incidents = useIncidents();
  const mediaPins = useMediaPins(selection?.kind === 'media' ? selection.id : undefined);

  const items = useMemo(
    () =>
      listMapItems(
        { members: members ?? [], vehicles, incidents: incidents.data ?? [], mediaPins },
        selectedKey,
        nowMs,
      ),
    [members, vehicles, incidents.data, mediaPins, selectedKey, nowMs],
  );

  return {
    items,
    isLoading: (members === null && !hasFailed) || incidents.isPending,
    hasFailed: hasFailed || incidents.isError,
    retry() {
      retry();
      void incidents.refetch();
    },
  };
}
