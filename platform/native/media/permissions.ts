import { Camera, type PermissionResponse } from 'expo-camera';

import type { CaptureDevice, CapturePermission } from '@/platform/media';

function toCapturePermission(response: PermissionResponse): CapturePermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export async function getPermission(device: CaptureDevice): Promise<CapturePermission> {
  return toCapturePermission(
    device === 'camera'
      ? await Camera.getCameraPermissionsAsync()
      : await Camera.getMicrophonePermissionsAsync(),
  );
}

export async function requestPermission(device: CaptureDevice): Promise<CapturePermission> {
  return toCapturePermission(
    device === 'camera'
      ? await Camera.requestCameraPermissionsAsync()
      : await Camera.requestMicrophonePermissionsAsync(),
  );
}
