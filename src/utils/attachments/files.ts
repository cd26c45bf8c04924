import { MAX_ATTACHMENT_BYTES, UNSUPPORTED_EXTENSIONS } from '../../config/attachments';
import type { PickedFile } from '../../services/itemServices';

const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * KILOBYTE;

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < MEGABYTE) return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
  return `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
}

/** Returns why a file cannot be attached, in the user's words, or null when it can. */
export function getFileError({ fileName, sizeBytes }: PickedFile): string | null {
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    return `“${fileName}” is larger than ${formatFileSize(MAX_ATTACHMENT_BYTES)}.`;
  }
  const extension = /\.(\w+)$/.exec(fileName)?.[1]?.toLowerCase();
  if (extension && UNSUPPORTED_EXTENSIONS.has(extension)) {
    return `“${fileName}” is a program or script, which can’t be attached.`;
  }
  return null;
}

/** SVG is excluded, since it can load remote content. */
export function isPhoto({ mimeType }: { mimeType: string }): boolean {
  return /^image\/(jpeg|png|gif|webp|heic|heif|avif|bmp)$/.test(mimeType);
}
