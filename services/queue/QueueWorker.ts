import { ApiError } from '../api/ApiError';
import type { CoreContext } from '../context';
import { SessionEndedError } from '../session/SessionEndedError';
import { getRetryDelayMs } from '../support/backoff';
import { SerialTask } from '../support/SerialTask';
import { Timer } from '../time/Timer';

import { BatchSizeLimit } from './BatchSizeLimit';
import {
  type AnyKind,
  deleteItems,
  selectPendingItems,
  type StoredItem,
  updateItemFailure,
} from './queueStore';
import type { QueueName } from './types';

const MAX_SERVER_ERROR_COUNT = 5;

interface Batch {
  kind: AnyKind;
  items: StoredItem[];
  controller: AbortController;
}

/** Sends the items of one queue in order, one request at a time. */
export class QueueWorker {
  private readonly flushTask = new SerialTask(() => this.runFlush());
  private readonly timer: Timer;
  private readonly batchSizeLimit = new BatchSizeLimit();
  private isPaused = true;
  /** True when items were added after the last batch was selected. */
  private hasNewItems = false;
  private batchInFlight: Batch | null = null;
  private failureCount = 0;
  /** Both deadlines are on the monotonic clock. Only the server's Retry-After cannot be skipped. */
  private backoffDeadlineMs = 0;
  private retryAfterDeadlineMs = 0;
  private lastUploadTimeMs = 0;

  constructor(
    private readonly context: CoreContext,
    private readonly queue: QueueName,
    private readonly getKind: (name: string) => AnyKind,
  ) {
    this.timer = new Timer(context.platform.clock, () => void this.flush());
  }

  resume(): void {
    this.isPaused = false;
    this.retryAfterDeadlineMs = 0;
    this.resetBackoff();
  }

  pause(): void {
    this.isPaused = true;
    this.timer.cancel();
    this.batchInFlight?.controller.abort();
  }

  /** Tries now, and starts again from the shortest delay if that fails. */
  resetBackoff(): void {
    this.failureCount = 0;
    this.skipBackoff();
  }

  handleNewItems(): void {
    this.hasNewItems = true;
    this.skipBackoff();
  }

  releaseHeldItems(): void {
    this.lastUploadTimeMs = 0;
  }

  abortRequest(item: StoredItem): void {
    if (this.batchInFlight?.items.some(({ position }) => position === item.position)) {
      this.batchInFlight.controller.abort();
    }
  }

  /** Resolves when the queue is empty, paused or waiting for a deadline. Never rejects. */
  flush(): Promise<void> {
    return this.flushTask.run();
  }

  private skipBackoff(): void {
    this.backoffDeadlineMs = 0;
    void this.flush();
  }

  private async runFlush(): Promise<void> {
    try {
      await this.sendPendingItems();
    } catch (error) {
      this.context.tasks.reportError(error, `queue.flush.${this.queue}`);
      this.scheduleRetry(error);
    }
  }

  private async sendPendingItems(): Promise<void> {
    const { clock, platform } = this.context;
    const deadlineMs = Math.max(this.backoffDeadlineMs, this.retryAfterDeadlineMs);
    const retryDelayMs = deadlineMs - platform.clock.getMonotonicMs();
    if (retryDelayMs > 0) {
      return this.scheduleFlush(retryDelayMs);
    }
    for (let isFirstBatch = true; !this.isPaused; isFirstBatch = false) {
      const batch = await this.selectBatch(isFirstBatch || this.hasNewItems);
      if (!batch || this.isPaused) {
        return;
      }
      const intervalMs = batch.kind.minUploadIntervalMs ?? 0;
      const elapsedMs = Math.abs(clock.getTimeMs() - this.lastUploadTimeMs);
      if (isFirstBatch && elapsedMs < intervalMs) {
        return this.scheduleFlush(intervalMs - elapsedMs);
      }
      await this.sendBatch(batch);
    }
  }

