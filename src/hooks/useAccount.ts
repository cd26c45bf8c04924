import type { Account } from '../offline/Account';
import { useSessionContext } from './session/SessionContext';

export function useAccount(): Account {
  const { account } = useSessionContext();
  if (!account) throw new Error('useAccount must be called on a signed-in screen');
  return account;
}
