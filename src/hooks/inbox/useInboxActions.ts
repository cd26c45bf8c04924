import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { MarkNotificationsReadRequest } from '../../api/schema.gen';
import { RETURN_IF_OPEN } from '../../navigation/returnIfOpen';
import { INBOX_ID, inboxMutations } from '../../offline/mutations/inbox';
import { showErrorSnackbar } from '../ui/showErrorSnackbar';
import { useAccount } from '../useAccount';

export function useInboxActions() {
  const { queue } = useAccount();
  const navigation = useNavigation();

  return useMemo(
    () => ({
      markRead(request: MarkNotificationsReadRequest): void {
        queue
          .enqueue(inboxMutations.markRead, { id: INBOX_ID, projectId: null, request })
          .catch(showErrorSnackbar);
      },

      /** An alert without an item is an invitation, which is answered on Projects. */
      openSubject({ projectId, itemId }: { projectId: string; itemId?: string | null }): void {
        if (itemId) navigation.navigate('ItemDetail', { projectId, itemId }, RETURN_IF_OPEN);
        else navigation.navigate('Home', { screen: 'Projects' }, RETURN_IF_OPEN);
      },
    }),
    [queue, navigation],
  );
}
