import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import type { Account } from '../../offline/Account';
import { itemMutations } from '../../offline/mutations/items';
import { reminderMutations } from '../../offline/mutations/reminders';
import { SNOOZE_MINUTES, type AlertResponse, type DeviceAlert } from '../../services/push';
import { useServices } from '../../services/ServicesContext';
import { showSnackbar } from '../../stores/snackbar';
import { showErrorSnackbar } from '../ui/showErrorSnackbar';
import { useAccount } from '../useAccount';
import { useInboxActions } from './useInboxActions';

/** The item may not be cached. The server takes `completed` as `read` for a note. */
async function completeItem(account: Account, { projectId, title }: DeviceAlert, itemId: string) {
  const patch = { status: 'completed' } as const;
  await account.queue.enqueue(itemMutations.update, { id: itemId, projectId, title, patch });
  showSnackbar({ message: `Marked “${title}” as done` });
}

async function snoozeReminder(account: Account, { projectId, title }: DeviceAlert, itemId: string) {
  await account.queue.enqueue(reminderMutations.create, {
    id: account.createId(),
    projectId,
    itemId,
    itemTitle: title,
    itemType: account.localItems.getItem(itemId)?.type ?? 'task',
    audience: 'me',
    recipientIds: [account.userId],
    fireAt: new Date(Date.now() + SNOOZE_MINUTES * millisecondsInMinute).toISOString(),
    offsetMinutes: null,
    isSnooze: true,
  });
  showSnackbar({ message: `You’ll be reminded again in ${SNOOZE_MINUTES} minutes` });
}

/** Acts on a tap, Done or Snooze on a notification, also on the one that started the app. */
export function useAlertResponses(): void {
  const account = useAccount();
  const { push } = useServices();
  const { markRead, openSubject } = useInboxActions();

  useEffect(() => {
    async function handleResponse({ alert, action }: AlertResponse): Promise<void> {
      const { notificationId, itemId } = alert;
      if (notificationId) markRead({ ids: [notificationId] });
      else if (itemId) markRead({ itemId });

      if (action === 'open' || !itemId) openSubject(alert);
      else if (action === 'done') await completeItem(account, alert, itemId);
      else await snoozeReminder(account, alert, itemId);
    }

    return push.onResponse((response) => {
      handleResponse(response).catch(showErrorSnackbar);
    });
  }, [account, push, markRead, openSubject]);
}
