import type { Item } from '../../api/schema.gen';
import { RESTORE_PERIOD_DAYS } from '../../config/items';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { useItemMutations } from '../../hooks/items/useItemMutations';
import {
  countDaysBetween,
  formatRelativeDay,
  getDayKey,
  lowercaseAdjacentDayNames,
} from '../../utils/dates';
import { runReportingErrors } from '../../utils/runReportingErrors';
import { formatCount } from '../../utils/text';
import { ListRow, showSnackbar, TextButton } from '../ui';
import { ITEM_TYPE_ICONS } from './itemIcons';

export function DeletedItemRow({ item }: { item: Item }) {
  const context = useDateContext();
  const { restoreItem } = useItemMutations();
  const deletionDay = getDayKey(item.deletedAt ?? item.updatedAt, context.timeZone);
  const deletionLabel = lowercaseAdjacentDayNames(formatRelativeDay(deletionDay, context));
  const daysLeft = RESTORE_PERIOD_DAYS - countDaysBetween(deletionDay, context.today);
  const timeLeft = daysLeft > 0 ? `${formatCount(daysLeft, 'day')} left` : 'last day';
  const icon = ITEM_TYPE_ICONS[item.type];

  async function restoreDeletedItem() {
    const isRestored = await runReportingErrors(restoreItem(item));
    if (isRestored) showSnackbar({ message: `Restored “${item.title}”` });
  }

  return (
    <ListRow
      icon={icon.name}
      iconColor={icon.color}
      title={item.title}
      subtitle={`Deleted ${deletionLabel} · ${timeLeft}`}
      trailing={
        <TextButton
          label="Restore"
          aria-label={`Restore ${item.title}`}
          onPress={restoreDeletedItem}
        />
      }
    />
  );
}
