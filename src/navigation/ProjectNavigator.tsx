import { createDrawerNavigator } from '@react-navigation/drawer';

import { ProjectHeader } from '../components/projects/ProjectHeader';
import { ProjectMenu } from '../components/projects/ProjectMenu';
import { ProjectUnavailable } from '../components/projects/ProjectUnavailable';
import { useProject } from '../hooks/projects/useProject';
import { useTheme } from '../theme';
import { ProjectTabs } from './ProjectTabs';
import type { ScreenProps } from './types';

const Drawer = createDrawerNavigator<{ ProjectTabs: { projectId: string } }>();

export function ProjectNavigator({ route }: ScreenProps<'Project'>) {
  const { projectId } = route.params;
  const { colors } = useTheme();
  const { project, ...queryState } = useProject(projectId);

  if (!project) return <ProjectUnavailable {...queryState} />;

  return (
    <Drawer.Navigator
      drawerContent={({ navigation }) => (
        <ProjectMenu project={project} onClose={() => navigation.closeDrawer()} />
      )}
      screenOptions={{
        header: ({ navigation }) => (
          <ProjectHeader project={project} onOpenMenu={() => navigation.openDrawer()} />
        ),
        drawerPosition: 'right',
        drawerType: 'front',
        drawerStyle: { width: '84%', backgroundColor: colors.background, overflow: 'hidden' },
        overlayStyle: { backgroundColor: colors.backdrop },
        // An edge swipe would compete with the rows' swipe actions and Android's back gesture.
        swipeEdgeWidth: 0,
      }}
    >
      <Drawer.Screen name="ProjectTabs" component={ProjectTabs} initialParams={{ projectId }} />
    </Drawer.Navigator>
  );
}
