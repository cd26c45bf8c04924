import { createContext, useContext } from 'react';

import type { Account } from '../../offline/Account';
import type { SessionStore } from '../../stores/SessionStore';

export interface SessionContextValue {
  store: SessionStore;
  account: Account | null;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

export function useSessionContext(): SessionContextValue {
  const value = useContext(SessionContext);
  if (!value) throw new Error('useSessionContext must be called inside DataProvider');
  return value;
}
