import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraProps } from '@/platform/media';

import { describeFile } from './temporaryFiles';

/** 60 s at this rate is about 20 MB. */
const VIDEO_BITS_PER_SECOND = 2_500_000;

export function NativeCamera({
  ref,
  mode,
  facing,
  isFlashOn,
  isMuted,
  onReady,
  onError,
}: CameraProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  // Otherwise the screen's automatic lock can end a recording.
  useKeepAwake();

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({ shutterSound: false });
      if (!picture) throw new Error('camera returned no photo');
      return describeFile(picture.uri);
    },
    async recordVideo({ maxDurationSec, maxSizeBytes }) {
      const recording = await cameraRef.current?.recordAsync({
        maxDuration: maxDurationSec,
        maxFileSize: maxSizeBytes,
        // iOS applies videoBitrate only with a codec, and every Android phone plays H.264.
        codec: 'avc1',
      });
      if (!recording) throw new Error('camera returned no video');
      return describeFile(recording.uri);
    },
    stopRecording() {
      cameraRef.current?.stopRecording();
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      mode={mode === 'photo' ? 'picture' : 'video'}
      facing={facing}
      flash={isFlashOn && mode === 'photo' ? 'on' : 'off'}
      enableTorch={isFlashOn && mode === 'video'}
      mute={isMuted}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      // The app is locked to portrait; without this, iOS saves a landscape photo on its side.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
