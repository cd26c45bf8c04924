import { useNavigation } from '@react-navigation/native';

import { FilterChipBar } from '../../components/filters/FilterChipBar';
import { ProjectItemList } from '../../components/items/ProjectItemList';
import { QuickAddButton } from '../../components/quickAdd/QuickAddButton';
import { EmptyState, Screen, type EmptyStateProps } from '../../components/ui';
import { useSelectedFilter } from '../../hooks/filters/useSelectedFilter';
import { useProject } from '../../hooks/projects/useProject';
import { useProjectId } from '../../hooks/projects/useProjectId';

export function ItemsScreen() {
  const navigation = useNavigation();
  const projectId = useProjectId();
  const { project } = useProject(projectId);
  const { filter, selectFilter } = useSelectedFilter(projectId);

  function getEmptyState(): EmptyStateProps {
    const createAction = {
      label: 'Add a task',
      onPress: () => navigation.navigate('ItemEditor', { projectId }),
    };
    if (project?.totalItemCount === 0 || filter.id === 'all') {
      const hasHiddenItems = project?.visibility === 'private' && project.role !== 'owner';
      return {
        title: 'Nothing here yet',
        message: hasHiddenItems
          ? 'This project is private, so you see only what you create or are assigned.'
          : 'Tasks, events and notes are called Taks. Add the first one.',
        action: createAction,
      };
    }
    if (filter.id === 'open') {
      const message = 'Nothing is open in this project.';
      return { drawing: 'done', title: 'All caught up', message, action: createAction };
    }
    return {
      drawing: 'filter',
      title: 'No matches',
      message: `Nothing in this project matches “${filter.name}”.`,
      action: { label: 'Show all', onPress: () => selectFilter('all') },
    };
  }

  return (
    <Screen>
      <FilterChipBar projectId={projectId} />
      <ProjectItemList
        key={filter.id}
        projectId={projectId}
        filter={filter.criteria}
        emptyState={<EmptyState inline {...getEmptyState()} />}
      />
      <QuickAddButton projectId={projectId} type={filter.criteria.type?.[0]} />
    </Screen>
  );
}
