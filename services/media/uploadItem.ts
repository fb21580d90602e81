import type { TemporaryFile } from '@/platform/media';

import { REQUEST_TIMEOUT_MS } from '../api/ApiClient';
import { hasErrorCode } from '../api/ApiError';
import type { MediaItem, MediaMetadata } from '../api/schema';
import type { CoreContext } from '../context';
import { runWithStallTimeout } from '../support/stallTimeout';

import type { ChunkStore } from './ChunkStore';
import { toTransferResponse } from './transferResponse';
import type { TransferOptions } from './types';

/**
 * Applies from the first byte on. Progress counts bytes handed to the system's send buffer, which on
 * a weak link accepts them in bursts that can be further apart than `REQUEST_TIMEOUT_MS`.
 */
const PROGRESS_TIMEOUT_MS = 6 * REQUEST_TIMEOUT_MS;

async function findUploadedItem(
  { api }: CoreContext,
  id: string,
  signal?: AbortSignal,
): Promise<MediaItem | null> {
  try {
    return await api.get('/media/{id}', { path: { id }, signal });
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

/** The phone streams a request body only from a file, so the whole multipart body goes in one. */
function writeRequestBody(
  { platform }: CoreContext,
  chunks: ChunkStore,
  metadata: MediaMetadata,
  boundary: string,
): Promise<TemporaryFile> {
  return platform.media.files.writeFile('multipart', async (append) => {
    const appendText = (text: string): void => append(new TextEncoder().encode(text));
    const disposition = `--${boundary}\r\nContent-Disposition: form-data`;
    appendText(`${disposition}; name="metadata"\r\n\r\n${JSON.stringify(metadata)}`);
    for (const part of ['thumbnail', 'file'] as const) {
      appendText(`\r\n${disposition}; name="${part}"; filename="${part}"\r\n\r\n`);
      const sizeBytes = await chunks.getStoredSize(metadata.id, part);
      await chunks.exportPart(metadata.id, part, sizeBytes, append);
    }
    appendText(`\r\n--${boundary}--\r\n`);
  });
}

async function postRequestBody(
  { api, platform }: CoreContext,
  body: TemporaryFile,
  boundary: string,
  options: TransferOptions,
): Promise<MediaItem> {
  const { data } = await api.runTransfer(
    '/media',
    ({ url, headers, signal: requestSignal }) =>
      runWithStallTimeout(
        platform.clock,
        REQUEST_TIMEOUT_MS,
        requestSignal,
        async (signal, restartTimer) => {
          const response = await platform.media.uploadFile({
            url,
            headers: { ...headers, 'Content-Type': `multipart/form-data; boundary=${boundary}` },
            body,
            signal,
            onProgress(sentBytes) {
              if (sentBytes > 0) restartTimer(PROGRESS_TIMEOUT_MS);
              options.onProgress?.(sentBytes / body.sizeBytes);
            },
          });
          return toTransferResponse(response.status, response.headers, () => response.bodyText);
        },
      ),
    { signal: options.signal },
  );
  return data as MediaItem;
}

/** Uploads the item's stored bytes, unless an earlier attempt reached the server. */
export async function uploadItem(
  context: CoreContext,
  chunks: ChunkStore,
  metadata: MediaMetadata,
  options: TransferOptions,
): Promise<MediaItem> {
  const uploadedItem = await findUploadedItem(context, metadata.id, options.signal);
  if (uploadedItem) return uploadedItem;

  const boundary = context.platform.random.createUuid();
  const body = await writeRequestBody(context, chunks, metadata, boundary);
  try {
    return await postRequestBody(context, body, boundary, options);
  } finally {
    await context.platform.media.files.deleteFile(body);
  }
}
