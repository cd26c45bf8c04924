import type {
  SharedNote,
  SharedNoteStatus,
  UpdateSharedNoteRequest,
} from '../../src/api/schema.gen';

const REQUEST_TIMEOUT_MS = 30_000;
/** Browsers refuse a larger request that is to outlive its page. */
const MAX_KEEPALIVE_BYTES = 64 * 1024;

export class ResponseError extends Error {
  constructor(
    readonly status: number,
    readonly retryAfterMs: number,
  ) {
    super(`The shared-note request failed with status ${status}`);
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ResponseError && statuses.includes(error.status);
}

export interface SharedNoteApi {
  getNote(): Promise<SharedNote>;
  getStatus(): Promise<SharedNoteStatus>;
  updateNote(body: UpdateSharedNoteRequest, idempotencyKey: string): Promise<SharedNote>;
}

async function fetchJson<Body>(url: string, options?: RequestInit): Promise<Body> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await fetch(url, { ...options, signal, cache: 'no-store' });
  const isProblem = response.headers.get('Content-Type')?.startsWith('application/problem+json');
  if (response.status === 404 && !isProblem) {
    throw new Error('The 404 response has no problem JSON, so it came from a proxy');
  }
  if (!response.ok) {
    throw new ResponseError(response.status, Number(response.headers.get('Retry-After')) * 1000);
  }
  return response.json();
}

export function createSharedNoteApi(shareToken: string): SharedNoteApi {
  // Relative to /n/{shareToken}, so that a server behind a path prefix works.
  const noteUrl = `../api/v1/shared-notes/${shareToken}`;
  return {
    getNote: () => fetchJson(noteUrl),
    getStatus: () => fetchJson(`${noteUrl}/status`),
    updateNote(request, idempotencyKey) {
      const body = new TextEncoder().encode(JSON.stringify(request));
      return fetchJson(noteUrl, {
        method: 'PATCH',
        headers: { 'Content-Type': 'application/json', 'Idempotency-Key': idempotencyKey },
        body,
        keepalive: body.length <= MAX_KEEPALIVE_BYTES,
      });
    },
  };
}
