import type { MediaViews } from '@/platform/media';

import { NativeCamera } from './NativeCamera';
import { NativePhotoFlattener } from './NativePhotoFlattener';
import { NativeVideoPlayer } from './NativeVideoPlayer';

export const nativeMediaViews: MediaViews = {
  Camera: NativeCamera,
  VideoPlayer: NativeVideoPlayer,
  PhotoFlattener: NativePhotoFlattener,
};
