import { DOMParser, type ParseOptions, type Schema, type Slice } from '@tiptap/pm/model';

import { convertChecklists } from './checklists';
import { removeImages } from './images';
import { createTableRules } from './tables';
import { convertSuperscripts, separateBoxes } from './textLayout';

/**
 * The share page's Content-Security-Policy stops the browser from parsing `style` attributes, which
 * is how Google Docs marks bold and italic. The policy allows setting them through the CSSOM.
 */
function parseStyleAttributes(root: Element): void {
  for (const element of root.querySelectorAll<HTMLElement>('[style]')) {
    element.style.cssText = element.getAttribute('style') ?? '';
  }
}

class ClipboardParser extends DOMParser {
  override parseSlice(root: Node, options?: ParseOptions): Slice {
    if (root instanceof Element) {
      parseStyleAttributes(root);
      convertChecklists(root);
      convertSuperscripts(root);
      removeImages(root);
      separateBoxes(root);
    }
    return super.parseSlice(root, options);
  }
}

/** Creates a parser that keeps the text of the markup that a note cannot hold. */
export function createClipboardParser(schema: Schema): DOMParser {
  const parser: DOMParser = new ClipboardParser(schema, [
    ...createTableRules((element) => parser.parse(element)),
    ...DOMParser.fromSchema(schema).rules,
  ]);
  return parser;
}
