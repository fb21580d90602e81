import type { TemporaryFile, TemporaryFiles } from '@/platform/media';

import type { Database } from '../database/Database';

import { BYTES_PER_MB } from './limits';
import type { MediaPart } from './types';

/** One row and one transaction each, so that a video never keeps a message from being stored. */
export const CHUNK_SIZE_BYTES = BYTES_PER_MB;

interface ChunkSummary {
  rowId: number;
  mediaId: string;
  sizeBytes: number;
  isOrphan: number;
}

/** The bytes of media items, in the encrypted database. A part's chunks always start at index 0. */
export class ChunkStore {
  private readonly leaseCounts = new Map<string, number>();

  constructor(
    private readonly database: Database,
    private readonly files: TemporaryFiles,
  ) {}

  /** Keeps `trim` away from the item's chunks while `work` writes or reads them. */
  async withLease<Result>(mediaId: string, work: () => Promise<Result>): Promise<Result> {
    this.leaseCounts.set(mediaId, (this.leaseCounts.get(mediaId) ?? 0) + 1);
    try {
      return await work();
    } finally {
      const leaseCount = (this.leaseCounts.get(mediaId) ?? 0) - 1;
      if (leaseCount > 0) this.leaseCounts.set(mediaId, leaseCount);
      else this.leaseCounts.delete(mediaId);
    }
  }

  async getStoredSize(mediaId: string, part: MediaPart): Promise<number> {
    const row = await this.database.selectRow<{ sizeBytes: number }>(
      'SELECT total(length(bytes)) AS sizeBytes FROM media_chunks WHERE media_id = ? AND part = ?',
      [mediaId, part],
    );
    return row?.sizeBytes ?? 0;
  }

  async writeChunk(
    mediaId: string,
    part: MediaPart,
    offset: number,
    bytes: Uint8Array,
  ): Promise<void> {
    await this.database.runTransaction((transaction) =>
      transaction.runStatement(
        'INSERT OR REPLACE INTO media_chunks (media_id, part, chunk_index, bytes) VALUES (?, ?, ?, ?)',
        [mediaId, part, offset / CHUNK_SIZE_BYTES, bytes],
      ),
    );
  }

  async readChunk(mediaId: string, part: MediaPart, offset: number): Promise<Uint8Array | null> {
    const row = await this.database.selectRow<{ bytes: Uint8Array }>(
      'SELECT bytes FROM media_chunks WHERE media_id = ? AND part = ? AND chunk_index = ?',
      [mediaId, part, offset / CHUNK_SIZE_BYTES],
    );
    return row?.bytes ?? null;
  }

  /** Replaces the part, of which a failed share can have left more chunks than `file` has. */
  async importFile(mediaId: string, part: MediaPart, file: TemporaryFile): Promise<void> {
    const requireSameSession = this.database.createSessionGuard();
    await this.database.runTransaction((transaction) =>
      transaction.runStatement('DELETE FROM media_chunks WHERE media_id = ? AND part = ?', [
        mediaId,
        part,
      ]),
    );
    for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_SIZE_BYTES) {
      const bytes = await this.files.readChunk(file, offset, CHUNK_SIZE_BYTES);
      requireSameSession();
      await this.writeChunk(mediaId, part, offset, bytes);
    }
  }

  /** Passes the part's chunks to `append` in order. Rejects when one is missing. */
  async exportPart(
    mediaId: string,
    part: MediaPart,
    sizeBytes: number,
    append: (bytes: Uint8Array) => void,
  ): Promise<void> {
    for (let offset = 0; offset < sizeBytes; offset += CHUNK_SIZE_BYTES) {
      const bytes = await this.readChunk(mediaId, part, offset);
      if (!bytes) throw new Error(`${part} has no chunk at offset ${offset} of ${sizeBytes}`);
      append(bytes);
    }
  }

  /**
   * Deletes chunks that have no item, then evicts until `limitBytes` is met: files before
   * thumbnails, least recently used first. Unsent items are neither evicted nor counted.
   */
  async trim(limitBytes: number): Promise<void> {
    const chunks = await this.database.selectRows<ChunkSummary>(
      `SELECT chunks.rowid AS rowId, media_id AS mediaId, length(bytes) AS sizeBytes,
              items.id IS NULL AS isOrphan
       FROM media_chunks AS chunks LEFT JOIN media_items AS items ON items.id = media_id
       WHERE NOT coalesce(is_unsent, 0)
       ORDER BY isOrphan DESC, part = 'thumbnail', used_at_ms, media_id, chunk_index DESC`,
    );
    // An item that is leased at any point is skipped from there on, which keeps its first chunks.
    const skippedIds = new Set(this.leaseCounts.keys());
    let totalBytes = chunks
      .filter((chunk) => !(chunk.isOrphan && skippedIds.has(chunk.mediaId)))
      .reduce((sum, chunk) => sum + chunk.sizeBytes, 0);
    for (const chunk of chunks) {
      if (!chunk.isOrphan && totalBytes <= limitBytes) return;
      if (this.leaseCounts.has(chunk.mediaId)) skippedIds.add(chunk.mediaId);
      if (skippedIds.has(chunk.mediaId)) continue;
      await this.deleteSentChunk(chunk);
      totalBytes -= chunk.sizeBytes;
    }
  }

  /** The item can have been queued since the chunk was listed, so that is checked again. */
  private async deleteSentChunk({ rowId, mediaId }: ChunkSummary): Promise<void> {
    await this.database.runTransaction((transaction) =>
      transaction.runStatement(
        `DELETE FROM media_chunks WHERE rowid = ? AND media_id = ?
         AND NOT EXISTS (SELECT 1 FROM media_items WHERE id = media_id AND is_unsent)`,
        [rowId, mediaId],
      ),
    );
  }
}
