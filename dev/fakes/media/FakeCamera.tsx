import type { CameraProps } from '@/platform/media';
import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';

import { previewFiles } from './blobFiles';
import { createCanvasContext, saveCanvas } from './canvasImages';
import { drawScene, SCENE_HEIGHT, SCENE_WIDTH } from './drawScene';

/** Gives a 2,400 by 3,200 photo, which the app has to scale down like a real one. */
const PHOTO_SCALE = 5;
const FRAME_INTERVAL_MS = 100;

export function FakeCamera({ ref, facing, onReady, onError }: CameraProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const isMirrored = facing === 'front';

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (!context) return onError(new Error('canvas has no 2d context'));
    drawScene(context, 0, isMirrored);
    onReady();
    const timer = setInterval(() => {
      if (recorderRef.current) drawScene(context, performance.now(), isMirrored);
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isMirrored, onReady, onError]);

  useImperativeHandle(ref, () => ({
    takePhoto() {
      const context = createCanvasContext(SCENE_WIDTH * PHOTO_SCALE, SCENE_HEIGHT * PHOTO_SCALE);
      drawScene(context, 0, isMirrored);
      return saveCanvas(context.canvas, previewFiles);
    },
    async recordVideo({ maxDurationSec }) {
      if (!canvasRef.current) throw new Error('camera is not mounted');
      const stream = canvasRef.current.captureStream();
      const recorder = new MediaRecorder(stream, { mimeType: 'video/mp4' });
      recorderRef.current = recorder;
      const timer = setTimeout(() => recorder.stop(), maxDurationSec * 1000);
      const recording = await new Promise<Blob>((resolve) => {
        recorder.ondataavailable = ({ data }) => resolve(data);
        recorder.start();
      });
      clearTimeout(timer);
      recorderRef.current = null;
      return previewFiles.addBlob(recording);
    },
    stopRecording: () => recorderRef.current?.stop(),
  }));

  return (
    <canvas
      ref={canvasRef}
      width={SCENE_WIDTH}
      height={SCENE_HEIGHT}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
