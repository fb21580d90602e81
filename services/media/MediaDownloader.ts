import axios from 'axios';

import type { TemporaryFile } from '@/platform/media';

import { REQUEST_TIMEOUT_MS } from '../api/ApiClient';
import { ApiError } from '../api/ApiError';
import type { MediaItem } from '../api/schema';
import type { CoreContext } from '../context';
import { runWithStallTimeout } from '../support/stallTimeout';

import { CHUNK_SIZE_BYTES, type ChunkStore } from './ChunkStore';
import { markItemUsed, saveItems, selectItem } from './itemStore';
import { toTransferResponse } from './transferResponse';
import type { TransferOptions } from './types';

/** A video player chooses its parser by the file's extension. */
const EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
};

interface ByteRequest {
  path: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  onProgress?(receivedBytes: number): void;
}

/** Reads an item's bytes from the database, after downloading those that it lacks. */
export class MediaDownloader {
  constructor(
    private readonly context: CoreContext,
    private readonly chunks: ChunkStore,
    private readonly onDownloadEnd: () => void,
  ) {}

  /** Resolves to a data URI, so that a list of thumbnails needs no plaintext files. */
  async loadThumbnailUri(item: MediaItem, signal?: AbortSignal): Promise<string | null> {
    if (item.thumbnailUrl === null) return null;
    const bytes =
      (await this.chunks.readChunk(item.id, 'thumbnail', 0)) ??
      (await this.downloadThumbnail(item, item.thumbnailUrl, signal));
    const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
    return `data:image/jpeg;base64,${btoa(binaryText)}`;
  }

  /** The caller deletes the file. An interrupted download resumes at its last complete chunk. */
  openFile(item: MediaItem, options: TransferOptions = {}): Promise<TemporaryFile> {
    return this.chunks.withLease(item.id, async () => {
      await this.recordUse(item);
      await this.downloadMissingChunks(item, options);
      return this.context.platform.media.files.writeFile(
        EXTENSIONS[item.contentType] ?? 'bin',
        (append) => this.chunks.exportPart(item.id, 'file', item.sizeBytes, append),
      );
    });
  }

  /** An item that arrived inside a message has no row yet, and chunks without one are deleted. */
  private recordUse(item: MediaItem): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      if (!(await selectItem(transaction, item.id))) await saveItems(transaction, [item], null);
      await markItemUsed(transaction, item.id, this.context.clock.getTimeMs());
    });
  }

  private async downloadThumbnail(
    item: MediaItem,
    path: string,
    signal?: AbortSignal,
  ): Promise<Uint8Array> {
    await this.recordUse(item);
    const bytes = await this.requestBytes({ path, signal });
    await this.chunks.writeChunk(item.id, 'thumbnail', 0, bytes);
    this.onDownloadEnd();
    return bytes;
  }

  private async downloadMissingChunks(item: MediaItem, options: TransferOptions): Promise<void> {
    const storedBytes = await this.chunks.getStoredSize(item.id, 'file');
    if (storedBytes >= item.sizeBytes) return;
    try {
      for (let offset = storedBytes; offset < item.sizeBytes; offset += CHUNK_SIZE_BYTES) {
        await this.downloadChunk(item, offset, options);
      }
    } finally {
      this.onDownloadEnd();
    }
  }

  private async downloadChunk(
    item: MediaItem,
    offset: number,
    options: TransferOptions,
  ): Promise<void> {
    const expectedLength = Math.min(CHUNK_SIZE_BYTES, item.sizeBytes - offset);
    const bytes = await this.requestBytes({
      path: item.fileUrl,
      headers: { Range: `bytes=${offset}-${offset + expectedLength - 1}` },
      signal: options.signal,
      onProgress: (receivedBytes) =>
        options.onProgress?.((offset + receivedBytes) / item.sizeBytes),
    });
    if (bytes.length !== expectedLength) {
      const cause = new Error(`range must have ${expectedLength} bytes; got ${bytes.length}`);
      throw new ApiError('network', { cause });
    }
    await this.chunks.writeChunk(item.id, 'file', offset, bytes);
  }

  private async requestBytes(request: ByteRequest): Promise<Uint8Array> {
    const { api, platform } = this.context;
    const { bytes } = await api.runTransfer(
      request.path,
      ({ url, headers, signal: requestSignal }) =>
        runWithStallTimeout(
          platform.clock,
          REQUEST_TIMEOUT_MS,
          requestSignal,
          async (signal, restartTimer) => {
            const response = await axios.get<ArrayBuffer>(url, {
              adapter: platform.network.httpAdapter,
              headers: { ...headers, ...request.headers },
              responseType: 'arraybuffer',
              validateStatus: null,
              signal,
              onDownloadProgress({ loaded }) {
                restartTimer();
                request.onProgress?.(loaded);
              },
            });
            const body = new Uint8Array(response.data);
            const readText = (): string => new TextDecoder().decode(body);
            return {
              ...toTransferResponse(response.status, response.headers, readText),
              bytes: body,
            };
          },
        ),
      { signal: request.signal },
    );
    return bytes;
  }
}
