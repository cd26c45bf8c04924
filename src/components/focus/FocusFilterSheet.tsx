import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useFilterMutations } from '../../hooks/filters/useFilterMutations';
import { useFilters } from '../../hooks/filters/useFilters';
import { describeFilter } from '../../utils/filters/describeFilter';
import { runReportingErrors } from '../../utils/runReportingErrors';
import { ListRow, RadioRow, Sheet } from '../ui';

export const OWN_ITEMS_LABEL = 'My items';

/** Chooses the user's default filter. */
export function FocusFilterSheet({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const { filters } = useFilters();
  const { updateFilter, clearDefaultFilter } = useFilterMutations();

  function closeAfter(write: Promise<void>) {
    void runReportingErrors(write);
    onClose();
  }

  function openFilters() {
    onClose();
    navigation.navigate('Filters', {});
  }

  return (
    <Sheet title="Show in Focus" onClose={onClose}>
      <View role="radiogroup">
        <RadioRow
          label={OWN_ITEMS_LABEL}
          subtitle="Assigned to me, or unassigned and created by me"
          checked={!filters.some(({ isDefault }) => isDefault)}
          onChange={() => closeAfter(clearDefaultFilter())}
        />
        {filters.map((filter) => (
          <RadioRow
            key={filter.id}
            label={filter.name}
            subtitle={describeFilter(filter)}
            checked={filter.isDefault}
            onChange={() =>
              filter.isDefault ? onClose() : closeAfter(updateFilter(filter, { isDefault: true }))
            }
          />
        ))}
      </View>
      <ListRow
        title="Manage filters"
        icon="options-outline"
        divider={false}
        onPress={openFilters}
      />
    </Sheet>
  );
}
