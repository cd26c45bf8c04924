import { DOMParser, type ParseOptions, type Schema, type Slice } from '@tiptap/pm/model';

/**
 * The share page's Content-Security-Policy stops the browser from parsing `style` attributes, which
 * is how Google Docs marks bold and italic. The policy allows setting them through the CSSOM.
 */
function parseStyleAttributes(root: Element): void {
  for (const element of root.querySelectorAll<HTMLElement>('[style]')) {
    element.style.cssText = element.getAttribute('style') ?? '';
  }
}

/** Word copies a list as paragraphs with an `mso-list` style, each starting with its marker. */
function convertWordLists(root: Element): void {
  let openLists: Element[] = [];
  for (const paragraph of root.querySelectorAll('p[style*="mso-list"]')) {
    const level = Number(/level(\d)/.exec(paragraph.getAttribute('style') ?? '')?.[1] ?? 1);
    const marker = paragraph.querySelector('[style*="mso-list"]');
    if (!marker) continue;
    marker.remove();

    const isContinuation = paragraph.previousElementSibling === openLists[0];
    openLists = isContinuation ? openLists.slice(0, level) : [];
    if (openLists.length < level) {
      const list = root.ownerDocument.createElement(
        /^\w+[.)]/.test(marker.textContent.trim()) ? 'ol' : 'ul',
      );
      const parentItem = openLists.at(-1)?.lastElementChild;
      if (parentItem) parentItem.append(list);
      else paragraph.before(list);
      openLists.push(list);
    }
    // Created in the clipboard's inert document, where pasted images do not load.
    const listItem = root.ownerDocument.createElement('li');
    listItem.append(paragraph);
    openLists.at(-1)?.append(listItem);
  }
}

class ClipboardParser extends DOMParser {
  override parseSlice(root: Node, options?: ParseOptions): Slice {
    if (root instanceof Element) {
      convertWordLists(root);
      parseStyleAttributes(root);
    }
    return super.parseSlice(root, options);
  }
}

export function createClipboardParser(schema: Schema): DOMParser {
  return new ClipboardParser(schema, DOMParser.fromSchema(schema).rules);
}
