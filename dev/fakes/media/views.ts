import type { MediaViews } from '@/platform/media';

import { FakeCamera } from './FakeCamera';
import { FakePhotoFlattener } from './FakePhotoFlattener';
import { FakeVideoPlayer } from './FakeVideoPlayer';

export const fakeMediaViews: MediaViews = {
  Camera: FakeCamera,
  VideoPlayer: FakeVideoPlayer,
  PhotoFlattener: FakePhotoFlattener,
};
