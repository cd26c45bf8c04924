import type { Block } from './blocks';

/** Merges each attribute, such as a checklist entry's state, on its own. `local` wins a tie. */
export function mergeAttributes(
  base: Block | undefined,
  local: Block,
  remote: Block,
): Block['attributes'] {
  const attributes: Block['attributes'] = {};
  for (const name of Object.keys({ ...local.attributes, ...remote.attributes })) {
    const changedSide = local.attributes[name] === base?.attributes[name] ? remote : local;
    const value = changedSide.attributes[name];
    if (value !== undefined) attributes[name] = value;
  }
  return attributes;
}
