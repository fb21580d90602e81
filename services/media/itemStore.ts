import type { MediaItem } from '../api/schema';
import type { SqlReader } from '../database/SqlReader';
import type { Transaction } from '../database/Transaction';

import { MEDIA_TOPIC, type MediaPin } from './types';

export function hasPosition(item: MediaItem): item is MediaPin {
  return item.lat !== null && item.lon !== null;
}

export async function selectItem(reader: SqlReader, id: string): Promise<MediaItem | null> {
  const row = await reader.selectRow<{ json: string }>(
    'SELECT json FROM media_items WHERE id = ?',
    [id],
  );
  return row && (JSON.parse(row.json) as MediaItem);
}

export async function selectPins(reader: SqlReader, sinceMs: number): Promise<MediaPin[]> {
  const rows = await reader.selectRows<{ json: string }>(
    'SELECT json FROM media_items WHERE pinned_at_ms >= ? ORDER BY pinned_at_ms DESC',
    [sinceMs],
  );
  return rows.map((row) => JSON.parse(row.json) as MediaPin);
}

/** Stores the server's items. With `pinnedAtMs`, those that have a position become pins. */
export async function saveItems(
  transaction: Transaction,
  items: readonly MediaItem[],
  pinnedAtMs: number | null,
): Promise<void> {
  if (items.length === 0) return;
  await transaction.insertRows(
    'media_items',
    items.map((item) => ({
      id: item.id,
      conversation_id: item.conversationId,
      json: JSON.stringify(item),
      is_unsent: 0,
      pinned_at_ms: hasPosition(item) ? pinnedAtMs : null,
    })),
    `ON CONFLICT (id) DO UPDATE
     SET json = excluded.json, pinned_at_ms = coalesce(pinned_at_ms, excluded.pinned_at_ms)`,
  );
  transaction.markChanged(MEDIA_TOPIC);
}

export async function insertUnsentItem(transaction: Transaction, item: MediaItem): Promise<void> {
  await transaction.insertRows('media_items', [
    { id: item.id, conversation_id: item.conversationId, json: JSON.stringify(item), is_unsent: 1 },
  ]);
  transaction.markChanged(MEDIA_TOPIC);
}

export async function markItemSent(
  transaction: Transaction,
  id: string,
  nowMs: number,
): Promise<void> {
  await transaction.runStatement(
    'UPDATE media_items SET is_unsent = 0, used_at_ms = ? WHERE id = ?',
    [nowMs, id],
  );
}

export async function markItemUsed(
  transaction: Transaction,
  id: string,
  nowMs: number,
): Promise<void> {
  await transaction.runStatement('UPDATE media_items SET used_at_ms = ? WHERE id = ?', [nowMs, id]);
}

export async function deleteItem(transaction: Transaction, id: string): Promise<void> {
  await transaction.runStatement('DELETE FROM media_items WHERE id = ?', [id]);
  transaction.markChanged(MEDIA_TOPIC);
}

/** Deletes the sent items of the conversations that are, or are not, in `conversationIds`. */
export async function deleteSentItems(
  transaction: Transaction,
  operator: 'IN' | 'NOT IN',
  conversationIds: readonly string[],
): Promise<void> {
  await transaction.runStatement(
    `DELETE FROM media_items
     WHERE NOT is_unsent AND conversation_id ${operator} (SELECT value FROM json_each(?))`,
    [JSON.stringify(conversationIds)],
  );
  transaction.markChanged(MEDIA_TOPIC);
}

export async function clearPinsExcept(
  transaction: Transaction,
  ids: readonly string[],
): Promise<void> {
  await transaction.runStatement(
    `UPDATE media_items SET pinned_at_ms = NULL
     WHERE pinned_at_ms IS NOT NULL AND id NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  transaction.markChanged(MEDIA_TOPIC);
}
