import { statusMessages } from '../../api/errorMessages/common';

/** Says why a download failed. expo-file-system gives the HTTP status only in the error's message. */
export function getDownloadErrorMessage(error: unknown): string {
  const status = error instanceof Error ? /\bstatus:? (\d{3})\b/.exec(error.message)?.[1] : null;
  return statusMessages[Number(status)] ?? 'Check your connection and try again.';
}
