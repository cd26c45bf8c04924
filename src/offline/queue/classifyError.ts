import { ApiError, isTransientError, UNEXPECTED_RESPONSE_CODE } from '../../api/ApiError';
import type { MutationDefinition } from './defineMutation';

export type ErrorAction = 'retry' | 'retryLimited' | 'pause' | 'succeed' | 'refuse';

/** Decides what the queue does with an entry whose request ended in `error`. */
export function classifyError(
  error: unknown,
  operation: MutationDefinition['operation'],
): ErrorAction {
  if (isTransientError(error)) return 'retry';
  if (!(error instanceof ApiError) || error.status >= 500) return 'retryLimited';
  // A proxy's 401 or 404 says nothing about the session or the entity.
  if (error.code === UNEXPECTED_RESPONSE_CODE) return 'retryLimited';
  if (error.status === 401) return 'pause';
  if (error.status === 404 && operation === 'delete') return 'succeed';
  return 'refuse';
}
