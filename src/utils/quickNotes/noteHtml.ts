import { ElementType, parseDocument, Parser } from 'htmlparser2';

import { assignUniqueIds, isContainer, listLeaves, type Block, type LeafBlock } from './blocks';

type HtmlNode = ReturnType<typeof parseDocument>['children'][number];

const leafTags = new Set(['p', 'h1', 'h2', 'h3', 'pre', 'hr']);
const containerTags = new Set(['ul', 'ol', 'li', 'blockquote']);
const voidTags = new Set(['br', 'hr']);

export function escapeText(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function serializeElement(tag: string, attributes: Record<string, string>, html: string): string {
  const serializedAttributes = Object.entries(attributes)
    .map(([name, value]) => ` ${name}="${escapeText(value).replaceAll('"', '&quot;')}"`)
    .sort()
    .join('');
  const startTag = `<${tag}${serializedAttributes}>`;
  return voidTags.has(tag) ? startTag : `${startTag}${html}</${tag}>`;
}

function serializeInline(node: HtmlNode): string {
  if (node.type === ElementType.Text) return escapeText(node.data);
  if (node.type !== ElementType.Tag) return '';
  return serializeElement(node.name, node.attribs, node.children.map(serializeInline).join(''));
}

export function createParagraph(inlineHtml: string, id = ''): LeafBlock {
  return { id, tag: 'p', attributes: {}, inlineHtml };
}

function convertNodes(nodes: HtmlNode[]): Block[] {
  const blocks: Block[] = [];
  let inlineHtml = '';

  function wrapInlineHtml(): void {
    if (inlineHtml.trim() !== '') blocks.push(createParagraph(inlineHtml.trim()));
    inlineHtml = '';
  }

  for (const node of nodes) {
    if (
      node.type !== ElementType.Tag ||
      !(leafTags.has(node.name) || containerTags.has(node.name))
    ) {
      inlineHtml += serializeInline(node);
      continue;
    }
    wrapInlineHtml();
    const { 'data-id': id = '', ...attributes } = node.attribs;
    const block = { id, tag: node.name, attributes };
    blocks.push(
      containerTags.has(node.name)
        ? { ...block, children: convertNodes(node.children) }
        : { ...block, inlineHtml: node.children.map(serializeInline).join('') },
    );
  }
  wrapInlineHtml();
  return blocks;
}

/**
 * Parses a note into one or more blocks with unique IDs. The browser and the server escape
 * characters differently; equal content yields equal blocks whichever of them wrote `html`.
 */
export function parseBlocks(html: string): Block[] {
  const blocks = convertNodes(parseDocument(html).children);
  return assignUniqueIds(blocks.length > 0 ? blocks : [createParagraph('')]);
}

export function serializeBlocks(blocks: Block[]): string {
  return blocks
    .map((block) =>
      serializeElement(
        block.tag,
        { ...block.attributes, 'data-id': block.id },
        isContainer(block) ? serializeBlocks(block.children) : block.inlineHtml,
      ),
    )
    .join('');
}

/** Returns the note's text without markup, one line per block. */
export function extractPlainText(html: string): string {
  const lines = listLeaves(parseBlocks(html)).map((leaf) => leaf.inlineHtml);
  let text = '';
  const parser = new Parser({ ontext: (chunk) => (text += chunk) });
  parser.end(lines.join('\n').replaceAll('<br>', '\n'));
  return text.trim();
}
