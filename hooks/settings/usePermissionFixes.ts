import { usePlatform, useServices } from '@/contexts/AppContext';

import { useDeviceStatus } from './useDeviceState';

export interface PermissionFix {
  label: string;
  onPress: () => void;
}

export type PermissionFixes = Record<
  'notifications' | 'location' | 'appSettings' | 'locationService' | 'batteryOptimization',
  PermissionFix
>;

/** Each fix shows the system's own prompt while it is still available, and settings after that. */
export function usePermissionFixes(): PermissionFixes {
  const { systemSettings } = usePlatform();
  const { device, tasks } = useServices();
  const { locationPermission, notificationPermission } = useDeviceStatus();

  function createFix(label: string, applyFix: () => Promise<void>): PermissionFix {
    return { label, onPress: () => void tasks.run('ui.fixPermission', applyFix) };
  }

  const appSettings = createFix('Open settings', () => systemSettings.openAppSettings());
  return {
    appSettings,
    notifications:
      notificationPermission === 'undetermined'
        ? createFix('Allow', () => device.requestNotifications())
        : appSettings,
    // iOS shows its prompt for "Always" only once, so "while in use" is changed in settings.
    location:
      locationPermission?.canAskAgain && locationPermission.access !== 'whileInUse'
        ? createFix('Allow', () => device.requestBackgroundLocation())
        : appSettings,
    locationService: createFix('Open settings', () => systemSettings.openLocationSettings()),
    batteryOptimization: createFix('Open settings', () =>
      systemSettings.openBatteryOptimizationSettings(),
    ),
  };
}