  /** `includesNewest` ends a backlog's batch with the newest item, so the server is current at once. */
  private async selectBatch(includesNewest: boolean): Promise<Batch | null> {
    const { database } = this.context;
    this.hasNewItems = false;
    const [oldestItem] = await selectPendingItems(database, this.queue, 'ASC', 1);
    if (!oldestItem) {
      return null;
    }
    const kind = this.getKind(oldestItem.kind);
    const controller = new AbortController();
    if (kind.batchSize === 1) {
      return { kind, controller, items: [oldestItem] };
    }
    const batchSize = Math.min(kind.batchSize, this.batchSizeLimit.getMaxItemCount());
    const items = await selectPendingItems(database, this.queue, 'ASC', batchSize);
    if (includesNewest && items.length === batchSize) {
      items.splice(-1, 1, ...(await selectPendingItems(database, this.queue, 'DESC', 1)));
    }
    return { kind, controller, items };
  }

  /** Rejects when the same items must be sent again after a delay. */
  private async sendBatch(batch: Batch): Promise<void> {
    const { clock, database } = this.context;
    const { kind, items, controller } = batch;
    const payloads = items.map((item) => item.payload);
    const requireSameSession = database.createSessionGuard();
    const startTimeMs = clock.getTimeMs();
    this.batchInFlight = batch;
    try {
      const result = await kind.send(payloads, controller.signal);
      requireSameSession();
      this.batchSizeLimit.recordSuccess(clock.getTimeMs() - startTimeMs);
      await database.runTransaction(async (transaction) => {
        await deleteItems(transaction, kind, items);
        await kind.onSent?.(transaction, result, payloads);
      });
      this.failureCount = 0;
      this.lastUploadTimeMs = startTimeMs;
    } catch (error) {
      requireSameSession();
      if (!controller.signal.aborted) {
        this.batchSizeLimit.recordFailure(items.length, clock.getTimeMs() - startTimeMs);
        await this.handleFailure(batch, error);
      }
    } finally {
      this.batchInFlight = null;
    }
  }

  /** Marks the items as failed, or rethrows `error` if they should be retried. */
  private async handleFailure({ kind, items }: Batch, error: unknown): Promise<void> {
    const { database, tasks } = this.context;
    const apiError = error instanceof ApiError ? error : null;
    if (error instanceof SessionEndedError || apiError?.isSessionRefusal) {
      throw error;
    }
    const previousCount = items[0]?.serverErrorCount ?? 0;
    const serverErrorCount = !apiError || apiError.status === 500 ? previousCount + 1 : 0;
    const refusalCode = apiError && !apiError.isTransient ? apiError.code : null;
    const failureCode = serverErrorCount >= MAX_SERVER_ERROR_COUNT ? 'internal' : refusalCode;
    if (failureCode !== null || serverErrorCount !== previousCount) {
      await database.runTransaction((transaction) =>
        updateItemFailure(transaction, kind, items, { failureCode, serverErrorCount }),
      );
    }
    if (failureCode === null) {
      throw error;
    }
    if (!apiError) {
      tasks.reportError(error, `queue.send.${kind.kind}`);
    }
    this.failureCount = 0;
  }

  private scheduleRetry(error: unknown): void {
    const { clock, random } = this.context.platform;
    const retryAfterMs = (error instanceof ApiError && error.retryAfterMs) || 0;
    this.failureCount += 1;
    const backoffMs = getRetryDelayMs(this.failureCount, random);
    this.backoffDeadlineMs = clock.getMonotonicMs() + backoffMs;
    this.retryAfterDeadlineMs = clock.getMonotonicMs() + retryAfterMs;
    this.scheduleFlush(Math.max(backoffMs, retryAfterMs));
  }

  private scheduleFlush(delayMs: number): void {
    if (!this.isPaused) {
      this.timer.start(delayMs);
    }
  }
}
