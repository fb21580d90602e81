import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { usePlatform, useServices } from '@/contexts/AppContext';
import { useAccount } from '@/hooks/session/useSession';
import type { MapCoordinate } from '@/platform/map';
import { formatDistanceAndBearing } from '@/services/geo/format';
import { type OwnFix, selectOwnPosition } from '@/services/positions/ownPosition';

import { useTrackingStates } from './usePositions';

/** Reads the phone's position while the screen is focused. It never asks for permission. */
export function useOwnPosition(nowMs: number): OwnFix | null {
  const { ownPosition } = useServices();
  useFocusEffect(useCallback(() => ownPosition.subscribe(), [ownPosition]));

  const { reading, isLive } = useStore(ownPosition.store);
  const ownUserId = useAccount()?.user.id;
  const lastFix = useTrackingStates().data?.find(({ userId }) => userId === ownUserId)?.position;
  return selectOwnPosition(isLive ? reading : null, [reading, lastFix ?? null], nowMs);
}

/** Gives text such as "210 m NW", or null when either position is unknown. */
export type FormatOffset = (target: MapCoordinate | null) => string | null;

export function useFormatOffset(origin: MapCoordinate | null): FormatOffset {
  const { measurementSystem } = usePlatform().systemSettings;
  return useCallback(
    (target) => origin && target && formatDistanceAndBearing(origin, target, measurementSystem),
    [origin, measurementSystem],
  );
}
