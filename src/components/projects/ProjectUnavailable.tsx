import { useNavigation } from '@react-navigation/native';

import { getErrorMessage } from '../../api/errorMessages';
import type { QueryState } from '../../hooks/useQueryState';
import type { RootNavigation } from '../../navigation/types';
import { EmptyState, ErrorState, Header, Screen, SkeletonRows } from '../ui';

/** The screen shown in place of a project that is loading, failed to load or is gone. */
export function ProjectUnavailable({ isLoading, error, refreshData }: QueryState) {
  const navigation = useNavigation<RootNavigation>();

  return (
    <Screen insetBottom>
      <Header />
      {isLoading && <SkeletonRows />}
      {error && <ErrorState message={getErrorMessage(error)} onRetry={refreshData} />}
      {!isLoading && !error && (
        <EmptyState
          drawing="locked"
          title="This project isn’t available"
          message="It was deleted, or you’re no longer in it. Its owner can restore it or invite you again."
          action={{
            label: 'Back to projects',
            onPress: () => navigation.popTo('Home', { screen: 'Projects' }),
          }}
        />
      )}
    </Screen>
  );
}
