import type { MediaItem, Snapshot } from '../api/schema';
import type { ServiceContext } from '../context';
import type { Transaction } from '../database/Transaction';
import type { MessagingService } from '../messaging/MessagingService';
import { SerialTask } from '../support/SerialTask';
import { DAY_MS } from '../time/durations';

import { ChunkStore } from './ChunkStore';
import { DraftService } from './DraftService';
import {
  clearPinsExcept,
  deleteSentItems,
  hasPosition,
  saveItems,
  selectItem,
  selectPins,
} from './itemStore';
import { CACHE_LIMIT_BYTES } from './limits';
import { MediaDownloader } from './MediaDownloader';
import type { MediaPin } from './types';
import { UploadService } from './UploadService';

const PIN_LIFETIME_MS = DAY_MS;
/** True from joining a conversation until the pins that it already had are fetched. */
const NEEDS_PIN_REFRESH_KEY = 'media.needsPinRefresh';

/** Photos and videos: the items and pins that the user may see, and their bytes. */
export class MediaService {
  readonly drafts: DraftService;
  readonly uploads: UploadService;
  readonly downloads: MediaDownloader;
  private readonly trimCache: () => void;

  constructor(
    private readonly context: ServiceContext,
    messaging: MessagingService,
  ) {
    const { database, platform, session, tasks } = context;
    const { files } = platform.media;
    const chunks = new ChunkStore(database, files);
    const trimTask = new SerialTask(() =>
      tasks.run('media.trimCache', () => chunks.trim(CACHE_LIMIT_BYTES)),
    );
    this.trimCache = () => void trimTask.run();
    this.drafts = new DraftService(context);
    this.uploads = new UploadService(context, messaging, chunks, this.trimCache);
    this.downloads = new MediaDownloader(context, chunks, this.trimCache);

    void tasks.run('media.deleteTemporaryFiles', () => files.deleteAllFiles());
    session.addLifecycle({
      activate: this.trimCache,
      erase: async () => {
        await Promise.all([this.drafts.discardDraft(), files.deleteAllFiles()]);
      },
    });
    this.registerSyncHandlers();
  }

  getStoredItem(id: string): Promise<MediaItem | null> {
    return selectItem(this.context.database, id);
  }

  /** Asks the server when the item is not on the phone. */
  async getItem(id: string): Promise<MediaItem> {
    return (await this.getStoredItem(id)) ?? this.context.api.get('/media/{id}', { path: { id } });
  }

  /** The pins of the last 24 hours, newest first, and that of `includedId` whatever its age. */
  async listPins(includedId?: string): Promise<MediaPin[]> {
    const { clock, database } = this.context;
    const pins = await selectPins(database, clock.getTimeMs() - PIN_LIFETIME_MS);
    if (!includedId || pins.some((pin) => pin.id === includedId)) return pins;
    const includedItem = await this.getStoredItem(includedId);
    return includedItem && hasPosition(includedItem) ? [...pins, includedItem] : pins;
  }

  private registerSyncHandlers(): void {
    const { clock, session, sync, tasks } = this.context;
    sync.onSnapshot((transaction, snapshot) => this.applySnapshot(transaction, snapshot));
    sync.onEvents(['media.created', 'conversation.left'], async (transaction, events) => {
      for (const event of events) {
        if (event.type === 'media.created') {
          await saveItems(transaction, [event.data], clock.getTimeMs());
        } else if (session.getUser().role === 'responder') {
          await deleteSentItems(transaction, 'IN', [event.data.conversationId]);
          transaction.afterCommit(this.trimCache);
        }
      }
    });
    sync.onEvents(['conversation.updated'], (transaction) =>
      transaction.setValue(NEEDS_PIN_REFRESH_KEY, true),
    );
    const refreshTask = new SerialTask(() =>
      tasks.run('media.refreshPins', () => this.refreshPins()),
    );
    sync.onSynced(() => refreshTask.run());
  }

  private async applySnapshot(transaction: Transaction, snapshot: Snapshot): Promise<void> {
    const { conversations, mediaPins, user } = snapshot;
    if (user.role === 'responder') {
      await deleteSentItems(
        transaction,
        'NOT IN',
        conversations.map(({ id }) => id),
      );
      transaction.afterCommit(this.trimCache);
    }
    await clearPinsExcept(
      transaction,
      mediaPins.map(({ id }) => id),
    );
    await saveItems(transaction, mediaPins, this.context.clock.getTimeMs());
  }

  private async refreshPins(): Promise<void> {
    const { api, clock, database } = this.context;
    if (!(await database.getValue<boolean>(NEEDS_PIN_REFRESH_KEY))) return;
    const { items } = await api.get('/media');
    const nowMs = clock.getTimeMs();
    await database.runTransaction(async (transaction) => {
      for (const item of items.filter(hasPosition)) {
        await saveItems(transaction, [item], Math.min(nowMs, Date.parse(item.capturedAt)));
      }
      await transaction.setValue(NEEDS_PIN_REFRESH_KEY, false);
    });
  }
}
