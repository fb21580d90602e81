import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { Platform } from '@/platform';
import type { Unsubscribe } from '@/platform/subscription';

import { SessionEndedError } from '../session/SessionEndedError';
import { type Listener, Listeners } from '../support/Listeners';
import { runWithStallTimeout } from '../support/stallTimeout';
import type { TaskRunner } from '../support/TaskRunner';
import { MINUTE_MS, SECOND_MS } from '../time/durations';
import type { ServerClock } from '../time/ServerClock';

import { ApiError } from './ApiError';
import type {
  CommonOptions,
  HttpMethod,
  PathWith,
  RequestArguments,
  ResponseBody,
} from './operationTypes';
import type { paths, Problem } from './schema';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
/** Enforced by the HTTP stack, so it also ends a GET while JavaScript timers are stopped. */
const MAX_DOWNLOAD_DURATION_MS = 5 * MINUTE_MS;

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** Aborted when the session ends, and with the caller's own `signal`. */
  signal: AbortSignal;
}

export interface TransferResponse {
  status: number;
  /** Names in lower case. */
  headers?: Record<string, unknown>;
  /** The parsed JSON body, if there is one. */
  data?: unknown;
}

interface UntypedOptions extends CommonOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** Rejects with `ApiError`, or with `SessionEndedError` when the session ended meanwhile. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private readonly refusalListeners: Listeners<ApiError>;
  private token: string | null = null;
  private sessionController = new AbortController();

  constructor(
    private readonly platform: Platform,
    private readonly clock: ServerClock,
    tasks: TaskRunner,
  ) {
    this.refusalListeners = new Listeners(tasks, 'api.notifyRefusal');
    this.http = axios.create({
      adapter: platform.network.httpAdapter,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
    });
  }

  get<Path extends PathWith<'get'>>(
    path: Path,
    ...[options]: RequestArguments<paths[Path]['get']>
  ): Promise<ResponseBody<paths[Path]['get']>> {
    return this.sendRequest('get', path, options as UntypedOptions);
  }

  post<Path extends PathWith<'post'>>(
    path: Path,
    ...[options]: RequestArguments<paths[Path]['post']>
  ): Promise<ResponseBody<paths[Path]['post']>> {
    return this.sendRequest('post', path, options as UntypedOptions);
  }

  put<Path extends PathWith<'put'>>(
    path: Path,
    ...[options]: RequestArguments<paths[Path]['put']>
  ): Promise<ResponseBody<paths[Path]['put']>> {
    return this.sendRequest('put', path, options as UntypedOptions);
  }

  /**
   * Makes a request to `path` through `transport`, such as a native file upload, with the same
   * authentication and error handling as any other. `transport` rejects when it gets no response.
   */
  async runTransfer<Response extends TransferResponse>(
    path: string,
    transport: (request: TransferRequest) => Promise<Response>,
    options: CommonOptions = {},
  ): Promise<Response> {
    const usesSession = options.token === undefined;
    const token = usesSession ? this.getToken() : options.token;
    const sessionSignal = usesSession ? this.sessionController.signal : undefined;
    const startTimeMs = this.clock.getTimeMs();

    const response = await runWithSignals([sessionSignal, options.signal], (signal) =>
      transport({
        url: this.platform.network.serverUrl + path,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal,
      }),
    ).catch((cause: unknown) => new ApiError('network', { cause }));
    if (sessionSignal?.aborted) {
      throw new SessionEndedError();
    }
    if (response instanceof ApiError) {
      throw response;
    }

    const serverTimeMs = Number(response.headers?.['x-server-time']);
    if (serverTimeMs > 0) {
      this.clock.observeServerTime(serverTimeMs, this.clock.getTimeMs() - startTimeMs);
    }
    if (response.status >= 200 && response.status < 300) {
      return response;
    }
    const error = createResponseError(response);
    if (error.isSessionRefusal && usesSession && token === this.token) {
      this.refusalListeners.emit(error);
    }
    throw error;
  }

  getToken(): string {
    if (this.token === null) {
      throw new SessionEndedError();
    }
    return this.token;
  }

  hasToken(): boolean {
    return this.token !== null;
  }

  setToken(token: string): void {
    this.token = token;
  }

  /** Forgets the token, aborts the session's requests and discards their responses. */
  endSession(): void {
    this.token = null;
    this.sessionController.abort();
    this.sessionController = new AbortController();
  }

  /** Reports a 401 or a license refusal of the current token. */
  onSessionRefusal(listener: Listener<ApiError>): Unsubscribe {
    return this.refusalListeners.add(listener);
  }

  private async sendRequest<Body>(
    method: HttpMethod,
    pathTemplate: string,
    options: UntypedOptions = {},
  ): Promise<Body> {
    const path = pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
      encodeURIComponent(options.path?.[name] ?? ''),
    );
    const response = await this.runTransfer(
      path,
      (request) => {
        const config = { ...request, method, params: options.query, data: options.body };
        return method === 'get'
          ? this.downloadResponse<Body>(config)
          : this.http.request<Body>(config);
      },
      options,
    );
    return response.data;
  }

  /** Times out only without progress: on a slow link, a snapshot or an event page takes longer. */
  private downloadResponse<Body>(
    config: AxiosRequestConfig & TransferRequest,
  ): Promise<AxiosResponse<Body>> {
    return runWithStallTimeout(
      this.platform.clock,
      REQUEST_TIMEOUT_MS,
      config.signal,
      (signal, restartTimer) =>
        this.http.request<Body>({
          ...config,
          signal,
          timeout: MAX_DOWNLOAD_DURATION_MS,
          onDownloadProgress: () => restartTimer(),
        }),
    );
  }
}

/** Hermes has no `AbortSignal.any`. */
async function runWithSignals<Result>(
  signals: (AbortSignal | undefined)[],
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTask = (): void => controller.abort();
  signals.forEach((signal) => signal?.addEventListener('abort', abortTask));
  if (signals.some((signal) => signal?.aborted)) {
    abortTask();
  }
  try {
    return await task(controller.signal);
  } finally {
    signals.forEach((signal) => signal?.removeEventListener('abort', abortTask));
  }
}

function createResponseError({ status, headers, data }: TransferResponse): ApiError {
  const problem = isProblem(data) ? data : undefined;
  const retryAfterSec = Number(headers?.['retry-after']);
  return new ApiError(problem?.code ?? 'http_error', {
    status,
    problem,
    retryAfterMs: retryAfterSec > 0 ? retryAfterSec * SECOND_MS : undefined,
  });
}

function isProblem(data: unknown): data is Problem {
  return typeof data === 'object' && data !== null && 'code' in data;
}
