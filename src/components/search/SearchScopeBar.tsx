import { useState } from 'react';
import { View } from 'react-native';

import { useProjects } from '../../hooks/projects/useProjects';
import { coverColors, createThemedStyles, spacing } from '../../theme';
import { ChipStrip } from '../filters/ChipStrip';
import { Chip } from '../ui';

interface SearchScopeBarProps {
  /** Undefined for all projects. */
  projectId: string | undefined;
  onChange: (projectId: string | undefined) => void;
}

export function SearchScopeBar({ projectId, onChange }: SearchScopeBarProps) {
  const styles = useStyles();
  const { projects } = useProjects();
  // The project that the search began in comes first, so that it is in view.
  const [initialId] = useState(projectId);
  const orderedProjects = [
    ...projects.filter(({ id }) => id === initialId),
    ...projects.filter(({ id }) => id !== initialId),
  ];

  return (
    <View role="radiogroup" aria-label="Search in" style={styles.bar}>
      <ChipStrip>
        <Chip
          role="radio"
          label="All projects"
          selected={!projectId}
          onPress={() => onChange(undefined)}
        />
        {orderedProjects.map(({ id, name, cover }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            dotColor={coverColors[cover.color]}
            selected={id === projectId}
            onPress={() => onChange(id)}
            style={styles.chip}
          />
        ))}
      </ChipStrip>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.chrome, paddingBottom: spacing.xs },
  chip: { maxWidth: 200 },
}));
