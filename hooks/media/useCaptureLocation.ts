import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { usePlatform, useServices } from '@/contexts/AppContext';
import { useNow } from '@/hooks/useNow';
import { selectCapturePosition } from '@/services/media/pinRule';
import type { CaptureOrigin, CapturePosition } from '@/services/media/types';
import { canReadLocation } from '@/services/positions/OwnPositionService';
import { SECOND_MS } from '@/services/time/durations';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

export interface CaptureLocation {
  /** The pin that a capture would get now. */
  position: CapturePosition | null;
  /** `askable` and `blocked` need the user: a system prompt, or system settings. */
  access: 'available' | 'askable' | 'blocked';
  grantAccess(): void;
  getOrigin(): CaptureOrigin;
}

/** Reads the phone's position while the camera is open, whether or not tracking is on. */
export function useCaptureLocation(isCameraOpen: boolean): CaptureLocation {
  const { clock, ownPosition, tasks, tracking } = useServices();
  const { systemSettings } = usePlatform();
  const { permission, reading } = useStore(ownPosition.store);
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const { data: trackedFix = null } = useQuery({
    queryKey: ['captureTrackedFix'],
    queryFn: () => tracking.getLastFix(),
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
  });

  useEffect(
    () => (isCameraOpen ? ownPosition.subscribe() : undefined),
    [isCameraOpen, ownPosition],
  );

  function getAccess(): CaptureLocation['access'] {
    if (!permission || canReadLocation(permission)) return 'available';
    return permission.isServiceEnabled && permission.canAskAgain ? 'askable' : 'blocked';
  }

  function grantAccess(): void {
    void tasks.run('media.grantLocation', () => {
      if (getAccess() === 'askable') return ownPosition.requestPermission();
      return permission?.isServiceEnabled
        ? systemSettings.openAppSettings()
        : systemSettings.openLocationSettings();
    });
  }

  function getOrigin(): CaptureOrigin {
    const fixes = [ownPosition.store.getState().reading, trackedFix];
    return {
      position: selectCapturePosition(fixes, clock.getTimeMs()),
      capturedAt: clock.getTimestamp(),
    };
  }

  const position = selectCapturePosition([reading, trackedFix], nowMs);
  return { position, access: getAccess(), grantAccess, getOrigin };
}
