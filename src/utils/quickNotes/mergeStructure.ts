import { diff3Merge } from 'node-diff3';

import { hasSameText, indexById, isContainer, markConflict, type Block } from './blocks';
import { mergeAttributes } from './mergeAttributes';
import type { MergeInput } from './mergeLeaves';

/** Returns the ID of every block of either side, in merged order. */
function mergeOrder({ base, local, remote }: MergeInput): string[] {
  const localBlocks = indexById(local);
  const remoteBlocks = indexById(remote);
  const isShared = (id: string) => localBlocks.has(id) && remoteBlocks.has(id);
  const listSharedIds = (blocks: Block[]) => blocks.map(({ id }) => id).filter(isShared);

  const regions = diff3Merge(listSharedIds(local), listSharedIds(base), listSharedIds(remote));
  const sharedIds = regions.flatMap(({ ok, conflict }) => ok ?? [...conflict.b, ...conflict.a]);

  // A block of one side stays behind the shared block that precedes it there, or at the start.
  const startId = '';
  const runs = new Map<string, string[]>([[startId, []]]);
  for (const id of [...sharedIds, ...listSharedIds(remote)]) runs.set(id, [id]);
  for (const side of [remote, local]) {
    let precedingId = startId;
    for (const { id } of side) {
      if (isShared(id)) precedingId = id;
      else runs.get(precedingId)?.push(id);
    }
  }
  return [...runs.values()].flat();
}

/** Returns what remains of `block` after the other side deleted it: the text that changed. */
function extractChangedText(base: Block, block: Block): Block[] {
  if (isContainer(block)) {
    const baseChildren = isContainer(base) ? base.children : [];
    const children = mergeStructure({ base: baseChildren, local: block.children, remote: [] });
    return children.length > 0 ? [{ ...block, children }] : [];
  }
  if (isContainer(base)) return [block];
  if (block.inlineHtml === '' || hasSameText(base, block)) return [];
  return [base.inlineHtml === '' ? block : markConflict(block)];
}

function mergeSharedBlock(base: Block | undefined, local: Block, remote: Block): Block[] {
  // `mergeLeaves` has made shared leaves equal.
  if (!isContainer(local) && !isContainer(remote)) return [local];
  if (!isContainer(local) || !isContainer(remote)) return [remote, local];

  const children = mergeStructure({
    base: base && isContainer(base) ? base.children : [],
    local: local.children,
    remote: remote.children,
  });
  const tag = local.tag === base?.tag ? remote.tag : local.tag;
  const attributes = mergeAttributes(base, local, remote);
  return children.length > 0 ? [{ id: local.id, tag, attributes, children }] : [];
}

/** Merges the insertions, deletions and moves of sibling blocks, and of their descendants. */
export function mergeStructure(input: MergeInput): Block[] {
  const baseBlocks = indexById(input.base);
  const localBlocks = indexById(input.local);
  const remoteBlocks = indexById(input.remote);

  return mergeOrder(input).flatMap((id) => {
    const base = baseBlocks.get(id);
    const local = localBlocks.get(id);
    const remote = remoteBlocks.get(id);
    if (local && remote) return mergeSharedBlock(base, local, remote);
    const block = local ?? remote;
    return base && block ? extractChangedText(base, block) : (block ?? []);
  });
}
