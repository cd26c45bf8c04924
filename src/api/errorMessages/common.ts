export const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Please try again.';
export const NETWORK_ERROR_MESSAGE = 'Can’t reach Tercet. Check your connection and try again.';

const UNAVAILABLE_MESSAGE = 'Tercet is busy right now. Try again in a moment.';

export const commonErrorMessages: Record<string, string> = {
  network_error: NETWORK_ERROR_MESSAGE,
  storage_write_failed: 'Couldn’t save on this phone. Free up some space and try again.',
  id_conflict: 'It had already been saved.',
  required: 'This can’t be empty.',
  too_long: 'This is too long.',
  too_short: 'This is too short.',
};

/** Used for a code that has no message of its own. */
export const statusMessages: Record<number, string> = {
  401: 'Your session has ended. Please sign in again.',
  403: 'You don’t have permission to do that.',
  404: 'It was deleted, or you no longer have access to it.',
  409: 'It clashes with a change that someone else made.',
  413: 'That’s too large to send.',
  422: 'Some of the details aren’t valid.',
  429: 'Too many attempts. Wait a little and try again.',
  500: 'Something went wrong on our side. Please try again.',
  502: UNAVAILABLE_MESSAGE,
  503: UNAVAILABLE_MESSAGE,
  504: UNAVAILABLE_MESSAGE,
};
