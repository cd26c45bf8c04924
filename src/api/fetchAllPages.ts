export interface Page<Row> {
  data: Row[];
  nextCursor: string | null;
}

/** Follows `nextCursor` to the end of a list and returns all of its rows. */
export async function fetchAllPages<Row>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Row>>,
): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    rows.push(...page.data);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return rows;
}
