import { useState } from 'react';

import { getQuickAddDraftKey } from '../../hooks/items/draftOptions';
import { useProjects } from '../../hooks/projects/useProjects';
import type { QuickAddDefaults } from '../../hooks/quickAdd/useQuickAdd';
import { useAccount } from '../../hooks/useAccount';
import { useQuickAddProjectStore } from '../../stores/quickAddProject';
import { FloatingButton } from '../ui';
import { QuickAddSheet } from './QuickAddSheet';

interface QuickAddButtonProps extends QuickAddDefaults {
  /** Without it, the sheet lets the user choose the project. */
  projectId?: string;
}

function saveLastProject(projectId: string): void {
  useQuickAddProjectStore.setState({ projectId });
}

export function QuickAddButton({ projectId, ...defaults }: QuickAddButtonProps) {
  const { drafts } = useAccount();
  const { projects } = useProjects();
  const lastProjectId = useQuickAddProjectStore((state) => state.projectId);
  const [isOpen, setIsOpen] = useState(false);

  const project = projectId
    ? projects.find(({ id }) => id === projectId)
    : (projects.find(({ id }) => id === lastProjectId) ?? projects[0]);
  if (!project) return null;

  function openSheet() {
    // A draft outlives the remembered project, and must not move to one that other people see.
    const draftProjectId = drafts.find(getQuickAddDraftKey())?.projectId;
    if (!projectId && draftProjectId) saveLastProject(draftProjectId);
    setIsOpen(true);
  }

  return (
    <>
      <FloatingButton label="New Tak" onPress={openSheet} />
      {isOpen && (
        <QuickAddSheet
          project={project}
          defaults={defaults}
          onChangeProject={projectId ? undefined : saveLastProject}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
