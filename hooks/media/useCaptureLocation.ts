import { useEffect } from 'react';
import { useStore } from 'zustand';

import { usePlatform, useServices } from '@/contexts/AppContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useNow } from '@/hooks/useNow';
import { hasLocationAccess } from '@/services/device/DeviceStatusService';
import { selectCapturePosition } from '@/services/media/pinRule';
import type { CaptureOrigin, CapturePosition } from '@/services/media/types';
import { SECOND_MS } from '@/services/time/durations';
import { FIXES_TOPIC } from '@/services/tracking/FixRecorder';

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
  const { clock, device, ownPosition, tasks, tracking } = useServices();
  const { systemSettings } = usePlatform();
  const permission = useStore(device.store, (status) => status.locationPermission);
  const reading = useStore(ownPosition.store, (state) => state.reading);
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const { data: trackedFix = null } = useDatabaseQuery({
    queryKey: ['captureLastFix'],
    topics: [FIXES_TOPIC],
    read: () => tracking.getLastFix(),
  });

  useEffect(
    () => (isCameraOpen ? ownPosition.subscribe() : undefined),
    [isCameraOpen, ownPosition],
  );

  function getAccess(): CaptureLocation['access'] {
    if (!permission || (permission.isServiceEnabled && hasLocationAccess(permission)))
      return 'available';
    return permission.isServiceEnabled && permission.canAskAgain ? 'askable' : 'blocked';
  }

  function grantAccess(): void {
    void tasks.run('media.grantLocation', () => {
      if (getAccess() === 'askable') return device.requestForegroundLocation();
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
