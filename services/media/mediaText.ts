import type { MediaItem, MediaType } from '../api/schema';
import type { FailureCode } from '../queue/types';

import { BYTES_PER_MB, MAX_SIZE_BYTES, MediaTooLargeError } from './limits';

export const MEDIA_TYPE_NAMES: Record<MediaType, string> = { photo: 'Photo', video: 'Video' };

const UPLOAD_FAILURE_TEXTS: Partial<Record<FailureCode, string>> = {
  not_found: 'You are no longer in this conversation.',
  forbidden: 'You are no longer in this conversation.',
  payload_too_large: 'It is too large for the server.',
  unsupported_media_type: 'This file format can’t be shared.',
  internal: 'The server could not store it.',
};

/** "0:07", "1:00". */
export function formatClipTime(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Rounds up, so that a size just over a limit does not read as the limit. */
export function formatFileSize(sizeBytes: number): string {
  return `${(Math.ceil((sizeBytes / BYTES_PER_MB) * 10) / 10).toLocaleString()} MB`;
}

export function describeItem({ type, authorName }: MediaItem): string {
  return `${MEDIA_TYPE_NAMES[type]} by ${authorName}`;
}

export function describeUploadFailure(failureCode: FailureCode): string {
  return `Not sent. ${UPLOAD_FAILURE_TEXTS[failureCode] ?? 'The server refused it.'}`;
}

/** Explains a size refusal, and returns `fallbackText` for any other error. */
export function describeMediaError(error: unknown, fallbackText: string): string {
  if (!(error instanceof MediaTooLargeError)) return fallbackText;
  const limit = formatFileSize(MAX_SIZE_BYTES[error.type]);
  const advice = error.type === 'video' ? 'Trim it or choose a shorter one.' : 'Choose another.';
  return `That ${error.type} is ${formatFileSize(error.sizeBytes)} and the limit is ${limit}. ${advice}`;
}
