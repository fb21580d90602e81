import { type ImageFile, limitImageSize, type VideoDetails } from '@/platform/media';

import type { FakeTemporaryFiles } from './blobFiles';

export function createCanvasContext(width: number, height: number): CanvasRenderingContext2D {
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext(
    '2d',
  );
  if (!context) throw new Error('canvas has no 2d context');
  return context;
}

export async function saveCanvas(
  canvas: HTMLCanvasElement,
  files: FakeTemporaryFiles,
): Promise<ImageFile> {
  const blob = await new Promise<Blob | null>((resolve) => {
    canvas.toBlob(resolve, 'image/jpeg', 0.85);
  });
  if (!blob) throw new Error('canvas could not be encoded as JPEG');
  return { ...files.addBlob(blob), widthPx: canvas.width, heightPx: canvas.height };
}

export async function convertBlobToJpeg(
  blob: Blob,
  maxLongSidePx: number,
  files: FakeTemporaryFiles,
): Promise<ImageFile> {
  const bitmap = await createImageBitmap(blob);
  const { width, height } = limitImageSize(bitmap.width, bitmap.height, maxLongSidePx);
  const context = createCanvasContext(width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  return saveCanvas(context.canvas, files);
}

export async function inspectVideoElement(
  uri: string,
  files: FakeTemporaryFiles,
): Promise<VideoDetails> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    // A frame can be drawn only after a seek has completed.
    video.onloadeddata = () => (video.currentTime = 0.001);
    video.onseeked = resolve;
    video.onerror = () => reject(new Error(`video failed to load: ${video.error?.message}`));
    video.src = uri;
  });
  const context = createCanvasContext(video.videoWidth, video.videoHeight);
  context.drawImage(video, 0, 0);
  return {
    widthPx: video.videoWidth,
    heightPx: video.videoHeight,
    durationMs: Number.isFinite(video.duration) ? Math.round(video.duration * 1000) : 0,
    firstFrame: await saveCanvas(context.canvas, files),
  };
}
