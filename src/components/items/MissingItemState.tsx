import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { QueryState } from '../../hooks/useQueryState';
import { radii, spacing } from '../../theme';
import { EmptyState, ErrorState, Skeleton, SkeletonBlock } from '../ui';

/** What a screen about one item shows while that item is loading, unreachable or gone. */
export function MissingItemState({ isLoading, error, refreshData }: QueryState) {
  const navigation = useNavigation();

  if (isLoading) {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width="35%" height={12} />
        <SkeletonBlock width="80%" height={28} />
        <SkeletonBlock />
        <SkeletonBlock height={48} radius={radii.control} />
        <SkeletonBlock width="45%" />
        <SkeletonBlock width="60%" />
        <SkeletonBlock width="30%" />
      </Skeleton>
    );
  }
  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refreshData} />;
  return (
    <EmptyState
      drawing="locked"
      title="This Tak isn’t available"
      message="It was deleted, or you no longer have access to it."
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.xl, padding: spacing.gutter } });
