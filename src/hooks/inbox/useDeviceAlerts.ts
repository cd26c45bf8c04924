import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useQueueState } from '../sync/useQueueState';
import { usePushPermission } from './usePushPermission';
import { useUnreadCount } from './useUnreadCount';

/** Keeps the app icon's badge current, and asks for permission when the user first needs it. */
export function useDeviceAlerts(): void {
  const { push } = useServices();
  const unreadCount = useUnreadCount();
  const { permission, requestPermission } = usePushPermission();
  const isAddingReminder = useQueueState(({ entries }) =>
    entries.some(({ kind, status }) => kind === 'reminder.create' && status === 'pending'),
  );

  useEffect(() => {
    if (permission === 'granted') void push.setBadgeCount(unreadCount);
  }, [push, permission, unreadCount]);

  useEffect(() => {
    if (isAddingReminder && permission === 'undetermined') void requestPermission();
  }, [isAddingReminder, permission, requestPermission]);
}
