import { MissingFileError } from '../../services/storage';
import { ApiError, UNEXPECTED_RESPONSE_CODE } from '../ApiError';
import type { FieldError } from '../schema.gen';
import { accountErrorMessages } from './accounts';
import {
  commonErrorMessages,
  NETWORK_ERROR_MESSAGE,
  statusMessages,
  UNKNOWN_ERROR_MESSAGE,
} from './common';
import { filterErrorMessages } from './filters';
import { integrationErrorMessages } from './integrations';
import { itemErrorMessages } from './items';
import { quickNoteErrorMessages } from './quickNotes';

const messages: Record<string, string> = {
  ...commonErrorMessages,
  ...accountErrorMessages,
  ...itemErrorMessages,
  ...filterErrorMessages,
  ...quickNoteErrorMessages,
  ...integrationErrorMessages,
};

function findFieldMessage({ field, code }: FieldError): string | undefined {
  return messages[`${field}.${code}`] ?? messages[code];
}

/** Returns one sentence for the user about `error`, from its first known field error or its code. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    // A proxy's 401 or 404 says nothing about the session or the entity.
    if (error.code === UNEXPECTED_RESPONSE_CODE && [401, 404].includes(error.status)) {
      return NETWORK_ERROR_MESSAGE;
    }
    return (
      error.fieldErrors.map(findFieldMessage).find(Boolean) ??
      messages[error.code] ??
      statusMessages[error.status] ??
      UNKNOWN_ERROR_MESSAGE
    );
  }
  if (error instanceof MissingFileError) {
    return `“${error.fileName}” is no longer on this phone. Remove it and try again.`;
  }
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return messages[code] ?? UNKNOWN_ERROR_MESSAGE;
}

/** Returns the messages to show under form fields, by field name. */
export function getFieldErrorMessages(error: unknown): Record<string, string> {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  return Object.fromEntries(
    fieldErrors.map((fieldError) => [
      fieldError.field,
      findFieldMessage(fieldError) ?? 'Check this and try again.',
    ]),
  );
}
