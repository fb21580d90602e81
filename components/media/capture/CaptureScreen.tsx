import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useCapture } from '@/hooks/media/useCapture';
import { useCaptureLocation } from '@/hooks/media/useCaptureLocation';
import { useCapturePermission } from '@/hooks/media/useCapturePermission';
import { useGoBack } from '@/hooks/useGoBack';

import { MediaScreen } from '../MediaScreen';

import { CameraPanel } from './CameraPanel';
import { CameraPermissionPage } from './CameraPermissionPage';

export function CaptureScreen({ onDraft }: { onDraft: () => void }): ReactElement {
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const camera = useCapturePermission('camera');
  const location = useCaptureLocation(isFocused && camera.permission === 'granted');
  const capture = useCapture(location.getOrigin, onDraft);
  // Android's back button ends a recording instead of losing it.
  usePreventRemove(capture.recordingStartedAtMs !== null, capture.stopRecording);

  if (camera.permission === null) return <MediaScreen />;
  if (camera.permission !== 'granted') {
    return <CameraPermissionPage camera={camera} capture={capture} onClose={goBack} />;
  }
  return (
    <CameraPanel isActive={isFocused} capture={capture} location={location} onClose={goBack} />
  );
}
