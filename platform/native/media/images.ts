import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import {
  type ImageFile,
  limitImageSize,
  type TemporaryFile,
  type VideoDetails,
} from '@/platform/media';

import { describeFile } from './temporaryFiles';

export const JPEG_QUALITY = 0.8;

const VIDEO_LOAD_TIMEOUT_MS = 15_000;

async function saveAsJpeg(
  source: string | VideoThumbnail,
  maxLongSidePx: number,
): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(source);
  // Full-size bitmaps are too large to leave to the garbage collector.
  const nativeObjects: { release(): void }[] = [context];
  try {
    // Decoding applies the EXIF orientation, so only the decoded image has the upright size.
    const upright = await context.renderAsync();
    nativeObjects.push(upright);
    const size = limitImageSize(upright.width, upright.height, maxLongSidePx);
    const resized = await context.resize(size).renderAsync();
    nativeObjects.push(resized);
    const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { ...describeFile(saved.uri), widthPx: saved.width, heightPx: saved.height };
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

export function convertToJpeg(source: TemporaryFile, maxLongSidePx: number): Promise<ImageFile> {
  return saveAsJpeg(source.uri, maxLongSidePx);
}

function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  if (player.status === 'readyToPlay') return Promise.resolve();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`video did not load within ${VIDEO_LOAD_TIMEOUT_MS} ms`)),
      VIDEO_LOAD_TIMEOUT_MS,
    );
    player.addListener('statusChange', ({ status, error }) => {
      if (status !== 'readyToPlay' && status !== 'error') return;
      clearTimeout(timer);
      if (status === 'readyToPlay') resolve();
      else reject(new Error(`video failed to load: ${error?.message}`));
    });
  });
}

export async function inspectVideo(video: TemporaryFile): Promise<VideoDetails> {
  const player = createVideoPlayer(video.uri);
  try {
    await waitUntilLoaded(player);
    const [frame] = await player.generateThumbnailsAsync([0]);
    if (!frame) throw new Error('video has no frame at 0 s');
    const firstFrame = await saveAsJpeg(frame, Infinity).finally(() => frame.release());
    return {
      widthPx: firstFrame.widthPx,
      heightPx: firstFrame.heightPx,
      durationMs: Math.round(player.duration * 1000),
      firstFrame,
    };
  } finally {
    player.release();
  }
}
