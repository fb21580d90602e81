import type { ImageFile, TemporaryFile } from '@/platform/media';

import type { AnnotationShape, MediaItem, MediaMetadata } from '../api/schema';
import type { FailureCode } from '../queue/types';

/** Changes when an item or a pin is stored or deleted. */
export const MEDIA_TOPIC = 'media';
/** Changes when an upload is queued, sent, failed, retried or deleted. */
export const UPLOADS_TOPIC = 'mediaUploads';

export type MediaPart = 'file' | 'thumbnail';

export type MediaPin = MediaItem & { lat: number; lon: number };

export interface CapturePosition {
  lat: number;
  lon: number;
  /** Null for a position from a library item's metadata. */
  accuracyM: number | null;
}

/** Where and when an item was recorded. */
export interface CaptureOrigin {
  position: CapturePosition | null;
  capturedAt: string;
}

/** A captured item that has not been shared. Its files are temporary. */
export interface MediaDraft extends CaptureOrigin {
  id: string;
  /** The upright photo, or the first frame of the video. */
  image: ImageFile;
  video: { file: TemporaryFile; durationMs: number } | null;
}

export interface ShareRequest {
  conversationId: string;
  caption: string;
  ackRequired: boolean;
  shapes: AnnotationShape[];
  /** The photo with `shapes` drawn on it. Null for a video and for a photo without shapes. */
  flattenedPhoto: TemporaryFile | null;
}

export interface QueuedUpload {
  metadata: MediaMetadata;
  /** The message that is queued when the upload ends. */
  message: { id: string; ackRequired: boolean; createdAt: string };
}

export interface UploadView {
  item: MediaItem;
  createdAt: string;
  /** Null unless the upload has failed. */
  failureCode: FailureCode | null;
}

export interface TransferOptions {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?(fraction: number): void;
}
