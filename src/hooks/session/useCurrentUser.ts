import type { User } from '../../api/schema.gen';
import { useAccount } from '../useAccount';
import { useSession } from './useSession';

/** For signed-in screens. It still answers while they unmount after a sign-out. */
export function useCurrentUser(): User {
  const account = useAccount();
  return useSession().user ?? account.user;
}
