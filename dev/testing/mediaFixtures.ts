import type { ImageFile } from '@/platform/media';
import type { MediaType } from '@/services/api/schema';
import type { Services } from '@/services/createServices';
import type { ShareRequest } from '@/services/media/types';
import { createHash, randomBytes } from 'node:crypto';

import type { FakePlatform } from '@/dev/fakes/createFakePlatform';
import type { FakeMediaPlatform } from '@/dev/fakes/media';

const MP4_HEADER = Buffer.from('\0\0\0\x14ftypisom\0\0\0\0isom', 'latin1');

export const THUMBNAIL_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

/** Node has no image decoder, so every converted image and first frame is `THUMBNAIL_BYTES`. */
export function stubImageDecoding(media: FakeMediaPlatform): void {
  const size = { widthPx: 480, heightPx: 640 };
  const createImage = (): ImageFile => ({
    ...media.files.addBlob(new Blob([THUMBNAIL_BYTES])),
    ...size,
  });
  media.convertToJpeg = async () => createImage();
  media.inspectVideo = async () => ({ ...size, durationMs: 4000, firstFrame: createImage() });
}

/** Random bytes that the server reads as MP4. */
export function createVideoBytes(sizeBytes: number): Uint8Array<ArrayBuffer> {
  return new Uint8Array(Buffer.concat([MP4_HEADER, randomBytes(sizeBytes - MP4_HEADER.length)]));
}

/** Keeps a failed comparison of megabytes short. */
export function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

type Phone = { platform: FakePlatform; services: Services };
type PartialShareRequest = Pick<ShareRequest, 'conversationId'> & Partial<ShareRequest>;

export function shareVideo(
  phone: Phone,
  bytes: Uint8Array<ArrayBuffer>,
  request: PartialShareRequest,
): Promise<string> {
  return shareMedia(phone, 'video', bytes, request);
}

export function sharePhoto(phone: Phone, request: PartialShareRequest): Promise<string> {
  return shareMedia(phone, 'photo', THUMBNAIL_BYTES, request);
}

/** Does what Capture and Annotate do, and returns the item's id. */
async function shareMedia(
  { platform, services }: Phone,
  type: MediaType,
  bytes: Uint8Array<ArrayBuffer>,
  request: PartialShareRequest,
): Promise<string> {
  const { drafts, uploads } = services.media;
  const draft = await drafts.createDraft(type, platform.media.files.addBlob(new Blob([bytes])), {
    position: { lat: 47.6, lon: -122.3, accuracyM: 6 },
    capturedAt: services.clock.getTimestamp(),
  });
  await uploads.shareDraft(draft, {
    caption: '',
    ackRequired: false,
    shapes: [],
    flattenedPhoto: null,
    ...request,
  });
  await drafts.discardDraft();
  return draft.id;
}
