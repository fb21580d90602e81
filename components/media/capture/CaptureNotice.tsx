import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/status/OfflineBanner';
import { Banner } from '@/components/ui';
import type { CaptureLocation } from '@/hooks/media/useCaptureLocation';
import type { CapturePermissionControl } from '@/hooks/media/useCapturePermission';

interface CaptureNoticeProps {
  errorText: string | null;
  /** Null in photo mode. */
  microphone: CapturePermissionControl | null;
  location: CaptureLocation;
}

/** The one most important notice, so that the viewfinder stays clear. */
export function CaptureNotice({
  errorText,
  microphone,
  location,
}: CaptureNoticeProps): ReactElement {
  if (errorText) return <Banner tone="danger" icon="alert-circle" message={errorText} />;
  if (microphone?.permission === 'undetermined') {
    return (
      <Banner
        tone="info"
        icon="mic"
        message="Videos need the microphone to record sound."
        action={{ label: 'Allow', onPress: microphone.grant }}
      />
    );
  }
  if (microphone?.permission === 'denied') {
    return (
      <Banner
        tone="attention"
        icon="mic-off"
        message="Microphone access is off, so videos have no sound."
        action={{ label: 'Settings', onPress: microphone.grant }}
      />
    );
  }
  if (location.access === 'askable') {
    return (
      <Banner
        tone="info"
        icon="location"
        message="Your location pins what you share on the map."
        action={{ label: 'Allow', onPress: location.grantAccess }}
      />
    );
  }
  if (location.access === 'blocked') {
    return (
      <Banner
        tone="attention"
        icon="location-outline"
        message="Location is off, so this won’t appear on the map."
        action={{ label: 'Settings', onPress: location.grantAccess }}
      />
    );
  }
  return <OfflineBanner message="Offline. What you share will send when you reconnect." />;
}
