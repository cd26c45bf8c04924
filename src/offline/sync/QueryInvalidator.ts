import type { QueryClient, QueryFilters, QueryKey } from '@tanstack/react-query';

import type { Filter, ProjectResource } from '../../api/schema.gen';
import { queryKeys } from '../queryKeys';
import { removeRows } from '../queryRows';

/** Changes within this time share one refetch of the counts. */
const SUMMARY_DELAY_MS = 500;

function matchItemResources(projectId: string, itemIds?: string[]): QueryFilters {
  const ids = itemIds && new Set<unknown>(itemIds);
  return {
    queryKey: queryKeys.projectResource(projectId, 'item'),
    predicate: ({ queryKey: [, , , itemId] }) => !ids || ids.has(itemId),
  };
}

/** Translates what the change feed reports into the queries to refetch or to purge. */
export class QueryInvalidator {
  private readonly changedProjectIds = new Set<string>();
  private summaryTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(private readonly queryClient: QueryClient) {}

  invalidateItems(projectId: string, itemIds: string[]): void {
    if (itemIds.length === 0) return;
    const filters = matchItemResources(projectId, itemIds);
    // A response from before the change would clear the invalidation.
    void this.queryClient.cancelQueries(filters);
    void this.queryClient.invalidateQueries(filters);
    this.scheduleSummaries(projectId);
  }

  removeItems(projectId: string, itemIds: string[]): void {
    if (itemIds.length === 0) return;
    this.queryClient.removeQueries(matchItemResources(projectId, itemIds));
    this.invalidate(queryKeys.notifications);
    this.scheduleSummaries(projectId);
  }

  invalidateResources(projectId: string, resources: ProjectResource[]): void {
    for (const resource of resources) {
      for (const queryKey of [queryKeys.projectResource(projectId, resource), [resource]]) {
        this.cancelPrefetches(queryKey);
        this.invalidate(queryKey);
      }
      this.scheduleSummaries(projectId);
    }
    // An open thread shows its authors' names. Any other is refetched when it is next opened.
    if (resources.includes('members')) {
      void this.queryClient.refetchQueries({ ...matchItemResources(projectId), type: 'active' });
    }
  }

  /** Discards whatever was derived from the project's items, and refetches the rest. */
  resetProject(projectId: string): void {
    void this.queryClient.resetQueries({ queryKey: queryKeys.itemList(projectId) });
    void this.queryClient.resetQueries({ queryKey: queryKeys.itemSummary(projectId) });
    void this.queryClient.resetQueries(matchItemResources(projectId));
    this.cancelPrefetches(queryKeys.project(projectId));
    void this.queryClient.invalidateQueries(
      { queryKey: queryKeys.project(projectId) },
      { cancelRefetch: false },
    );
    this.invalidate(queryKeys.notifications);
    this.scheduleSummaries(projectId);
  }

  /** A project's feed starts after the filters that it already has. */
  addProject(): void {
    void this.queryClient.invalidateQueries(
      { queryKey: queryKeys.filters },
      { cancelRefetch: false },
    );
  }

  removeProject(projectId: string): void {
    this.queryClient.removeQueries({ queryKey: queryKeys.project(projectId) });
    removeRows<Filter>(this.queryClient, queryKeys.filters, (row) => row.projectId === projectId);
    this.invalidate(queryKeys.notifications);
    this.invalidate(queryKeys.itemSummary(null));
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.summaryTimer);
  }

  /** Their responses would clear an invalidation, and then count as current until the next one. */
  private cancelPrefetches(queryKey: QueryKey): void {
    void this.queryClient.cancelQueries({ queryKey, type: 'inactive' });
  }

  private invalidate(queryKey: QueryKey): void {
    void this.queryClient.invalidateQueries({ queryKey });
  }

  private scheduleSummaries(projectId: string): void {
    if (this.isStopped) return;
    this.changedProjectIds.add(projectId);
    this.summaryTimer ??= setTimeout(() => {
      this.summaryTimer = undefined;
      for (const id of this.changedProjectIds) this.invalidate(queryKeys.itemSummary(id));
      this.changedProjectIds.clear();
      this.invalidate(queryKeys.itemSummary(null));
      this.invalidate(queryKeys.projects);
    }, SUMMARY_DELAY_MS);
  }
}
