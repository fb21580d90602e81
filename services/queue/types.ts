import type { ApiErrorCode } from '../api/ApiError';
import type { Transaction } from '../database/Transaction';

export const QUEUE_NAMES = ['messages', 'updates', 'fixes', 'heartRateSamples', 'media'] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

/** Changes whenever an item is added, sent, failed, retried or deleted. */
export const QUEUES_TOPIC = 'queues';

/** `internal` means repeated 500 responses or local errors, and is retried after a reconnect. */
export type FailureCode = ApiErrorCode;

export interface QueueItem<Payload = unknown> {
  queue: QueueName;
  kind: string;
  id: string;
  payload: Payload;
  /** Null while the item is pending. */
  failureCode: FailureCode | null;
}

/** Pending and failed items by queue. `failed` is the part of `total` that has failed. */
export type UnsentCounts = Record<QueueName | 'total' | 'failed', number>;

interface KindOptions<Payload> {
  queue: QueueName;
  /** Stored with each item, so it must stay the same across releases. */
  kind: string;
  /** False leaves the items out of `UnsentCounts`, for data that the user did not create. */
  isCounted?: boolean;
  /** The topics that change when an item is added, sent, failed, retried or deleted. */
  getTopics?(payload: Payload): string[];
  /** Runs in the transaction in which the user deletes the item. */
  onDeleted?(transaction: Transaction, payload: Payload): Promise<void>;
}

/** A kind of item that is sent with one request each. */
export interface ItemKind<Payload, Result> extends KindOptions<Payload> {
  /** Must be idempotent. `signal` aborts when the queues pause or the user deletes the item. */
  send(payload: Payload, signal: AbortSignal): Promise<Result>;
  /** Runs in the transaction that removes the item, after the removal. */
  onSent?(transaction: Transaction, result: Result, payload: Payload): Promise<void>;
}

/** A kind of item that is sent in batches. It must be the only kind in its queue. */
export interface BatchKind<Payload, Result> extends KindOptions<Payload> {
  batchSize: number;
  /** Holds items until this long after the previous upload. */
  minUploadIntervalMs?: number;
  send(payloads: Payload[], signal: AbortSignal): Promise<Result>;
  onSent?(transaction: Transaction, result: Result, payloads: Payload[]): Promise<void>;
}
