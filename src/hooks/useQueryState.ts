import { useCallback, useState } from 'react';

export interface QueryState {
  /** True only while nothing is cached. */
  isLoading: boolean;
  /** Set only when nothing is cached. */
  error: Error | null;
  /** True during `refreshData`, and not during a background refetch. */
  isRefreshing: boolean;
  refreshData(): Promise<void>;
}

interface QueryResult {
  data: unknown;
  isLoading: boolean;
  error: Error | null;
  refetch(): Promise<unknown>;
}

export function useQueryState({ data, isLoading, error, refetch }: QueryResult): QueryState {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshData = useCallback(async () => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }, [refetch]);
  return { isLoading, error: data === undefined ? error : null, isRefreshing, refreshData };
}
