const MAX_LISTED_NAMES = 4;

/** "Ana", "Ana and Luis", or "Ana, Luis, Marta and 9 others". */
export function joinNames(names: string[]): string {
  const listedCount = MAX_LISTED_NAMES - 1;
  const parts =
    names.length > MAX_LISTED_NAMES
      ? [...names.slice(0, listedCount), `${names.length - listedCount} others`]
      : names;
  return parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}
