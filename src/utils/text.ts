// Constructing a polyfilled formatter is slow, so there is one.
const numberFormat = new Intl.NumberFormat('en');

/** Counts Unicode code points, the unit of every length limit on the server. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Formats a count with its noun: "1 task", "3 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${numberFormat.format(count)} ${count === 1 ? singular : plural}`;
}

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}
