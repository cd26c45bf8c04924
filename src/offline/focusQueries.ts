import { infiniteQueryOptions } from '@tanstack/react-query';

import type { FocusSection } from '../api/schema.gen';
import type { Account } from './Account';
import { queryKeys } from './queryKeys';

export const FOCUS_QUERY_KEY = queryKeys.itemSummary(null, 'focus');

const SECTIONS: FocusSection[] = ['overdue', 'today', 'doneToday'];

/** What a page says besides its items, which are in the item cache. */
export interface FocusPage {
  /** One for each section that has more items. */
  cursors: { section: FocusSection; cursor: string }[];
  /** Only the first page has them. */
  totals?: Record<FocusSection | 'ownOverdue' | 'hidden', number>;
  filterId?: string;
}

async function fetchFirstPage({ api, fetchItems }: Account): Promise<FocusPage> {
  const focus = await fetchItems(
    () => api.get('/focus'),
    (response) => SECTIONS.flatMap((section) => response[section].data),
  );
  return {
    cursors: SECTIONS.flatMap((section) => {
      const cursor = focus[section].nextCursor;
      return cursor ? [{ section, cursor }] : [];
    }),
    totals: {
      overdue: focus.overdueCount,
      today: focus.todayCount,
      doneToday: focus.doneTodayCount,
      ownOverdue: focus.ownOverdueCount,
      hidden: focus.hiddenCount,
    },
    filterId: focus.filter?.id,
  };
}

async function fetchNextPage(
  { api, fetchItems }: Account,
  cursors: FocusPage['cursors'],
): Promise<FocusPage> {
  const nextCursors = await Promise.all(
    cursors.map(async (query) => {
      const { nextCursor } = await fetchItems(
        () => api.get('/focus/items', { query }),
        (page) => page.data,
      );
      return nextCursor ? [{ section: query.section, cursor: nextCursor }] : [];
    }),
  );
  return { cursors: nextCursors.flat() };
}

/** `inputs` holds what the server's answer depends on, so that a change fetches it again. */
export function getFocusOptions(account: Account, inputs: object) {
  return infiniteQueryOptions({
    queryKey: [...FOCUS_QUERY_KEY, inputs],
    initialPageParam: [] as FocusPage['cursors'],
    queryFn: ({ pageParam }) =>
      pageParam.length === 0 ? fetchFirstPage(account) : fetchNextPage(account, pageParam),
    getNextPageParam: ({ cursors }) => (cursors.length > 0 ? cursors : undefined),
    meta: { persist: false },
  });
}
