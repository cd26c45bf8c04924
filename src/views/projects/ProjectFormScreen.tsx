import { useNavigation } from '@react-navigation/native';

import { ProjectForm, type ProjectSubmission } from '../../components/projects/ProjectForm';
import { ProjectUnavailable } from '../../components/projects/ProjectUnavailable';
import { useConfirmTransparency } from '../../hooks/projects/useConfirmTransparency';
import { useProject } from '../../hooks/projects/useProject';
import { useProjectMutations } from '../../hooks/projects/useProjectMutations';
import { useProjects } from '../../hooks/projects/useProjects';
import type { RootNavigation, ScreenProps } from '../../navigation/types';
import {
  createBlankProject,
  getProjectFormValues,
  getProjectPatch,
} from '../../utils/projects/projectForm';

export function ProjectFormScreen({ route }: ScreenProps<'ProjectForm'>) {
  const { projectId } = route.params;

  return projectId ? <EditProject projectId={projectId} /> : <CreateProject />;
}

function CreateProject() {
  const navigation = useNavigation<RootNavigation>();
  const { projects } = useProjects();
  const { createProject } = useProjectMutations();

  async function saveProject({ values, allowLeaving }: ProjectSubmission) {
    const projectId = await createProject(values);
    allowLeaving();
    navigation.replace('Project', { projectId });
  }

  return (
    <ProjectForm
      title="New project"
      defaultValues={createBlankProject(projects.length)}
      onSubmit={saveProject}
    />
  );
}

function EditProject({ projectId }: { projectId: string }) {
  const navigation = useNavigation();
  const { project, ...queryState } = useProject(projectId);
  const { updateProject } = useProjectMutations();
  const confirmTransparency = useConfirmTransparency(projectId);

  async function saveProject({ values, initialValues, allowLeaving }: ProjectSubmission) {
    const patch = getProjectPatch(initialValues, values);
    if (patch.visibility === 'transparent' && !(await confirmTransparency())) return;
    if (Object.keys(patch).length > 0) await updateProject(projectId, patch);
    allowLeaving();
    navigation.goBack();
  }

  if (!project) return <ProjectUnavailable {...queryState} />;

  return (
    <ProjectForm
      title="Edit project"
      defaultValues={getProjectFormValues(project)}
      onSubmit={saveProject}
    />
  );
}
