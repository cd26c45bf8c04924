import { confirmAction } from '../../stores/confirmation';
import { showSnackbar } from '../../stores/snackbar';
import { runReportingErrors } from '../../utils/runReportingErrors';
import { formatCount } from '../../utils/text';
import { useDateContext } from '../dates/useDateContext';
import { useItemActions } from '../items/useItemActions';
import { useApi } from '../useApi';
import type { Focus } from './useFocus';

/** Returns the "Move to today" action, or undefined when none of the user's own items is overdue. */
export function useMoveOverdueItems(focus: Focus) {
  const { ownOverdueItems, hasUnloadedOwnOverdue, isIncomplete, refreshData } = focus;
  const api = useApi();
  const { today } = useDateContext();
  const { moveItemsToDay } = useItemActions();

  async function moveOnServer() {
    const isConfirmed = await confirmAction({
      title: 'Move everything to today?',
      message: 'This also moves your overdue Taks that aren’t shown yet, and can’t be undone.',
      confirmLabel: 'Move all',
    });
    if (!isConfirmed) return;
    const { count } = await api.post('/focus/move-overdue');
    showSnackbar({ message: `Rescheduled ${formatCount(count, 'Tak')}` });
    await refreshData();
  }

  async function moveCachedItems() {
    const isConfirmed =
      !isIncomplete ||
      (await confirmAction({
        title: `Move ${formatCount(ownOverdueItems.length, 'Tak')} to today?`,
        message: 'Only what’s saved on this phone can move right now. Any others stay overdue.',
        confirmLabel: 'Move',
      }));
    if (isConfirmed) await moveItemsToDay(ownOverdueItems, today);
  }

  if (hasUnloadedOwnOverdue) return () => runReportingErrors(moveOnServer());
  return ownOverdueItems.length > 0 ? moveCachedItems : undefined;
}
