import type { ApiClient } from '../api/apiClient';
import { useSessionContext } from './session/SessionContext';

/** Returns the account's client, or one without a token while signed out. */
export function useApi(): ApiClient {
  const { store, account } = useSessionContext();
  return account?.api ?? store.anonymousApi;
}
