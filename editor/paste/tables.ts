import { Fragment, type Node, type Schema, type TagParseRule } from '@tiptap/pm/model';

const CELL_SEPARATOR = ' | ';

/** Parses the children of `element` into a document. */
type ParseElement = (element: Element) => Node;

function joinFragments(fragments: Fragment[], separator: Node): Fragment {
  return fragments.reduce((joined, next) => joined.addToEnd(separator).append(next));
}

/** Returns the cell's blocks as inline content, with a line break between them. */
function parseCell(cell: Element, parseElement: ParseElement, schema: Schema): Fragment {
  // The wrapper makes the parser read the cell's own tag and style.
  const wrapper = cell.ownerDocument.createElement('div');
  wrapper.append(cell.cloneNode(true));
  const lines: Fragment[] = [];
  parseElement(wrapper).descendants((node) => {
    if (node.isTextblock && node.textContent.trim() !== '') lines.push(node.content);
  });
  return lines.length > 0 ? joinFragments(lines, schema.node('hardBreak')) : Fragment.empty;
}

function parseRow(row: Element, parseElement: ParseElement, schema: Schema): Fragment {
  const cells = [...row.children].map((cell) => parseCell(cell, parseElement, schema));
  while (cells.at(-1)?.size === 0) cells.pop();
  return cells.length > 0 ? joinFragments(cells, schema.text(CELL_SEPARATOR)) : Fragment.empty;
}

/** Such a row arranges a page or an email, so its headings and lists stay blocks. */
function isLayoutRow(row: Element): boolean {
  return row.children.length < 2 || row.querySelector('table') !== null;
}

/** Returns the rules that turn each row of a table into a paragraph. */
export function createTableRules(parseElement: ParseElement): TagParseRule[] {
  return [
    {
      tag: 'tr',
      node: 'paragraph',
      getAttrs: (row) => !isLayoutRow(row) && null,
      getContent: (row, schema) => parseRow(row as Element, parseElement, schema),
    },
    { tag: 'th', mark: 'bold' },
  ];
}
