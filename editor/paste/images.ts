import { parseInertHtml } from '../dom';

/** Chat apps and web pages draw an emoji as an image, with the character as its `alt`. */
function isEmoji(image: HTMLImageElement): boolean {
  return /^\p{Extended_Pictographic}\P{Letter}*$/u.test(image.alt);
}

/** Google Docs draws a checklist's boxes as images. */
function isCheckbox(image: HTMLImageElement): boolean {
  return image.parentElement?.role === 'checkbox';
}

export function removeImages(root: Element): void {
  for (const image of root.querySelectorAll('img')) {
    image.replaceWith(isEmoji(image) ? image.alt : ' ');
  }
}

/** Reports whether pasting or dropping `data` leaves an image out. */
export function hasImages(data: DataTransfer): boolean {
  const html = data.getData('text/html');
  // Office also attaches an image of any text that it copies, so files count only without HTML.
  if (html === '') return [...data.files].some(({ type }) => type.startsWith('image/'));
  const images = [...parseInertHtml(html).content.querySelectorAll('img')];
  return images.some((image) => !isEmoji(image) && !isCheckbox(image));
}
