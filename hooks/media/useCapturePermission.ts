import { useCallback, useEffect, useState } from 'react';

import { usePlatform, useServices } from '@/contexts/AppContext';
import type { CaptureDevice, CapturePermission } from '@/platform/media';

export interface CapturePermissionControl {
  /** Null until it has been read. */
  permission: CapturePermission | null;
  /** Asks the user, or opens system settings when only they can grant it. */
  grant(): void;
}

export function useCapturePermission(device: CaptureDevice): CapturePermissionControl {
  const { appState, media, systemSettings } = usePlatform();
  const { tasks } = useServices();
  const [permission, setPermission] = useState<CapturePermission | null>(null);

  const readPermission = useCallback(
    () =>
      void tasks.run('media.getPermission', async () =>
        setPermission(await media.getPermission(device)),
      ),
    [device, media, tasks],
  );

  useEffect(() => {
    readPermission();
    return appState.onForegroundChange(readPermission);
  }, [appState, readPermission]);

  function grant(): void {
    void tasks.run('media.requestPermission', async () => {
      if (permission === 'denied') await systemSettings.openAppSettings();
      else setPermission(await media.requestPermission(device));
    });
  }

  return { permission, grant };
}
