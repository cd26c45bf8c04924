import { useState } from 'react';

import type { Item } from '../../api/schema.gen';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { useProject } from '../../hooks/projects/useProject';
import { formatDay, type DayKey } from '../../utils/dates';
import { ItemRow } from '../items/ItemRow';
import { QuickAddSheet } from '../quickAdd/QuickAddSheet';
import { SectionHeader, TextButton } from '../ui';

const PAGE_SIZE = 10;

interface DaySheetProps {
  projectId: string;
  day: DayKey;
  items: Item[];
  autoFocus: boolean;
  onClose: () => void;
}

/** Creates an event on `day`, above the items that the day already has. */
export function DaySheet({ projectId, day, items, autoFocus, onClose }: DaySheetProps) {
  const dateContext = useDateContext();
  const { project } = useProject(projectId);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (!project) return null;

  return (
    <QuickAddSheet
      project={project}
      defaults={{ type: 'event', day }}
      title={formatDay(day, dateContext, { weekday: 'long', month: 'long' })}
      autoFocus={autoFocus}
      onClose={onClose}
    >
      {items.length > 0 && <SectionHeader title="On this day" detail={items.length} />}
      {items.slice(0, visibleCount).map((item) => (
        <ItemRow key={item.id} item={item} impliedDay={day} />
      ))}
      {items.length > visibleCount && (
        <TextButton
          label={`Show more (${items.length - visibleCount})`}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </QuickAddSheet>
  );
}
