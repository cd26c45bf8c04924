import { parseInertHtml } from '../dom';

const LIST_STYLE = /mso-list:\s*(l\d+)\s+level(\d)/;

function createList(document: Document, marker: string): HTMLElement {
  if (!/^\w+[.)]/.test(marker)) return document.createElement('ul');
  const list = document.createElement('ol');
  list.start = parseInt(marker, 10) || 1;
  return list;
}

/** Reports whether an entry of the list `listId` at `level` belongs in `list`, or nested in it. */
function canContain({ dataset }: HTMLElement, listId: string, level: number): boolean {
  const listLevel = Number(dataset.level);
  return listLevel < level || (listLevel === level && dataset.listId === listId);
}

/**
 * Word copies a list as paragraphs with an `mso-list` style, each starting with its marker. This
 * takes the unparsed `html`, since ProseMirror drops that style when it inlines Word's style sheet.
 */
export function convertWordLists(html: string): string {
  const template = parseInertHtml(html);
  const { ownerDocument } = template.content;
  let openLists: HTMLElement[] = [];
  for (const paragraph of template.content.querySelectorAll('p[style*="mso-list"]')) {
    const [, listId, levelDigit] = LIST_STYLE.exec(paragraph.getAttribute('style') ?? '') ?? [];
    const marker = paragraph.querySelector('[style*="mso-list"]');
    if (!listId || !marker) continue;
    const level = Number(levelDigit);
    marker.remove();

    const isContinuation = paragraph.previousElementSibling === openLists[0];
    openLists = isContinuation ? openLists.filter((list) => canContain(list, listId, level)) : [];
    if (openLists.at(-1)?.dataset.level !== levelDigit) {
      const list = createList(ownerDocument, marker.textContent.trim());
      Object.assign(list.dataset, { listId, level });
      const parentItem = openLists.at(-1)?.lastElementChild;
      if (parentItem) parentItem.append(list);
      else paragraph.before(list);
      openLists.push(list);
    }
    const listItem = ownerDocument.createElement('li');
    listItem.append(paragraph);
    openLists.at(-1)?.append(listItem);
  }
  return template.innerHTML;
}
