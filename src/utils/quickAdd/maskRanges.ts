import type { TextRange } from '../search/searchText';

export const MASK = '\u0000';

/** Blanks `ranges` without moving any index, so that later passes cannot match inside them. */
export function maskRanges(text: string, ranges: TextRange[]): string {
  return ranges.reduce(
    (result, { start, end }) =>
      result.slice(0, start) + MASK.repeat(end - start) + result.slice(end),
    text,
  );
}
