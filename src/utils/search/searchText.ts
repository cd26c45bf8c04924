export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const EXCERPT_PREFIX_LENGTH = 24;
const EXCERPT_LENGTH = 140;

// Letters whose case fold or base letter is not given by their decomposition.
const LETTER_FOLDS: Record<string, string> = { ß: 'ss', ς: 'σ', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßςøłđı]/g, (letter) => LETTER_FOLDS[letter] ?? letter);
}

// `findTermRanges` folds a body character by character, and `normalize` is a native call each time.
const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  const foldedCharacter = foldedCharacters.get(character) ?? foldText(character);
  foldedCharacters.set(character, foldedCharacter);
  return foldedCharacter;
}

/** Folds case, accents and character width. It must agree with the server's normalization. */
export function normalizeSearchText(text: string): string {
  return foldText(text).normalize('NFC');
}

export function getSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** True when every term is a substring of `normalizedText`, in any order. */
export function containsAllTerms(normalizedText: string, terms: string[]): boolean {
  return terms.every((term) => normalizedText.includes(term));
}

/** Returns the sorted ranges of the original `text` in which a term occurs. */
export function findTermRanges(text: string, terms: string[]): TextRange[] {
  // Normalization changes lengths, so each normalized code unit records its source character.
  const sourceRanges: TextRange[] = [];
  let normalizedText = '';
  let offset = 0;
  for (const character of text) {
    const range = { start: offset, end: offset + character.length };
    normalizedText += foldCharacter(character);
    while (sourceRanges.length < normalizedText.length) sourceRanges.push(range);
    offset = range.end;
  }

  const ranges: TextRange[] = [];
  for (const term of terms.map(foldText)) {
    let index = normalizedText.indexOf(term);
    while (index !== -1) {
      const first = sourceRanges[index];
      const last = sourceRanges[index + term.length - 1];
      if (first && last) ranges.push({ start: first.start, end: last.end });
      index = normalizedText.indexOf(term, index + term.length);
    }
  }
  return ranges.sort((left, right) => left.start - right.start);
}

/** Splits `text` at the bounds of `ranges`, which are sorted by start and may overlap. */
export function splitByRanges(text: string, ranges: TextRange[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    segments.push({ text: text.slice(offset, start), isMatch: false });
    segments.push({ text: text.slice(Math.max(offset, start), end), isMatch: true });
    offset = Math.max(offset, end);
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** Returns one line of `text` from just before the first match, or '' when no term occurs. */
export function createExcerpt(text: string, terms: string[]): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const [firstMatch] = findTermRanges(line, terms);
  if (!firstMatch) return '';

  const leadingCharacters = Array.from(line.slice(0, firstMatch.start));
  const isTruncated = leadingCharacters.length > EXCERPT_PREFIX_LENGTH;
  const prefix = leadingCharacters.slice(-EXCERPT_PREFIX_LENGTH).join('');
  const rest = Array.from(line.slice(firstMatch.start)).slice(0, EXCERPT_LENGTH).join('');
  // A truncated prefix drops its partial first word.
  return (isTruncated ? `…${prefix.replace(/^\S*\s/, '')}` : prefix) + rest;
}
