import type { SqlValue } from '@/platform/database';

import type { SqlReader } from '../database/SqlReader';
import type { Transaction } from '../database/Transaction';

import {
  type BatchKind,
  type FailureCode,
  type QueueItem,
  type QueueName,
  QUEUES_TOPIC,
  type UnsentCounts,
} from './types';

export interface StoredItem<Payload = unknown> extends QueueItem<Payload> {
  position: number;
  serverErrorCount: number;
}

export type AnyKind = BatchKind<unknown, unknown>;

export const HAS_LISTED_POSITION = 'position IN (SELECT value FROM json_each(?))';

export function encodePositions(items: readonly StoredItem[]): string {
  return JSON.stringify(items.map((item) => item.position));
}

/** `clause` is the SQL that follows WHERE. */
export async function selectItems<Payload = unknown>(
  reader: SqlReader,
  clause: string,
  parameters: readonly SqlValue[] = [],
): Promise<StoredItem<Payload>[]> {
  const rows = await reader.selectRows<StoredItem<string>>(
    `SELECT position, queue, kind, id, payload, failure_code AS failureCode,
            server_error_count AS serverErrorCount
     FROM queue_items WHERE ${clause}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) as Payload }));
}

export function selectPendingItems(
  reader: SqlReader,
  queue: QueueName,
  order: 'ASC' | 'DESC',
  limit: number,
): Promise<StoredItem[]> {
  return selectItems(
    reader,
    `queue = ? AND failure_code IS NULL ORDER BY position ${order} LIMIT ?`,
    [queue, limit],
  );
}

export async function deleteItems(
  transaction: Transaction,
  kind: AnyKind,
  items: readonly StoredItem[],
): Promise<void> {
  await transaction.runStatement(`DELETE FROM queue_items WHERE ${HAS_LISTED_POSITION}`, [
    encodePositions(items),
  ]);
  markItemsChanged(transaction, kind, items);
}

export async function updateItemFailure(
  transaction: Transaction,
  kind: AnyKind,
  items: readonly StoredItem[],
  failure: { failureCode: FailureCode | null; serverErrorCount: number },
): Promise<void> {
  await transaction.runStatement(
    `UPDATE queue_items SET failure_code = ?, server_error_count = ? WHERE ${HAS_LISTED_POSITION}`,
    [failure.failureCode, failure.serverErrorCount, encodePositions(items)],
  );
  markItemsChanged(transaction, kind, items);
}

export function markItemsChanged(
  transaction: Transaction,
  kind: AnyKind,
  items: readonly { payload: unknown }[],
): void {
  for (const { payload } of items) {
    transaction.markChanged(QUEUES_TOPIC, ...(kind.getTopics?.(payload) ?? []));
  }
}

export async function countUnsentItems(reader: SqlReader): Promise<UnsentCounts> {
  const rows = await reader.selectRows<{ queue: QueueName; total: number; failed: number }>(
    `SELECT queue, count(*) AS total, count(failure_code) AS failed
     FROM queue_items WHERE is_counted GROUP BY queue`,
  );
  const counts = {
    messages: 0,
    updates: 0,
    fixes: 0,
    heartRateSamples: 0,
    media: 0,
    total: 0,
    failed: 0,
  };
  for (const { queue, total, failed } of rows) {
    counts[queue] = total;
    counts.total += total;
    counts.failed += failed;
  }
  return counts;
}
