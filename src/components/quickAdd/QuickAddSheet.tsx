import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import type { Project } from '../../api/schema.gen';
import { getQuickAddDraftKey } from '../../hooks/items/draftOptions';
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
  const draftKey = getQuickAddDraftKey(onChangeProject ? undefined : project.id);
  const quickAdd = useQuickAdd(project.id, defaults, draftKey);

  function closeSheet() {
    quickAdd.removeDraft();
    onClose();
  }

  function openEditor() {
    closeSheet();
    navigation.navigate('ItemEditor', { projectId: project.id, presetFields: quickAdd.itemFields });
  }

  return (
    <Sheet
      title={title}
      label={title ?? 'Quick add'}
      hasUnsavedChanges={quickAdd.isChanged}
      onClose={closeSheet}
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
