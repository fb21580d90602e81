import { useStore } from 'zustand';

import { usePlatform, useServices } from '@/contexts/AppContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { listAlertObstacles, type AlertObstacle } from '@/services/alerts/alertObstacles';
import type { DeviceStatus } from '@/services/device/DeviceStatusService';
import { FIXES_TOPIC } from '@/services/tracking/FixRecorder';
import type { TrackingState } from '@/services/tracking/TrackingService';

export function useDeviceStatus(): DeviceStatus {
  return useStore(useServices().device.store);
}

export function useTracking(): TrackingState {
  return useStore(useServices().tracking.store);
}

export function useLastFixSentAtMs(): number | null {
  const { tracking } = useServices();
  const { data } = useDatabaseQuery({
    queryKey: ['lastFixSentAtMs'],
    topics: [FIXES_TOPIC],
    read: () => tracking.getLastSentAtMs(),
  });
  return data ?? null;
}

export function useAlertObstacles(): AlertObstacle[] {
  const { backgroundConnection } = usePlatform();
  return listAlertObstacles(
    useDeviceStatus(),
    useTracking().status,
    backgroundConnection.isSupported,
  );
}
