import type { Item, SearchHit, SearchSection } from '../../api/schema.gen';
import { containsAllTerms, createExcerpt, normalizeSearchText } from './searchText';

export interface SearchResult extends SearchHit {
  /** Set for a result in the `items` section. */
  item?: Item;
}

export interface ResultGroup {
  section: SearchSection;
  results: SearchResult[];
  hasMore: boolean;
}

export const SEARCH_SECTIONS: SearchSection[] = ['projects', 'items', 'comments', 'quickNotes'];

export const SEARCH_SECTION_TITLES: Record<SearchSection, string> = {
  projects: 'Projects',
  items: 'Taks',
  comments: 'Comments',
  quickNotes: 'Quick notes',
};

// Cached rows are immutable, so each is normalized once and not on every keystroke.
const normalizedTexts = new WeakMap<object, string>();

export function selectMatchingRows<Row extends object>(
  rows: Row[],
  terms: string[],
  getText: (row: Row) => string,
): Row[] {
  return rows.filter((row) => {
    const text = normalizedTexts.get(row) ?? normalizeSearchText(getText(row));
    normalizedTexts.set(row, text);
    return containsAllTerms(text, terms);
  });
}

/** Returns the matching items, newest first. */
export function selectMatchingItems<Row extends Item>(items: Row[], terms: string[]): Row[] {
  return selectMatchingRows(items, terms, ({ title, body }) => `${title}\n${body}`).sort(
    (left, right) => left.sortKey - right.sortKey,
  );
}

export function createItemResult(item: Item, terms: string[]): SearchResult {
  const { id, projectId, title, body } = item;
  return { id, projectId, itemId: id, title, excerpt: createExcerpt(body, terms), item };
}
