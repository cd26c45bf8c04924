import { ApiError } from '../../api/ApiError';

/** Returns an error with only the type and stack frames of `error`. A message can quote user content. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown value of type ${typeof error}`);

  const summary =
    error instanceof ApiError ? `${error.name} ${error.status} ${error.code}` : error.name;
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at .+:\d+:\d+\)?$/.test(line));
  const redacted = new Error(summary);
  redacted.stack = [summary, ...frames].join('\n');
  return redacted;
}
