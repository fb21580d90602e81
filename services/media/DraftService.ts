import type { LibraryItem, TemporaryFile } from '@/platform/media';

import type { MediaType } from '../api/schema';
import type { CoreContext } from '../context';

import { PHOTO_LONG_SIDE_PX, requireAllowedSize } from './limits';
import type { CaptureOrigin, MediaDraft } from './types';

/** Holds the one item that is between Capture and Share, and owns its temporary files. */
export class DraftService {
  private draft: MediaDraft | null = null;

  constructor(private readonly context: CoreContext) {}

  getDraft(): MediaDraft | null {
    return this.draft;
  }

  /** Takes over `file`, also when it rejects. A video over the limit is a `MediaTooLargeError`. */
  async createDraft(
    type: MediaType,
    file: TemporaryFile,
    origin: CaptureOrigin,
  ): Promise<MediaDraft> {
    const { database, platform } = this.context;
    const requireSameSession = database.createSessionGuard();
    const content = await (type === 'photo' ? this.preparePhoto(file) : this.prepareVideo(file));
    const draft = { id: platform.random.createUuid(), ...origin, ...content };
    try {
      requireSameSession();
    } catch (error) {
      await this.deleteFiles(draft);
      throw error;
    }
    const previousDraft = this.draft;
    this.draft = draft;
    if (previousDraft) await this.deleteFiles(previousDraft);
    return draft;
  }

  /** A library item has its own recorded position or none, never where the phone is now. */
  createLibraryDraft({ type, file, position, recordedAtMs }: LibraryItem): Promise<MediaDraft> {
    const nowMs = this.context.clock.getTimeMs();
    return this.createDraft(type, file, {
      position: position && { ...position, accuracyM: null },
      capturedAt: new Date(Math.max(0, Math.min(recordedAtMs ?? nowMs, nowMs))).toISOString(),
    });
  }

  /** With `id`, does nothing when another draft has replaced that one. */
  async discardDraft(id?: string): Promise<void> {
    const { draft } = this;
    if (!draft || (id !== undefined && id !== draft.id)) return;
    this.draft = null;
    await this.deleteFiles(draft);
  }

  private async preparePhoto(file: TemporaryFile): Promise<Pick<MediaDraft, 'image' | 'video'>> {
    const { media } = this.context.platform;
    try {
      return { image: await media.convertToJpeg(file, PHOTO_LONG_SIDE_PX), video: null };
    } finally {
      await media.files.deleteFile(file);
    }
  }

  private async prepareVideo(file: TemporaryFile): Promise<Pick<MediaDraft, 'image' | 'video'>> {
    const { media } = this.context.platform;
    try {
      requireAllowedSize('video', file.sizeBytes);
      const { firstFrame, durationMs } = await media.inspectVideo(file);
      return { image: firstFrame, video: { file, durationMs } };
    } catch (error) {
      await media.files.deleteFile(file);
      throw error;
    }
  }

  private async deleteFiles({ image, video }: MediaDraft): Promise<void> {
    const { files } = this.context.platform.media;
    await files.deleteFile(image);
    if (video) await files.deleteFile(video.file);
  }
}
