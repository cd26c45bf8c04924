import type { Project } from '../../api/schema.gen';
import { useDateContext } from '../../hooks/dates/useDateContext';
import type { QuickAdd } from '../../hooks/quickAdd/useQuickAdd';
import { coverColors } from '../../theme';
import { formatSchedule } from '../../utils/dates';
import type { ReferenceTrigger } from '../../utils/quickAdd/references';
import { ChipStrip } from '../filters/ChipStrip';
import { Chip } from '../ui';
import { PhraseChip } from './PhraseChip';

export type OptionField = 'day' | 'project';

interface QuickAddFieldsProps {
  quickAdd: QuickAdd;
  /** Set where the user chooses the project. */
  project?: Project;
  onToggleOptions: (field: OptionField) => void;
  onInsertTrigger: (trigger: ReferenceTrigger) => void;
}

/** The fields that the item will get. */
export function QuickAddFields({
  quickAdd,
  project,
  onToggleOptions,
  onInsertTrigger,
}: QuickAddFieldsProps) {
  const { itemFields, phrases } = quickAdd;
  const dateLabel = formatSchedule(itemFields, useDateContext());

  return (
    <ChipStrip>
      {project && (
        <Chip
          label={project.name}
          aria-label={`Project: ${project.name}`}
          dotColor={coverColors[project.cover.color]}
          trailingIcon="chevron-down"
          onPress={() => onToggleOptions('project')}
        />
      )}
      {!phrases.some(({ kind }) => kind === 'date' || kind === 'day') && (
        <Chip
          icon="time-outline"
          label={dateLabel ?? 'Date'}
          aria-label={`Date: ${dateLabel ?? 'none'}`}
          onPress={() => onToggleOptions('day')}
        />
      )}
      {phrases.map((phrase) => (
        <PhraseChip key={phrase.start} phrase={phrase} quickAdd={quickAdd} />
      ))}
      {itemFields.assigneeIds.length === 0 && (
        <Chip icon="person-outline" aria-label="Assign" onPress={() => onInsertTrigger('@')} />
      )}
      {itemFields.tagIds.length === 0 && (
        <Chip icon="pricetag-outline" aria-label="Tag" onPress={() => onInsertTrigger('#')} />
      )}
    </ChipStrip>
  );
}
