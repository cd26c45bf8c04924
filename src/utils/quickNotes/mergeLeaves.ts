import {
  deriveBlockId,
  hasSameText,
  indexById,
  listLeaves,
  markConflict,
  replaceLeaves,
  type Block,
  type LeafBlock,
} from './blocks';
import { mergeAttributes } from './mergeAttributes';

export interface MergeInput {
  base: Block[];
  local: Block[];
  remote: Block[];
}

/** Every conflict copy of `leaf` has an ID that starts with this. */
function getConflictCopyPrefix(leaf: LeafBlock): string {
  return `${deriveBlockId(`copy ${leaf.id}`)}-`;
}

/**
 * In a conflict the remote leaf keeps its ID, so its author keeps typing undisturbed, and the local
 * leaf moves to this one. It is deterministic so that a later merge recognizes the copy.
 */
function getConflictCopyId(leaf: LeafBlock): string {
  return getConflictCopyPrefix(leaf) + deriveBlockId(leaf.inlineHtml);
}

/**
 * Redirects an edit of a leaf that an earlier conflict moved, so that it does not conflict again.
 * An editor that has not shown the merge yet sends every further save under the old ID, so the copy
 * is the one that holds the text before this edit, or after it if the edit is being resent.
 */
function followConflictCopies({ base, local, remote }: MergeInput): MergeInput {
  const baseLeaves = indexById(listLeaves(base));
  const localLeaves = indexById(listLeaves(local));
  const remoteLeaves = indexById(listLeaves(remote));
  const addedLeaves = [...remoteLeaves.values()].filter(({ id }) => !baseLeaves.has(id));

  const copyIds = new Map<string, string>();
  for (const baseLeaf of baseLeaves.values()) {
    const remoteLeaf = remoteLeaves.get(baseLeaf.id);
    if (remoteLeaf && hasSameText(baseLeaf, remoteLeaf)) continue;
    const localLeaf = localLeaves.get(baseLeaf.id) ?? baseLeaf;
    const prefix = getConflictCopyPrefix(baseLeaf);
    const copy = addedLeaves.find(
      (leaf) =>
        leaf.id.startsWith(prefix) && (hasSameText(leaf, baseLeaf) || hasSameText(leaf, localLeaf)),
    );
    if (copy) copyIds.set(baseLeaf.id, copy.id);
  }
  const renameLeaf = (leaf: LeafBlock) => ({ ...leaf, id: copyIds.get(leaf.id) ?? leaf.id });
  return { base: replaceLeaves(base, renameLeaf), local: replaceLeaves(local, renameLeaf), remote };
}

function mergeLeaf(base: LeafBlock | undefined, local: LeafBlock, remote: LeafBlock): LeafBlock[] {
  const attributes = mergeAttributes(base, local, remote);
  if (base && hasSameText(base, remote)) return [{ ...local, attributes }];
  if (base && hasSameText(base, local)) return [{ ...remote, attributes }];
  if (hasSameText(local, remote) || local.inlineHtml === '') return [{ ...remote, attributes }];
  if (remote.inlineHtml === '') return [{ ...local, attributes }];

  const bothVersions = [remote, { ...local, id: getConflictCopyId(local) }];
  // Two people who start typing on the same empty line have both appended, and overwrote nothing.
  return base?.inlineHtml === '' ? bothVersions : bothVersions.map(markConflict);
}

/**
 * Merges each leaf that both sides have, wherever in the tree either moved it, and writes the
 * result into all three trees. They then differ only in insertions, deletions and moves.
 */
export function mergeLeaves(input: MergeInput): MergeInput {
  const { base, local, remote } = followConflictCopies(input);
  const baseLeaves = indexById(listLeaves(base));
  const remoteLeaves = indexById(listLeaves(remote));
  const mergedLeaves = new Map<string, LeafBlock[]>();

  for (const localLeaf of listLeaves(local)) {
    const remoteLeaf = remoteLeaves.get(localLeaf.id);
    if (!remoteLeaf) continue;
    const leaves = mergeLeaf(baseLeaves.get(localLeaf.id), localLeaf, remoteLeaf);
    // A save that is resent after a lost response finds its conflict copy there, since edited.
    const isStoredCopy = (leaf: LeafBlock) => leaf.id !== localLeaf.id && remoteLeaves.has(leaf.id);
    mergedLeaves.set(localLeaf.id, leaves.some(isStoredCopy) ? [remoteLeaf] : leaves);
  }

  const replaceLeaf = (leaf: LeafBlock) => mergedLeaves.get(leaf.id) ?? leaf;
  return {
    base: replaceLeaves(base, replaceLeaf),
    local: replaceLeaves(local, replaceLeaf),
    remote: replaceLeaves(remote, replaceLeaf),
  };
}
