/**
 * Keys under `project` are purged when access to the project is lost. The change feed refetches
 * the rest by these prefixes; see sync/ChangeFeed.ts.
 */
export const queryKeys = {
  projects: ['projects'] as const,
  filters: ['filters'] as const,
  notifications: ['notifications'] as const,
  upcomingReminders: ['itemSummary', 'upcomingReminders'] as const,

  project: (projectId: string) => ['project', projectId] as const,

  /** Refetched when the change feed names `resource`. */
  projectResource: (projectId: string, resource: string, ...parameters: unknown[]) =>
    ['project', projectId, resource, ...parameters] as const,

  /** Refetched when the item changes, and purged with it. */
  itemResource: (projectId: string, itemId: string, ...parameters: unknown[]) =>
    ['project', projectId, 'item', itemId, ...parameters] as const,

  /** The fetched range of an item list; the rows are in the item cache. */
  itemList: (projectId: string, ...parameters: unknown[]) =>
    ['project', projectId, 'itemList', ...parameters] as const,

  /** Refetched, debounced, after any item changes in the project, or in any project for null. */
  itemSummary: (projectId: string | null, ...parameters: unknown[]): readonly unknown[] =>
    projectId === null
      ? ['itemSummary', ...parameters]
      : ['project', projectId, 'itemSummary', ...parameters],
};
