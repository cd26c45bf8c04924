import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { showSnackbar } from '../../stores/snackbar';
import { useAccount } from '../useAccount';

const MESSAGE_DURATION_MS = 8000;

/** Says why a change or a part of it was refused, as it happens. Pending changes keeps the details. */
export function useRefusalMessages(): void {
  const { queue, status } = useAccount();
  const navigation = useNavigation();

  useEffect(
    () =>
      queue.state.subscribe(({ entries }, previous) => {
        if (entries === previous.entries) return;
        const refusal = entries.find(
          (entry) => entry.status === 'refused' && !previous.entries.includes(entry),
        );
        if (!refusal) return;
        showSnackbar({
          message: `A change wasn’t saved. ${refusal.reason}`,
          action: { label: 'Details', onPress: () => navigation.navigate('PendingChanges') },
          durationMs: MESSAGE_DURATION_MS,
        });
      }),
    [queue, navigation],
  );

  useEffect(
    () =>
      status.subscribe(({ notice }, previous) => {
        if (notice && notice !== previous.notice) {
          showSnackbar({ message: notice.message, durationMs: MESSAGE_DURATION_MS });
        }
      }),
    [status],
  );
}
