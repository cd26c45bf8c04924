/** Joins the texts of a change into one to copy; undefined when there are none. */
export function joinTypedText(texts: (string | undefined)[]): string | undefined {
  return texts.filter(Boolean).join('\n\n') || undefined;
}
