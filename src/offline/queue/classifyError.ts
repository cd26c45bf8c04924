import { ApiError, isTransientError } from '../../api/ApiError';
import type { MutationDefinition } from './defineMutation';

export type ErrorAction = 'retry' | 'retryLimited' | 'pause' | 'succeed' | 'refuse';

/** Decides what the queue does with an entry whose request ended in `error`. */
export function classifyError(
  error: unknown,
  operation: MutationDefinition['operation'],
): ErrorAction {
  if (isTransientError(error)) return 'retry';
  if (!(error instanceof ApiError) || error.status >= 500) return 'retryLimited';
  if (error.status === 401) return 'pause';
  if (error.status === 404 && operation === 'delete') return 'succeed';
  return 'refuse';
}
