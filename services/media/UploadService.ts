import type { TemporaryFile } from '@/platform/media';
import type { Unsubscribe } from '@/platform/subscription';

import type { MediaItem, MediaMetadata } from '../api/schema';
import type { ServiceContext } from '../context';
import type { Transaction } from '../database/Transaction';
import type { MessagingService } from '../messaging/MessagingService';
import type { QueueWriter } from '../queue/QueueWriter';
import { Listeners } from '../support/Listeners';

import type { ChunkStore } from './ChunkStore';
import { deleteItem, insertUnsentItem, markItemSent, saveItems, selectItem } from './itemStore';
import { MAX_CAPTION_LENGTH, requireAllowedSize, THUMBNAIL_LONG_SIDE_PX } from './limits';
import {
  type MediaDraft,
  type QueuedUpload,
  type ShareRequest,
  UPLOADS_TOPIC,
  type UploadView,
} from './types';
import { uploadItem } from './uploadItem';

const UPLOAD_KIND = 'mediaUpload';

function createMetadata(
  draft: MediaDraft,
  request: ShareRequest,
): Required<Pick<MediaMetadata, 'caption' | 'lat' | 'lon'>> & MediaMetadata {
  const caption = request.caption.replaceAll('\0', '').trim();
  const captionLength = [...caption].length;
  if (captionLength > MAX_CAPTION_LENGTH) {
    throw new RangeError(
      `caption must have at most ${MAX_CAPTION_LENGTH} characters; got ${captionLength}`,
    );
  }
  return {
    id: draft.id,
    conversationId: request.conversationId,
    type: draft.video ? 'video' : 'photo',
    caption,
    annotationLayer: { shapes: request.shapes },
    lat: draft.position?.lat ?? null,
    lon: draft.position?.lon ?? null,
    capturedAt: draft.capturedAt,
    widthPx: draft.image.widthPx,
    heightPx: draft.image.heightPx,
    durationMs: draft.video?.durationMs,
  };
}

/** The media queue. An item's message enters the message queue when its upload ends. */
export class UploadService {
  private readonly queue: QueueWriter<QueuedUpload>;
  private readonly progressListeners: Listeners;
  private activeUpload: { id: string; fraction: number } | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly messaging: MessagingService,
    private readonly chunks: ChunkStore,
    private readonly trimCache: () => void,
  ) {
    this.progressListeners = new Listeners(context.tasks, 'media.notifyProgress');
    this.queue = context.queues.registerKind<QueuedUpload, MediaItem>({
      queue: 'media',
      kind: UPLOAD_KIND,
      getTopics: () => [UPLOADS_TOPIC],
      send: ({ metadata }, signal) => this.sendUpload(metadata, signal),
      onSent: (transaction, item, upload) => this.completeUpload(transaction, item, upload),
      onDeleted: async (transaction, { metadata }) => {
        await deleteItem(transaction, metadata.id);
        transaction.afterCommit(trimCache);
      },
    });
  }

  /** Resolves once the item is stored and queued. The draft's files are then no longer needed. */
  async shareDraft(draft: MediaDraft, request: ShareRequest): Promise<void> {
    const { clock, database, platform, session } = this.context;
    const requireSameSession = database.createSessionGuard();
    const metadata = createMetadata(draft, request);
    const image = request.flattenedPhoto ?? draft.image;
    const file = draft.video?.file ?? image;
    requireAllowedSize(metadata.type, file.sizeBytes);
    const author = session.getUser();
    const item: MediaItem = {
      ...metadata,
      annotationLayer: { shapes: request.shapes },
      authorId: author.id,
      authorName: author.displayName,
      // The server reads the real type from the content.
      contentType: draft.video ? 'video/mp4' : 'image/jpeg',
      sizeBytes: file.sizeBytes,
      fileUrl: `/media/${draft.id}/file`,
      thumbnailUrl: `/media/${draft.id}/thumbnail`,
    };
    const message = {
      id: platform.random.createUuid(),
      ackRequired: request.ackRequired,
      createdAt: clock.getTimestamp(),
    };
    await this.chunks.withLease(item.id, async () => {
      await this.chunks.importFile(item.id, 'file', file);
      await this.storeThumbnail(item.id, image, requireSameSession);
      await database.runTransaction(async (transaction) => {
        await insertUnsentItem(transaction, item);
        await this.queue.enqueue(transaction, item.id, { metadata, message });
      });
    });
  }

  /** The conversation's pending and failed uploads, oldest first. */
  async listUploads(conversationId: string): Promise<UploadView[]> {
    const { database } = this.context;
    const uploads: UploadView[] = [];
    for (const { id, payload, failureCode } of await this.queue.listItems(database)) {
      if (payload.metadata.conversationId !== conversationId) continue;
      const item = await selectItem(database, id);
      if (item) uploads.push({ item, createdAt: payload.message.createdAt, failureCode });
    }
    return uploads;
  }

  retryUpload(id: string): Promise<void> {
    return this.context.queues.retryItem(UPLOAD_KIND, id);
  }

  deleteUpload(id: string): Promise<void> {
    return this.context.queues.deleteItem(UPLOAD_KIND, id);
  }

  /** From 0 to 1, or null when the item is not being sent right now. */
  getProgress(id: string): number | null {
    return this.activeUpload?.id === id ? this.activeUpload.fraction : null;
  }

  onProgress(listener: () => void): Unsubscribe {
    return this.progressListeners.add(listener);
  }

  private async storeThumbnail(
    id: string,
    image: TemporaryFile,
    requireSameSession: () => void,
  ): Promise<void> {
    const { media } = this.context.platform;
    const thumbnail = await media.convertToJpeg(image, THUMBNAIL_LONG_SIDE_PX);
    try {
      requireSameSession();
      await this.chunks.importFile(id, 'thumbnail', thumbnail);
    } finally {
      await media.files.deleteFile(thumbnail);
    }
  }

  private async sendUpload(metadata: MediaMetadata, signal: AbortSignal): Promise<MediaItem> {
    let isFinished = false;
    try {
      return await uploadItem(this.context, this.chunks, metadata, {
        signal,
        onProgress: (fraction) => isFinished || this.setActiveUpload({ id: metadata.id, fraction }),
      });
    } finally {
      isFinished = true;
      this.setActiveUpload(null);
    }
  }

  private setActiveUpload(activeUpload: { id: string; fraction: number } | null): void {
    this.activeUpload = activeUpload;
    this.progressListeners.emit();
  }

  private async completeUpload(
    transaction: Transaction,
    item: MediaItem,
    { message }: QueuedUpload,
  ): Promise<void> {
    // The user deleted the upload while its response was on the way.
    if (!(await selectItem(transaction, item.id))) return;
    const nowMs = this.context.clock.getTimeMs();
    await saveItems(transaction, [item], nowMs);
    await markItemSent(transaction, item.id, nowMs);
    await this.messaging.enqueueMessage(transaction, {
      ...message,
      conversationId: item.conversationId,
      body: item.caption,
      mediaId: item.id,
    });
    transaction.afterCommit(this.trimCache);
  }
}
