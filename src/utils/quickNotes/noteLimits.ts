import type { QuickNoteContent } from '../../api/schema.gen';

const maxTitleLength = 200;
const maxContentBytes = 1024 * 1024;

export const contentTooLongMessage =
  'This note is too long to save. Shorten it, or move some text to another note.';

/** Returns why the server would refuse `content`, in the user's words. */
export function getLimitMessage({ title, contentHtml }: QuickNoteContent): string | undefined {
  if ([...title].length > maxTitleLength) {
    return `The title is too long to save. Shorten it to ${maxTitleLength} characters.`;
  }
  if (new TextEncoder().encode(contentHtml).length > maxContentBytes) return contentTooLongMessage;
  return undefined;
}
