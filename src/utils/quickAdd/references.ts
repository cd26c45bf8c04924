import { normalizeSearchText, type TextRange } from '../search/searchText';

export type ReferenceTrigger = '@' | '#';

/** A member or tag that text can refer to. */
export interface ReferenceTarget {
  id: string;
  name: string;
  /** Shorter names, which count only when no other target has the same one. */
  aliases?: string[];
}

export interface Reference extends TextRange {
  targetId: string;
}

export interface PartialReference extends TextRange {
  trigger: ReferenceTrigger;
  query: string;
}

const MAX_SUGGESTION_COUNT = 12;

/** Returns each unambiguous name with its target's ID, longest name first. */
function listUniqueNames(targets: ReferenceTarget[]): { name: string; targetId: string }[] {
  const names = targets.flatMap(({ id, name, aliases = [] }) =>
    [...new Set([name, ...aliases])].map((alias) => ({ name: alias, targetId: id })),
  );
  const nameCounts = new Map<string, number>();
  for (const { name } of names) {
    const key = normalizeSearchText(name);
    nameCounts.set(key, (nameCounts.get(key) ?? 0) + 1);
  }
  return names
    .filter(({ name }) => nameCounts.get(normalizeSearchText(name)) === 1)
    .sort((left, right) => right.name.length - left.name.length);
}

/** Finds `trigger` followed by a target's name, ignoring case and accents. Names may hold spaces. */
export function findReferences(
  text: string,
  trigger: ReferenceTrigger,
  targets: ReferenceTarget[],
): Reference[] {
  if (!text.includes(trigger)) return [];
  const names = listUniqueNames(targets);

  return [...text.matchAll(new RegExp(`(?<=^|\\s)${trigger}`, 'g'))].flatMap(({ index }) => {
    const rest = text.slice(index + 1);
    const match = names.find(
      ({ name }) =>
        normalizeSearchText(rest.slice(0, name.length)) === normalizeSearchText(name) &&
        /^(?:$|[\s,.;:!?)])/.test(rest.slice(name.length)),
    );
    if (!match) return [];
    return [{ start: index, end: index + 1 + match.name.length, targetId: match.targetId }];
  });
}

/** Returns the reference that is being typed, which ends at `caretIndex`. */
export function findPartialReference(text: string, caretIndex: number): PartialReference | null {
  const match = /(?<=^|\s)([@#])(\S*)$/.exec(text.slice(0, caretIndex));
  if (!match) return null;
  const [, trigger, query = ''] = match;
  return { start: match.index, end: caretIndex, trigger: trigger === '@' ? '@' : '#', query };
}

/** Returns the targets with a word that starts with `query`. */
export function suggestTargets<Target extends ReferenceTarget>(
  targets: Target[],
  query: string,
): Target[] {
  const prefix = ` ${normalizeSearchText(query)}`;
  return targets
    .filter(({ name, aliases = [] }) =>
      normalizeSearchText(['', name, ...aliases].join(' ')).includes(prefix),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Replaces the partial reference with the whole `name`, followed by one space. */
export function completeReference(text: string, partial: PartialReference, name: string): string {
  const rest = text.slice(partial.end).replace(/^\S*\s?/, '');
  return `${text.slice(0, partial.start)}${partial.trigger}${name} ${rest}`;
}
