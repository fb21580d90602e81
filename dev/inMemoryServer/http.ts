import type { DeviceClock } from '@/platform/clock';
import type { Problem, ProblemCode } from '@/services/api/schema';
import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { matchRoute } from './contract';

export interface ServerRequest<Body = unknown> {
  /** Such as `GET /incidents/{id}`. */
  route: string;
  /** The `{id}` path parameter, or empty. */
  id: string;
  query: Record<string, string | number | undefined>;
  body: Body;
  token: string;
  /** Tells the phone that part of the response has arrived. */
  reportProgress(): void;
}

export interface ServerResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

export function createJsonResponse(body: unknown): ServerResponse {
  return { status: 200, body };
}

export function createProblemResponse(
  status: number,
  code: ProblemCode,
  fields: Partial<Problem> = {},
): ServerResponse {
  return {
    status,
    body: { type: 'about:blank', title: code, status, code, detail: code, ...fields },
  };
}

/** An axios adapter whose timeout runs on `clock`. A rejection of `handle` is a network error. */
export function createHttpAdapter(
  clock: DeviceClock,
  handle: (request: ServerRequest) => Promise<ServerResponse>,
): AxiosAdapter {
  return (config) =>
    new Promise((resolve, reject) => {
      const request = parseRequest(config);
      const failRequest = (code: string): void => {
        cancelTimeout();
        reject(new AxiosError(code, code, config));
      };
      const cancelTimeout = clock.setTimer(
        () => failRequest('ECONNABORTED'),
        config.timeout || Infinity,
      );
      config.signal?.addEventListener?.('abort', () => failRequest('ERR_CANCELED'));
      handle(request).then(
        ({ status, body, headers = {} }) => {
          cancelTimeout();
          resolve({ status, statusText: '', headers, config, data: JSON.stringify(body) ?? '' });
        },
        () => failRequest('ERR_NETWORK'),
      );
    });
}

function parseRequest(config: InternalAxiosRequestConfig): ServerRequest {
  return {
    ...matchRoute(config.method ?? 'get', new URL(config.url ?? '').pathname),
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: String(config.headers.Authorization ?? '').replace('Bearer ', ''),
    reportProgress: () =>
      config.onDownloadProgress?.({ loaded: 1, bytes: 1, lengthComputable: false }),
  };
}
