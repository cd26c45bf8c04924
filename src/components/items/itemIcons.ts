import type { ItemType } from '../../api/schema.gen';
import type { ColorName } from '../../theme';
import type { IconName } from '../ui';

export const ITEM_TYPE_ICONS: Record<ItemType, { name: IconName; color: ColorName }> = {
  task: { name: 'ellipse-outline', color: 'textSecondary' },
  event: { name: 'calendar-outline', color: 'event' },
  note: { name: 'document-text-outline', color: 'note' },
};
