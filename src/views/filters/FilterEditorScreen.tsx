import { useState } from 'react';

import { FilterForm } from '../../components/filters/FilterForm';
import { Screen } from '../../components/ui';
import { useFilters } from '../../hooks/filters/useFilters';
import type { ScreenProps } from '../../navigation/types';

/** Opens only from the list of filters, so they are loaded. */
export function FilterEditorScreen({ route }: ScreenProps<'FilterEditor'>) {
  const { projectId = null, filterId } = route.params ?? {};
  const currentFilter = useFilters().filters.find(({ id }) => id === filterId);
  const [filter] = useState(currentFilter);

  return (
    <Screen>
      <FilterForm
        projectId={filter ? filter.projectId : projectId}
        filter={filter}
        isFilterMissing={filterId !== undefined && !currentFilter}
      />
    </Screen>
  );
}
