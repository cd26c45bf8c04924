import type { FieldError } from './schema.gen';

interface ApiErrorDetails {
  status: number;
  code: string;
  detail: string;
  fieldErrors?: FieldError[];
  retryAfterMs?: number;
}

/** A failed request. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: FieldError[];
  readonly retryAfterMs?: number;

  constructor({ status, code, detail, fieldErrors = [], retryAfterMs }: ApiErrorDetails) {
    super(`${code} (status ${status}): ${detail}`);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.retryAfterMs = retryAfterMs;
  }
}

/** The code of a response without problem JSON, which came from a proxy and not from the server. */
export const UNEXPECTED_RESPONSE_CODE = 'unexpected_response';

const TRANSIENT_STATUSES = [0, 408, 429, 502, 503, 504];

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** Reports whether the server says that the entity is deleted or hidden. A proxy's 404 does not. */
export function isNotFoundError(error: unknown): boolean {
  return hasStatus(error, 404) && error.code === 'not_found';
}

/** Reports whether the same request can be expected to succeed later. */
export function isTransientError(error: unknown): error is ApiError {
  return error instanceof ApiError && TRANSIENT_STATUSES.includes(error.status);
}
