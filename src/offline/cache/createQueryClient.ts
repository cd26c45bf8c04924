import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from '../../api/ApiError';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Without a connection a request fails at once, so a screen shows Retry and not a skeleton.
        networkMode: 'always',
        retry: (failureCount, error) =>
          failureCount < 1 && isTransientError(error) && error.status !== 0,
        staleTime: 30_000,
        // Unused queries are the offline cache.
        gcTime: Infinity,
        // sync/startSync.ts refetches on foreground and on reconnect.
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
