import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import type { MapLayer } from '@/services/map/mapItems';

/** Opens the Map tab, centered on a marker and with its card open. */
export function useShowOnMap(): (focusKind: MapLayer, focusId: string) => void {
  const router = useRouter();
  return useCallback(
    (focusKind, focusId) => {
      // Navigating from a screen above the tabs would stack a second set of tabs on it.
      if (router.canDismiss()) router.dismissAll();
      router.navigate({ pathname: '/map', params: { focusKind, focusId } });
    },
    [router],
  );
}
