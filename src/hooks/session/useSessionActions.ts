import type { SessionStore } from '../../stores/SessionStore';
import { useSessionContext } from './SessionContext';

export function useSessionActions(): Pick<SessionStore, 'signIn' | 'signOut' | 'updateUser'> {
  return useSessionContext().store;
}
