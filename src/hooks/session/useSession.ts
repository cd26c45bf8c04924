import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useSessionContext } from './SessionContext';

export function useSession() {
  return useStore(
    useSessionContext().store.state,
    useShallow(({ user, expiredEmail }) => ({ user, expiredEmail })),
  );
}
