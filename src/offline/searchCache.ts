import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Comment, Item, Project, QuickNoteSummary, SearchSection } from '../api/schema.gen';
import {
  createItemResult,
  selectMatchingItems,
  selectMatchingRows,
  type SearchResult,
} from '../utils/search/searchResults';
import { createExcerpt } from '../utils/search/searchText';
import { queryKeys } from './queryKeys';
import { getRows } from './queryRows';

export interface CachedContent {
  queryClient: QueryClient;
  projects: Project[];
  items: Item[];
}

function readRows<Row>(queryClient: QueryClient, queryKey: QueryKey): Row[] {
  return getRows<Row>(queryClient.getQueryData(queryKey));
}

function searchProjects({ projects }: CachedContent, terms: string[], limit: number) {
  return selectMatchingRows(projects, terms, ({ name, description }) => `${name}\n${description}`)
    .slice(0, limit)
    .map(({ id, name, description }) => ({
      id,
      projectId: id,
      title: name,
      excerpt: createExcerpt(description, terms),
    }));
}

function searchItems({ items }: CachedContent, terms: string[], limit: number) {
  return selectMatchingItems(items, terms)
    .slice(0, limit)
    .map((item) => createItemResult(item, terms));
}

function searchComments({ queryClient, items }: CachedContent, terms: string[], limit: number) {
  return items
    .filter(({ commentCount }) => commentCount > 0)
    .flatMap((item) => {
      const queryKey = queryKeys.itemResource(item.projectId, item.id, 'comments');
      const comments = readRows<Comment>(queryClient, queryKey);
      return selectMatchingRows(comments, terms, ({ text }) => text).map((comment) => ({
        item,
        comment,
      }));
    })
    .slice(0, limit)
    .map(({ item, comment }) => ({
      id: comment.id,
      projectId: item.projectId,
      itemId: item.id,
      title: item.title,
      excerpt: createExcerpt(comment.text, terms),
    }));
}

function searchQuickNotes(
  { queryClient, projects }: CachedContent,
  terms: string[],
  limit: number,
) {
  const notes = projects.flatMap(({ id }) =>
    readRows<QuickNoteSummary>(queryClient, queryKeys.projectResource(id, 'quickNotes')),
  );
  return selectMatchingRows(notes, terms, ({ title, excerpt }) => `${title}\n${excerpt}`)
    .slice(0, limit)
    .map(({ id, projectId, title, excerpt }) => ({
      id,
      projectId,
      title,
      excerpt: createExcerpt(excerpt, terms),
    }));
}

const SEARCH_FUNCTIONS = {
  projects: searchProjects,
  items: searchItems,
  comments: searchComments,
  quickNotes: searchQuickNotes,
};

/** Searches what this device holds, and returns up to `limit` results. */
export function searchCache(
  content: CachedContent,
  section: SearchSection,
  terms: string[],
  limit: number,
): SearchResult[] {
  return SEARCH_FUNCTIONS[section](content, terms, limit);
}
