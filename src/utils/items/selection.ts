import { normalizeSearchText } from '../search/searchText';

export interface SelectionChange {
  addedIds: string[];
  removedIds: string[];
}

export function diffSelection(
  previousIds: readonly string[],
  nextIds: readonly string[],
): SelectionChange {
  return {
    addedIds: nextIds.filter((id) => !previousIds.includes(id)),
    removedIds: previousIds.filter((id) => !nextIds.includes(id)),
  };
}

export function setSelected<T>(values: readonly T[], value: T, isSelected: boolean): T[] {
  const otherValues = values.filter((other) => other !== value);
  return isSelected ? [...otherValues, value] : otherValues;
}

/** Matches without letter case and accents. */
export function matchesName(name: string, query: string): boolean {
  return normalizeSearchText(name).includes(normalizeSearchText(query.trim()));
}
