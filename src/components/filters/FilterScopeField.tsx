import { View } from 'react-native';

import type { FilterScope, Project } from '../../api/schema.gen';
import { Banner, RadioRow, SectionHeader } from '../ui';

interface FilterScopeFieldProps {
  /** Undefined for a filter across projects, which is always personal. */
  project: Project | undefined;
  scope: FilterScope;
  disabled: boolean;
  onChange: (scope: FilterScope) => void;
}

function getRestriction(project: Project | undefined): string | null {
  if (!project) return 'To share a filter, create it inside a project.';
  if (project.permissions.canManageProjectFilters) return null;
  return `You can’t save project filters here. ${project.owner.displayName} can allow it in People.`;
}

export function FilterScopeField({ project, scope, disabled, onChange }: FilterScopeFieldProps) {
  const restriction = getRestriction(project);

  return (
    <View role="radiogroup" aria-label="Who sees it">
      <SectionHeader title="Who sees it" />
      <RadioRow
        label="Personal"
        subtitle="Only you."
        checked={scope === 'personal'}
        disabled={disabled}
        onChange={() => onChange('personal')}
      />
      <RadioRow
        label="Project"
        subtitle="Everyone in the project."
        checked={scope === 'project'}
        disabled={disabled || restriction !== null}
        onChange={() => onChange('project')}
      />
      {restriction && <Banner icon="lock-closed-outline" message={restriction} />}
    </View>
  );
}
