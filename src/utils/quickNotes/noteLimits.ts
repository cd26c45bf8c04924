import type { QuickNoteContent } from '../../api/schema.gen';

const MAX_TITLE_LENGTH = 200;
const MAX_CONTENT_BYTES = 1024 * 1024;

export const CONTENT_TOO_LONG_MESSAGE =
  'This note is too long to save. Shorten it, or move some text to another note.';

/** Returns why the server would refuse `content`, in the user's words. */
export function getLimitMessage({ title, contentHtml }: QuickNoteContent): string | undefined {
  if ([...title].length > MAX_TITLE_LENGTH) {
    return `The title is too long to save. Shorten it to ${MAX_TITLE_LENGTH} characters.`;
  }
  if (new TextEncoder().encode(contentHtml).length > MAX_CONTENT_BYTES)
    return CONTENT_TOO_LONG_MESSAGE;
  return undefined;
}
