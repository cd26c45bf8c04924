import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import type { Project } from '../../api/schema.gen';
import { useQuickAdd, type QuickAddDefaults } from '../../hooks/quickAdd/useQuickAdd';
import { Sheet } from '../ui';
import { QuickAddForm } from './QuickAddForm';

interface QuickAddSheetProps extends PropsWithChildren {
  project: Project;
  defaults: QuickAddDefaults;
  title?: string;
  autoFocus?: boolean;
  /** Lets the user choose the project. */
  onChangeProject?: (projectId: string) => void;
  onClose: () => void;
}

/** Stays open after each item. `children` appear under the form. */
export function QuickAddSheet({
  project,
  defaults,
  title,
  autoFocus = true,
  onChangeProject,
  onClose,
  children,
}: QuickAddSheetProps) {
  const navigation = useNavigation();
  const quickAdd = useQuickAdd(project.id, defaults);

  function openEditor() {
    onClose();
    navigation.navigate('ItemEditor', { projectId: project.id, draft: quickAdd.draft });
  }

  return (
    <Sheet
      title={title}
      label={title ?? 'Quick add'}
      hasUnsavedChanges={quickAdd.text.trim() !== ''}
      onClose={onClose}
    >
      <QuickAddForm
        quickAdd={quickAdd}
        project={project}
        autoFocus={autoFocus}
        onChangeProject={onChangeProject}
        onOpenEditor={openEditor}
      />
      {children}
    </Sheet>
  );
}
