import * as Location from 'expo-location';

import type { LocationPermission } from '../location';

export async function getLocationPermission(): Promise<LocationPermission> {
  const [foreground, background, isServiceEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  if (!foreground.granted) {
    return {
      access: foreground.status === 'undetermined' ? 'undetermined' : 'denied',
      isPrecise: false,
      canAskAgain: foreground.canAskAgain,
      isServiceEnabled,
    };
  }
  return {
    access: background.granted ? 'always' : 'whileInUse',
    isPrecise: foreground.ios?.accuracy === 'full' || foreground.android?.accuracy === 'fine',
    canAskAgain: background.canAskAgain,
    isServiceEnabled,
  };
}
