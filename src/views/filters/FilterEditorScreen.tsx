import { useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { FilterForm } from '../../components/filters/FilterForm';
import { EmptyState, ErrorState, Header, Screen, SkeletonRows } from '../../components/ui';
import { useFilters } from '../../hooks/filters/useFilters';
import type { ScreenProps } from '../../navigation/types';

export function FilterEditorScreen({ route, navigation }: ScreenProps<'FilterEditor'>) {
  const { projectId = null, filterId } = route.params ?? {};
  const { filters, isLoading, error, refresh } = useFilters();
  const currentFilter = filters.find(({ id }) => id === filterId);
  // The form stays mounted when the filter is deleted, here or by someone else.
  const [filter, setFilter] = useState(currentFilter);
  if (!filter && currentFilter) setFilter(currentFilter);

  if (!filterId || filter) {
    return (
      <Screen>
        <FilterForm projectId={filter ? filter.projectId : projectId} filter={filter} />
      </Screen>
    );
  }

  function renderUnavailableState() {
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refresh} />;
    if (isLoading) return <SkeletonRows rowCount={4} />;
    return (
      <EmptyState
        drawing="filter"
        title="This filter is gone"
        message="It was deleted, or is no longer shared with you."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    );
  }

  return (
    <Screen>
      <Header title="Filter" />
      {renderUnavailableState()}
    </Screen>
  );
}
