import { useInbox } from './useInbox';

export function useUnreadCount(): number {
  return useInbox().unreadCount;
}
