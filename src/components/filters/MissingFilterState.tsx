import { useNavigation } from '@react-navigation/native';

import { EmptyState, Header } from '../ui';

export function MissingFilterState() {
  const navigation = useNavigation();

  return (
    <>
      <Header title="Filter" />
      <EmptyState
        drawing="filter"
        title="This filter is gone"
        message="It was deleted, or is no longer shared with you."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </>
  );
}
