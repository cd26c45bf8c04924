import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { SessionContext } from '../../hooks/session/SessionContext';
import { createQueryClient } from '../../offline/cache/createQueryClient';
import { useServices } from '../../services/ServicesContext';
import { SessionStore } from '../../stores/SessionStore';
import { ErrorState, Screen } from '../ui';

/** Provides the session, and the signed-in account's data. Children remount when it changes. */
export function DataProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [store] = useState(() => new SessionStore(services));
  const [anonymousQueryClient] = useState(createQueryClient);
  const loadStatus = useStore(store.state, (state) => state.loadStatus);
  const account = useStore(store.state, (state) => state.account);
  const contextValue = useMemo(() => ({ store, account }), [store, account]);

  useEffect(() => {
    void store.load();
    return () => void store.close();
  }, [store]);

  if (loadStatus === 'loading') return null;
  if (loadStatus === 'failed') {
    return (
      <Screen insetBottom>
        <ErrorState
          title="Couldn’t open your saved data"
          message="Nothing was deleted. Free up some space on this phone, then try again."
          onRetry={store.load}
        />
      </Screen>
    );
  }
  return (
    <SessionContext key={account?.userId} value={contextValue}>
      <QueryClientProvider client={account?.queryClient ?? anonymousQueryClient}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}
