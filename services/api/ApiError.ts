import type { Problem, ProblemCode } from './schema';

/** `network`: no response, a timeout included. `http_error`: a response that is not a problem. */
export type ApiErrorCode = ProblemCode | 'network' | 'http_error';

interface ApiErrorDetails {
  status?: number;
  problem?: Problem;
  retryAfterMs?: number;
  cause?: unknown;
}

export class ApiError extends Error {
  /** Undefined when there was no response. */
  readonly status: number | undefined;
  readonly problem: Problem | undefined;
  readonly retryAfterMs: number | undefined;

  constructor(
    readonly code: ApiErrorCode,
    { status, problem, retryAfterMs, cause }: ApiErrorDetails = {},
  ) {
    super(`Request failed with code ${code}, status ${status ?? 'none'}`, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.problem = problem;
    this.retryAfterMs = retryAfterMs;
  }

  /** The same request can succeed later. */
  get isTransient(): boolean {
    const { status } = this;
    return status === undefined || status === 408 || status === 429 || status >= 500;
  }

  /** The token or the license was refused, not the request itself. */
  get isSessionRefusal(): boolean {
    return (
      (this.status === 401 && this.code !== 'invalid_code') || this.code === 'license_inactive'
    );
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
