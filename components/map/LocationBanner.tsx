import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui';
import { useServices } from '@/contexts/AppContext';

/** Says why the user's own position is missing or vague, and leads to the fix. */
export function LocationBanner(): ReactElement | null {
  const { device, platform, tasks } = useServices();
  const permission = useStore(device.store, (state) => state.locationPermission);
  if (!permission) return null;

  function createSettingsAction(method: 'openAppSettings' | 'openLocationSettings'): {
    label: string;
    onPress: () => void;
  } {
    return {
      label: 'Open settings',
      onPress: () => void tasks.run('map.openSettings', () => platform.systemSettings[method]()),
    };
  }

  if (permission.access === 'undetermined') {
    return (
      <Banner
        tone="info"
        icon="navigate"
        message="Allow location to see yourself and how far away others are."
        action={{ label: 'Allow', onPress: () => void device.requestForegroundLocation() }}
      />
    );
  }
  if (permission.access === 'denied') {
    return (
      <Banner
        tone="attention"
        icon="location"
        message="Location access is off, so you are not on the map."
        action={createSettingsAction('openAppSettings')}
      />
    );
  }
  if (!permission.isServiceEnabled) {
    return (
      <Banner
        tone="attention"
        icon="location"
        message="Location is switched off on this phone."
        action={createSettingsAction('openLocationSettings')}
      />
    );
  }
  if (!permission.isPrecise) {
    return (
      <Banner
        tone="attention"
        icon="location"
        message="Precise location is off, so your position is approximate."
        action={createSettingsAction('openAppSettings')}
      />
    );
  }
  return null;
}
