/** A paragraph, heading, code block or rule: the unit in which edits merge and conflict. */
export interface LeafBlock {
  id: string;
  tag: string;
  attributes: Record<string, string>;
  inlineHtml: string;
}

/** A list, list item or quote. */
export interface ContainerBlock {
  id: string;
  tag: string;
  attributes: Record<string, string>;
  children: Block[];
}

export type Block = LeafBlock | ContainerBlock;

export const CONFLICT_ATTRIBUTE = 'data-conflict';

export function isContainer(block: Block): block is ContainerBlock {
  return 'children' in block;
}

export function listLeaves(blocks: Block[]): LeafBlock[] {
  return blocks.flatMap((block) => (isContainer(block) ? listLeaves(block.children) : [block]));
}

export function indexById<T extends Block>(blocks: T[]): Map<string, T> {
  return new Map(blocks.map((block) => [block.id, block]));
}

/** Returns a copy of the tree in which each leaf is replaced by the result of `replaceLeaf`. */
export function replaceLeaves(
  blocks: Block[],
  replaceLeaf: (leaf: LeafBlock) => LeafBlock | LeafBlock[],
): Block[] {
  return blocks.flatMap<Block>((block) =>
    isContainer(block)
      ? { ...block, children: replaceLeaves(block.children, replaceLeaf) }
      : replaceLeaf(block),
  );
}

/** Keeps the first of equal leaves with one ID, and drops the containers that this empties. */
export function removeRepeatedLeaves(blocks: Block[], retainedKeys = new Set<string>()): Block[] {
  return blocks.flatMap<Block>((block) => {
    if (isContainer(block)) {
      const children = removeRepeatedLeaves(block.children, retainedKeys);
      return children.length > 0 ? { ...block, children } : [];
    }
    const key = `${block.id} ${block.tag} ${block.inlineHtml}`;
    if (retainedKeys.has(key)) return [];
    retainedKeys.add(key);
    return block;
  });
}

export function hasSameText(first: LeafBlock, second: LeafBlock): boolean {
  return first.tag === second.tag && first.inlineHtml === second.inlineHtml;
}

export function markConflict(leaf: LeafBlock): LeafBlock {
  return { ...leaf, attributes: { ...leaf.attributes, [CONFLICT_ATTRIBUTE]: 'true' } };
}

/** Returns a block ID that every client computes alike from `seed` (32-bit FNV-1a). */
export function deriveBlockId(seed: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < seed.length; index += 1) {
    hash = Math.imul(hash ^ seed.charCodeAt(index), 0x01000193);
  }
  return `d${(hash >>> 0).toString(36)}`;
}

/** Derives an ID for each block whose own is empty or repeats an earlier one. */
export function assignUniqueIds(blocks: Block[]): Block[] {
  const usedIds = new Set<string>();
  const occurrenceCounts = new Map<string, number>();

  function assignId(block: Block): Block {
    let { id } = block;
    while (id === '' || usedIds.has(id)) {
      const seed = `${block.id} ${block.tag} ${isContainer(block) ? '' : block.inlineHtml}`;
      const occurrenceCount = occurrenceCounts.get(seed) ?? 0;
      occurrenceCounts.set(seed, occurrenceCount + 1);
      id = deriveBlockId(`${occurrenceCount} ${seed}`);
    }
    usedIds.add(id);
    return isContainer(block)
      ? { ...block, id, children: block.children.map(assignId) }
      : { ...block, id };
  }

  return blocks.map(assignId);
}
