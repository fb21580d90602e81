import type { FileUpload, FileUploadResponse } from '@/platform/media';
import type { MediaItem, MediaMetadata, ProblemCode, User } from '@/services/api/schema';
import { SECOND_MS } from '@/services/time/durations';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { createJsonResponse, createProblemResponse } from '../inMemoryServer/http';

import { stubImageDecoding, THUMBNAIL_BYTES } from './mediaFixtures';
import type { TestAgency } from './TestAgency';
import type { TestPhone } from './TestPhone';

/** React Native's type of FormData, which hides Node's, has no `get`. */
async function parseMultipart(
  body: Blob,
  headers: Record<string, string>,
): Promise<Pick<Map<string, Blob | string>, 'get'>> {
  const form: unknown = await new Response(body, { headers }).formData();
  return form as Map<string, Blob | string>;
}

/** Adds the media routes to a test agency, over a link whose speed a test controls. */
export class FakeMediaServer {
  readonly items = new Map<string, MediaItem>();
  /** Keyed by `fileUrl` and `thumbnailUrl`. */
  readonly contents = new Map<string, Uint8Array>();
  /** The Range header, or else the path, of each download request. */
  readonly downloads: string[] = [];
  uploadCount = 0;
  /** 0 stalls an upload. */
  bytesPerSecond = Infinity;
  /** The time from the last byte of an upload to its response. */
  responseDelayMs = 0;
  refusal: { status: number; code: ProblemCode } | null = null;

  constructor(private readonly agency: TestAgency) {
    agency.server.setRoute('GET /media/{id}', ({ id }) => {
      const item = this.items.get(id);
      return item ? createJsonResponse(item) : createProblemResponse(404, 'not_found');
    });
    agency.server.setRoute('GET /media', () =>
      createJsonResponse({ items: [...this.items.values()], nextCursor: null }),
    );
  }

  /** Signs a phone in, with its transfers routed here and image decoding replaced. */
  async signInPhone(user: User): Promise<TestPhone> {
    const phone = await this.agency.signInPhone(user);
    const { media, network } = phone.platform;
    stubImageDecoding(media);
    media.uploadFile = (upload) => this.receiveUpload(phone, user, upload);
    const { httpAdapter } = network;
    Object.assign(network, {
      httpAdapter: (config: InternalAxiosRequestConfig) =>
        config.responseType === 'arraybuffer'
          ? this.serveDownload(phone, config)
          : httpAdapter(config),
    });
    return phone;
  }

  /** Stores an item without telling any phone. */
  addItem(
    author: User,
    fields: Partial<MediaItem> = {},
    file: Uint8Array = THUMBNAIL_BYTES,
  ): MediaItem {
    const id = fields.id ?? crypto.randomUUID();
    const thumbnailUrl = `/media/${id}/thumbnail`;
    const item: MediaItem = {
      id,
      authorId: author.id,
      authorName: author.displayName,
      conversationId: this.agency.channelId,
      type: 'photo',
      contentType: 'image/jpeg',
      sizeBytes: file.length,
      fileUrl: `/media/${id}/file`,
      thumbnailUrl,
      caption: '',
      annotationLayer: {},
      lat: 47.6,
      lon: -122.3,
      capturedAt: new Date(this.agency.clock.getTimeMs()).toISOString(),
      ...fields,
    };
    this.items.set(id, item);
    this.contents.set(item.fileUrl, file).set(thumbnailUrl, THUMBNAIL_BYTES);
    return item;
  }

  private async receiveUpload(
    phone: TestPhone,
    author: User,
    upload: FileUpload,
  ): Promise<FileUploadResponse> {
    const blob = phone.platform.media.files.getBlob(upload.body);
    const form = await parseMultipart(blob, upload.headers);
    const file = new Uint8Array(await (form.get('file') as Blob).arrayBuffer());
    this.uploadCount += 1;
    for (let sentBytes = 0; sentBytes < blob.size;) {
      if (this.bytesPerSecond !== Infinity) await this.wait(SECOND_MS, upload.signal);
      if (!phone.platform.network.isReachable()) throw new Error('link is down');
      sentBytes = Math.min(blob.size, sentBytes + this.bytesPerSecond);
      if (this.bytesPerSecond > 0) upload.onProgress(sentBytes);
    }
    const metadata = JSON.parse(form.get('metadata') as string) as MediaMetadata;
    const { status, body } = this.refusal
      ? createProblemResponse(this.refusal.status, this.refusal.code)
      : createJsonResponse(this.addItem(author, metadata as Partial<MediaItem>, file));
    if (this.responseDelayMs > 0) await this.wait(this.responseDelayMs, upload.signal);
    return {
      status,
      headers: { 'Content-Type': 'application/json' },
      bodyText: JSON.stringify(body),
    };
  }

  private wait(durationMs: number, signal: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      const abortWait = (): void => reject(new Error('upload was aborted'));
      if (signal.aborted) abortWait();
      signal.addEventListener('abort', abortWait);
      this.agency.clock.setTimer(() => {
        signal.removeEventListener('abort', abortWait);
        resolve();
      }, durationMs);
    });
  }

  private async serveDownload(
    phone: TestPhone,
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    if (!phone.platform.network.isReachable()) throw new AxiosError('Network Error', 'ERR_NETWORK');
    const { pathname } = new URL(config.url ?? '');
    const range = config.headers.Range as string | undefined;
    this.downloads.push(range ?? pathname);
    const [start = 0, end = Infinity] = range?.match(/\d+/g)?.map(Number) ?? [];
    const data = this.contents.get(pathname)?.slice(start, end + 1);
    config.onDownloadProgress?.({ loaded: data?.length ?? 0, bytes: 0, lengthComputable: false });
    return { status: range ? 206 : 200, statusText: '', headers: {}, config, data };
  }
}
