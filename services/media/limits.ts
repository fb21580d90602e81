import type { MediaType } from '@/services/api/schema';

export const BYTES_PER_MB = 2 ** 20;

export const MAX_SIZE_BYTES: Record<MediaType, number> = {
  photo: 15 * BYTES_PER_MB,
  video: 100 * BYTES_PER_MB,
};

export const MAX_VIDEO_DURATION_SEC = 60;
export const MAX_CAPTION_LENGTH = 280;
export const MAX_LABEL_LENGTH = 60;
export const MAX_SHAPE_COUNT = 200;
export const PHOTO_LONG_SIDE_PX = 2048;
export const THUMBNAIL_LONG_SIDE_PX = 480;
export const CACHE_LIMIT_BYTES = 500 * BYTES_PER_MB;

export class MediaTooLargeError extends Error {
  constructor(
    readonly type: MediaType,
    readonly sizeBytes: number,
  ) {
    super(`${type} must be at most ${MAX_SIZE_BYTES[type]} bytes; got ${sizeBytes}`);
    this.name = 'MediaTooLargeError';
  }
}

export function requireAllowedSize(type: MediaType, sizeBytes: number): void {
  if (sizeBytes > MAX_SIZE_BYTES[type]) throw new MediaTooLargeError(type, sizeBytes);
}
