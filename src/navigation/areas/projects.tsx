import { ProjectNavigator } from '../ProjectNavigator';
import { Stack } from '../Stack';

export type ProjectRoutes = {
  Project: { projectId: string };
  ProjectForm: { projectId?: string };
  Tags: { projectId: string };
  DeletedProjects: undefined;
};

export const projectScreens = (
  <>
    <Stack.Screen
      name="Project"
      component={ProjectNavigator}
      getId={({ params }) => params.projectId}
    />
  </>
);

export const projectLinks = { Project: 'projects/:projectId' };
