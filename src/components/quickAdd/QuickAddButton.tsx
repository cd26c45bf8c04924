import { useState } from 'react';

import { useProjects } from '../../hooks/projects/useProjects';
import type { QuickAddDefaults } from '../../hooks/quickAdd/useQuickAdd';
import { useQuickAddProjectStore } from '../../stores/quickAddProject';
import { FloatingButton } from '../ui';
import { QuickAddSheet } from './QuickAddSheet';

interface QuickAddButtonProps extends QuickAddDefaults {
  /** Without it, the sheet lets the user choose the project. */
  projectId?: string;
}

function rememberProject(projectId: string): void {
  useQuickAddProjectStore.setState({ projectId });
}

export function QuickAddButton({ projectId, ...defaults }: QuickAddButtonProps) {
  const { projects } = useProjects();
  const lastProjectId = useQuickAddProjectStore((state) => state.projectId);
  const [isOpen, setIsOpen] = useState(false);

  const project = projectId
    ? projects.find(({ id }) => id === projectId)
    : (projects.find(({ id }) => id === lastProjectId) ?? projects[0]);
  if (!project) return null;

  return (
    <>
      <FloatingButton label="New Tak" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <QuickAddSheet
          project={project}
          defaults={defaults}
          onChangeProject={projectId ? undefined : rememberProject}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
