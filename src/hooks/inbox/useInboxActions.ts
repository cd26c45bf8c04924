import {
  CommonActions,
  StackActions,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import { useMemo } from 'react';

import type { MarkNotificationsReadRequest } from '../../api/schema.gen';
import { INBOX_ID, inboxMutations } from '../../offline/mutations/inbox';
import { showErrorSnackbar } from '../ui/showErrorSnackbar';
import { useAccount } from '../useAccount';

/** `navigate` would reuse another item's open detail screen, and drop the comment typed there. */
function createOpenItemAction(
  { routes, index }: NavigationState,
  params: { projectId: string; itemId: string },
) {
  const openParams = routes[index]?.params;
  const isOtherItemOpen =
    openParams && 'itemId' in openParams && openParams.itemId !== params.itemId;
  return isOtherItemOpen
    ? StackActions.push('ItemDetail', params)
    : CommonActions.navigate('ItemDetail', params);
}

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
        if (itemId)
          navigation.dispatch((state) => createOpenItemAction(state, { projectId, itemId }));
        else navigation.navigate('Home', { screen: 'Projects' }, { pop: true });
      },
    }),
    [queue, navigation],
  );
}
