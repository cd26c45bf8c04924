import { useDateContext } from '../../hooks/dates/useDateContext';
import { useProjects } from '../../hooks/projects/useProjects';
import { coverColors } from '../../theme';
import type { DayKey } from '../../utils/dates';
import { listDayPresets } from '../../utils/items/scheduleEdits';
import { ChipStrip } from '../filters/ChipStrip';
import { Chip } from '../ui';

interface DayOptionsProps {
  selectedDay: DayKey | null;
  isRequired: boolean;
  onSelect: (day: DayKey | null) => void;
}

export function DayOptions({ selectedDay, isRequired, onSelect }: DayOptionsProps) {
  const presets = listDayPresets(useDateContext());
  const options = isRequired ? presets : [...presets, { label: 'No date', day: null }];

  return (
    <ChipStrip role="radiogroup" aria-label="Date">
      {options.map(({ label, day }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          selected={day === selectedDay}
          onPress={() => onSelect(day)}
        />
      ))}
    </ChipStrip>
  );
}

interface ProjectOptionsProps {
  selectedId: string;
  onSelect: (projectId: string) => void;
}

export function ProjectOptions({ selectedId, onSelect }: ProjectOptionsProps) {
  const { projects } = useProjects();

  return (
    <ChipStrip role="radiogroup" aria-label="Project">
      {projects.map(({ id, name, cover }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          dotColor={coverColors[cover.color]}
          selected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipStrip>
  );
}
