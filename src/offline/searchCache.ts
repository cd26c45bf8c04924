import type { QueryClient } from '@tanstack/react-query';

import type { Comment, Item, Project, SearchSection } from '../api/schema.gen';
import {
  createItemResult,
  selectMatchingItems,
  selectMatchingRows,
  type SearchResult,
} from '../utils/search/searchResults';
import { createExcerpt } from '../utils/search/searchText';
import { getCommentsKey } from './mutations/comments';
import { getRows } from './queryRows';

export interface CachedContent {
  queryClient: QueryClient;
  projects: Project[];
  items: Item[];
  quickNotes: { id: string; projectId: string; title: string; text: string }[];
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
      const comments = getRows<Comment>(
        queryClient.getQueryData(getCommentsKey(item.projectId, item.id)),
      );
      return selectMatchingRows(comments, terms, ({ text }) => text).map((comment) => ({
        item,
        comment,
      }));
    })
    .sort((left, right) => Date.parse(right.comment.createdAt) - Date.parse(left.comment.createdAt))
    .slice(0, limit)
    .map(({ item, comment }) => ({
      id: comment.id,
      projectId: item.projectId,
      itemId: item.id,
      title: item.title,
      excerpt: createExcerpt(comment.text, terms),
    }));
}

function searchQuickNotes({ quickNotes }: CachedContent, terms: string[], limit: number) {
  return selectMatchingRows(quickNotes, terms, ({ title, text }) => `${title}\n${text}`)
    .slice(0, limit)
    .map(({ text, ...note }) => ({ ...note, excerpt: createExcerpt(text, terms) }));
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
