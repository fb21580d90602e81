import { Camera } from 'expo-camera';

import { getPermission, requestPermission } from './permissions';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestMicrophonePermissionsAsync: jest.fn() },
}));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the camera permission %j as %s', async (response, expected) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await getPermission('camera')).toBe(expected);
});

it('requests the microphone by itself', async () => {
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: true });

  expect(await requestPermission('microphone')).toBe('granted');
});
