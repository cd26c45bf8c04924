/** Returns `ids` with `replacementId` for `id`, or without `id` if there is no replacement. */
export function replaceId(ids: string[], id: string, replacementId?: string): string[] {
  const replacedIds = ids.flatMap((other) => (other === id ? (replacementId ?? []) : other));
  return [...new Set(replacedIds)];
}
