import { ProjectTabs } from './ProjectTabs';
import type { ScreenProps } from './types';

export function ProjectNavigator({ route }: ScreenProps<'Project'>) {
  return <ProjectTabs projectId={route.params.projectId} />;
}
