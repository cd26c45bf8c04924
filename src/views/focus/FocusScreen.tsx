import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { FocusFilterSheet } from '../../components/focus/FocusFilterSheet';
import { FocusHeader } from '../../components/focus/FocusHeader';
import { FocusList } from '../../components/focus/FocusList';
import { QuickAddButton } from '../../components/quickAdd/QuickAddButton';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Banner, EmptyState, ErrorState, Screen, SkeletonRows } from '../../components/ui';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { useFocus } from '../../hooks/focus/useFocus';
import { useProjects } from '../../hooks/projects/useProjects';
import { sizes } from '../../theme';
import { formatCount } from '../../utils/text';

export function FocusScreen() {
  const navigation = useNavigation();
  const { today } = useDateContext();
  const projectList = useProjects();
  const focus = useFocus();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const openFilterSheet = () => setIsFilterSheetOpen(true);

  function renderContent() {
    const { projects } = projectList;
    const { isLoading, error, refreshData } = projects.length > 0 ? focus : projectList;
    if (isLoading) return <SkeletonRows rowCount={5} />;
    if (error) {
      return (
        <View style={styles.error}>
          <ErrorState message={getErrorMessage(error)} onRetry={() => refreshData()} />
        </View>
      );
    }
    if (projects.length > 0) return <FocusList focus={focus} projects={projects} />;
    return (
      <EmptyState
        drawing="today"
        title="Your day starts with a project"
        message="Whatever is due in any of your projects shows up here."
        action={{ label: 'Create project', onPress: () => navigation.navigate('ProjectForm', {}) }}
      />
    );
  }

  return (
    <Screen>
      <FocusHeader focus={focus} onPressFilter={openFilterSheet} />
      <SyncBanner />
      {focus.filter && focus.hiddenCount > 0 && (
        <Banner
          icon="eye-off-outline"
          iconColor="textSecondary"
          message={`“${focus.filter.name}” hides ${formatCount(focus.hiddenCount, 'Tak')}`}
          action={{ label: 'Change', onPress: openFilterSheet }}
        />
      )}
      {renderContent()}
      <QuickAddButton day={today} />
      {isFilterSheetOpen && <FocusFilterSheet onClose={() => setIsFilterSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { flex: 1, paddingBottom: sizes.floatingButtonClearance },
});
