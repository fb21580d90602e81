import type { ReactElement } from 'react';

import { Banner, Button, CenteredPage, Hero, IconButton } from '@/components/ui';
import type { CaptureControl } from '@/hooks/media/useCapture';
import type { CapturePermissionControl } from '@/hooks/media/useCapturePermission';

interface CameraPermissionPageProps {
  camera: CapturePermissionControl;
  capture: CaptureControl;
  onClose: () => void;
}

export function CameraPermissionPage({
  camera,
  capture,
  onClose,
}: CameraPermissionPageProps): ReactElement {
  const isDenied = camera.permission === 'denied';
  return (
    <CenteredPage cornerControl={<IconButton icon="close" label="Close" onPress={onClose} />}>
      {isDenied ? (
        <Hero
          icon="videocam-off"
          tone="attention"
          title="Camera access is off"
          message="To take photos and video, turn on Camera for Readback in your phone’s settings."
        />
      ) : (
        <Hero
          icon="camera"
          title="Show what you see"
          message="Readback needs the camera to share photos and video with your team."
        />
      )}
      {!!capture.errorText && (
        <Banner tone="danger" icon="alert-circle" message={capture.errorText} />
      )}
      <Button
        label={isDenied ? 'Open settings' : 'Continue'}
        icon={isDenied ? 'settings' : undefined}
        onPress={camera.grant}
      />
      <Button
        label="Choose from library"
        icon="images"
        variant="secondary"
        isBusy={capture.isBusy}
        onPress={() => capture.start('library')}
      />
    </CenteredPage>
  );
}
