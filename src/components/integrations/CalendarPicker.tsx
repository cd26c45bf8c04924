import { useState } from 'react';
import { ScrollView } from 'react-native';

import type { IntegrationTarget } from '../../api/schema.gen';
import { useChooseTarget, useTargets } from '../../hooks/integrations/useTargets';
import { showErrorSnackbar } from '../../hooks/ui/showErrorSnackbar';
import { describeAudience, getUnusedName } from '../../utils/integrations/targets';
import { confirmAction, RadioRow, SectionHeader } from '../ui';
import { TargetNotice, TargetPickerLayout, type TargetPickerProps } from './TargetPickerLayout';

export function CalendarPicker({ integration, project }: TargetPickerProps) {
  const { targets, creation, ...query } = useTargets(integration);
  const { chooseTarget, isChoosing } = useChooseTarget(integration);
  const [selectedId, setSelectedId] = useState(integration.target?.id);
  // Without a selected calendar, a new one is created.
  const selected = targets.find(({ id }) => id === selectedId);
  const newName = getUnusedName(project.name, targets);

  function createCalendar() {
    creation.mutate(newName, {
      onSuccess({ id }) {
        setSelectedId(id);
        chooseTarget({ targetId: id });
      },
      onError: showErrorSnackbar,
    });
  }

  async function confirmCalendar({ id, name }: IntegrationTarget) {
    const isConfirmed =
      id === integration.target?.id ||
      (await confirmAction({
        title: `Share “${name}” with this project?`,
        message: `Its events will be visible to ${describeAudience(project)}. Events marked private stay out. Anyone who can see “${name}” will see this project’s events too.`,
        confirmLabel: 'Share and sync',
      }));
    if (isConfirmed) chooseTarget({ targetId: id });
  }

  return (
    <TargetPickerLayout
      query={query}
      actionLabel="Start syncing"
      isSaving={creation.isPending || isChoosing}
      onSave={selected ? () => confirmCalendar(selected) : createCalendar}
    >
      <ScrollView role="radiogroup" aria-label="Calendar">
        <TargetNotice>
          The events you can see in {project.name} appear in this calendar. Adding, changing or
          deleting one in either place does the same in the other.
        </TargetNotice>
        <SectionHeader title="Recommended" />
        <RadioRow
          label={`New calendar “${newName}”`}
          subtitle="Keeps your other events out of this project."
          checked={!selected}
          onChange={() => setSelectedId(undefined)}
        />
        {targets.length > 0 && <SectionHeader title="Your calendars" />}
        {targets.map(({ id, name }) => (
          <RadioRow
            key={id}
            label={name}
            checked={id === selectedId}
            onChange={() => setSelectedId(id)}
          />
        ))}
      </ScrollView>
    </TargetPickerLayout>
  );
}
