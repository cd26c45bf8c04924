import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import type { Item, SearchResults, SearchSection } from '../../api/schema.gen';
import { queryKeys } from '../../offline/queryKeys';
import { searchCache, type CachedContent } from '../../offline/searchCache';
import type { Local } from '../../offline/types';
import {
  createItemResult,
  SEARCH_SECTIONS,
  selectMatchingItems,
  type ResultGroup,
  type SearchResult,
} from '../../utils/search/searchResults';
import { getSearchTerms } from '../../utils/search/searchText';
import { useCachedItems } from '../items/useCachedItems';
import { useProjects } from '../projects/useProjects';
import { useCachedQuickNotes } from '../quickNotes/useCachedQuickNotes';
import { useIsOnline } from '../sync/useIsOnline';
import { useQueueState } from '../sync/useQueueState';
import { useAccount } from '../useAccount';

/** The server's page size for a section. */
const PAGE_SIZE = 20;

export interface SearchParameters {
  query: string;
  projectId: string | undefined;
  /** Searches one section, whose later pages can then be fetched. */
  section: SearchSection | undefined;
}

function createCachedGroup(
  content: CachedContent,
  section: SearchSection,
  terms: string[],
  limit: number,
): ResultGroup {
  const results = searchCache(content, section, terms, limit + 1);
  return { section, results: results.slice(0, limit), hasMore: results.length > limit };
}

function createServerGroup(
  pages: SearchResults[],
  section: SearchSection,
  terms: string[],
  cachedItems: Local<Item>[],
): ResultGroup {
  const hasMore = Boolean(pages.at(-1)?.[section].nextCursor);
  if (section !== 'items') {
    return { section, hasMore, results: pages.flatMap((page) => page[section].data) };
  }

  // The server has not seen queued changes, so those items are matched here.
  const unsyncedItems = cachedItems.filter(({ syncState }) => syncState);
  const unsyncedIds = new Set(unsyncedItems.map(({ id }) => id));
  const items = [
    ...selectMatchingItems(unsyncedItems, terms),
    ...pages.flatMap((page) => page.items.data).filter(({ id }) => !unsyncedIds.has(id)),
  ];
  return { section, hasMore, results: items.map((item) => createItemResult(item, terms)) };
}

/** True when the user has only typed or erased at the end, or switched the section. */
function isSameSearch(previous: SearchParameters, next: SearchParameters): boolean {
  return (
    previous.projectId === next.projectId &&
    (next.query.startsWith(previous.query) || previous.query.startsWith(next.query))
  );
}

/** Searches on the server, or in the cache while the server cannot answer. */
export function useSearch(parameters: SearchParameters) {
  const { query, projectId, section } = parameters;
  const { api, queryClient, queue, localItems } = useAccount();
  const isOnline = useIsOnline();
  const { projects } = useProjects();
  const items = useCachedItems(projectId);
  const deletedIds = useQueueState(() => queue.listDeletedIds());
  const terms = useMemo(() => getSearchTerms(query), [query]);
  const [cachedPageCount, setCachedPageCount] = useState(1);

  const search = useInfiniteQuery({
    queryKey: queryKeys.itemSummary(null, 'search', parameters),
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/search', { query: { ...parameters, cursor }, signal }),
    getNextPageParam: (page) => section && page[section].nextCursor,
    enabled: isOnline && terms.length > 0,
    placeholderData: (previousData, previousQuery) =>
      previousQuery && isSameSearch(previousQuery.queryKey.at(-1) as SearchParameters, parameters)
        ? previousData
        : undefined,
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });
  const isFromCache = !isOnline || search.isLoadingError;
  const pages = search.data?.pages;
  const quickNotes = useCachedQuickNotes(isFromCache, projectId);

  const groups = useMemo(() => {
    if (terms.length === 0) return [];
    const scopedProjects = projects.filter(({ id }) => !projectId || id === projectId);
    const content = { queryClient, items, quickNotes, projects: scopedProjects };
    const limit = PAGE_SIZE * (section ? cachedPageCount : 1);
    // A response holds an entity until its deletion is sent and the search is refetched.
    const isDeleted = ({ id, itemId }: SearchResult) =>
      deletedIds.includes(id) || (itemId !== undefined && localItems.isRemoved(itemId));
    return (section ? [section] : SEARCH_SECTIONS)
      .filter((name) => name !== 'projects' || !projectId)
      .map((name) =>
        isFromCache
          ? createCachedGroup(content, name, terms, limit)
          : createServerGroup(pages ?? [], name, terms, items),
      )
      .map((group) => ({ ...group, results: group.results.filter((hit) => !isDeleted(hit)) }))
      .filter(({ results }) => results.length > 0);
  }, [
    terms,
    projects,
    projectId,
    queryClient,
    items,
    quickNotes,
    section,
    cachedPageCount,
    isFromCache,
    pages,
    deletedIds,
    localItems,
  ]);

  function fetchNextPage() {
    if (!section || !groups[0]?.hasMore) return;
    if (isFromCache) setCachedPageCount(cachedPageCount + 1);
    else if (!search.isFetching) void search.fetchNextPage();
  }

  return {
    terms,
    groups,
    isOnline,
    isFromCache,
    isSearching: !isFromCache && terms.length > 0 && (search.isPending || search.isPlaceholderData),
    isFetchingNextPage: search.isFetchingNextPage,
    hasNextPageFailed: !isFromCache && search.isFetchNextPageError,
    fetchNextPage,
    refreshData: search.refetch,
  };
}
