import { DeletedProjectsScreen } from '../../views/projects/DeletedProjectsScreen';
import { ProjectFormScreen } from '../../views/projects/ProjectFormScreen';
import { TagsScreen } from '../../views/tags/TagsScreen';
import { ProjectNavigator } from '../ProjectNavigator';
import { editorScreenOptions } from '../screenOptions';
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
    <Stack.Screen name="ProjectForm" component={ProjectFormScreen} options={editorScreenOptions} />
    <Stack.Screen name="Tags" component={TagsScreen} />
    <Stack.Screen name="DeletedProjects" component={DeletedProjectsScreen} />
  </>
);

export const projectLinks = { Project: 'projects/:projectId' };
