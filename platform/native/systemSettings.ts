import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { SystemSettings } from '../system';

function openSettingsScreen(androidAction: string): Promise<void> {
  return Platform.OS === 'android' ? Linking.sendIntent(androidAction) : Linking.openSettings();
}

export function createSystemSettings(): SystemSettings {
  const localeSystem = getLocales()[0].measurementSystem;
  return {
    measurementSystem: localeSystem === 'us' || localeSystem === 'uk' ? 'imperial' : 'metric',
    openAppSettings: () => Linking.openSettings(),
    openLocationSettings: () => openSettingsScreen('android.settings.LOCATION_SOURCE_SETTINGS'),
    openBatteryOptimizationSettings: () =>
      openSettingsScreen('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'),
  };
}
