import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { getItemKey, MAP_LAYERS, type MapLayer } from '@/services/map/mapItems';

export interface MapSelection {
  kind: MapLayer;
  id: string;
  key: string;
  /** True when another screen asked for the item, which can then be anywhere. */
  shouldCenter: boolean;
  /** Differs for every selection, also of the same item. */
  sequence: number;
}

interface MapSelectionState {
  selection: MapSelection | null;
  selectItem: (kind: MapLayer, id: string) => void;
  clearSelection: () => void;
}

/** The marker whose card is open. The route's `focusKind` and `focusId` select one too. */
export function useMapSelection(): MapSelectionState {
  const router = useRouter();
  const { focusKind, focusId } = useLocalSearchParams<{ focusKind?: string; focusId?: string }>();
  const [selection, setSelection] = useState<MapSelection | null>(null);

  const select = useCallback((kind: MapLayer, id: string, shouldCenter: boolean) => {
    const key = getItemKey(kind, id);
    setSelection((previous) => ({
      kind,
      id,
      key,
      shouldCenter,
      sequence: (previous?.sequence ?? 0) + 1,
    }));
  }, []);

  useEffect(() => {
    const kind = MAP_LAYERS.find((layer) => layer === focusKind);
    if (!kind || !focusId) return;
    select(kind, focusId, true);
    // Without this, locating the same member again would not change the parameters.
    router.setParams({ focusKind: undefined, focusId: undefined });
  }, [focusKind, focusId, router, select]);

  const hasSelection = selection !== null;
  useFocusEffect(
    useCallback(() => {
      if (!hasSelection) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelection(null);
        return true;
      });
      return () => subscription.remove();
    }, [hasSelection]),
  );

  return {
    selection,
    selectItem: (kind, id) => select(kind, id, false),
    clearSelection: () => setSelection(null),
  };
}
