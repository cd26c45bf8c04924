import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import type { CreateItemRequest, Item, Reminder } from '../../../api/schema.gen';
import { useSaveItem } from '../../../hooks/items/useSaveItem';
import { useCurrentUser } from '../../../hooks/session/useCurrentUser';
import { useUnsavedChangesGuard } from '../../../hooks/ui/useUnsavedChangesGuard';
import { useAccount } from '../../../hooks/useAccount';
import type { ItemAttachment } from '../../../offline/mutations/attachments';
import { createThemedStyles, spacing } from '../../../theme';
import {
  createFormValues,
  createItemFormSchema,
  includeNewStep,
  type ItemFormValues,
} from '../../../utils/items/itemForm';
import { runReportingErrors } from '../../../utils/runReportingErrors';
import { EditorHeader, FormScroll, hideSnackbar, showSnackbar } from '../../ui';
import { StatusBand } from '../detail/StatusBand';
import { ChecklistField } from './ChecklistField';
import { FilesField } from './FilesField';
import { ItemPropertyFields } from './ItemPropertyFields';
import { ItemTextFields } from './ItemTextFields';
import { ItemTypeField } from './ItemTypeField';
import { RemindersField } from './RemindersField';

interface ItemFormProps {
  projectId: string;
  /** The item to edit; omit it to create one from `draft`. */
  item?: Item;
  draft?: Partial<CreateItemRequest>;
  savedReminders?: Reminder[];
  savedAttachments?: ItemAttachment[];
}

/** The invalid field may be scrolled out of view. */
function reportInvalidFields() {
  showSnackbar({ message: 'Not saved yet. Check the marked fields.' });
}

export function ItemForm({
  projectId,
  item,
  draft = {},
  savedReminders = [],
  savedAttachments = [],
}: ItemFormProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { timeZone } = useCurrentUser();
  const { createId } = useAccount();
  const { saveNewItem, saveChanges } = useSaveItem(projectId);
  const [initialValues] = useState(() => createFormValues(item ?? draft, Date.now(), timeZone));
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createItemFormSchema(timeZone)),
  });
  const { control, formState } = form;
  const type = useWatch({ control, name: 'type' });
  // A title typed into quick add is unsaved too.
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty || !!draft.title);
  const [isSaved, setIsSaved] = useState(false);

  async function saveItem(formValues: ItemFormValues) {
    // An earlier attempt's "Not saved yet" would outlive this screen.
    if (formState.submitCount > 0) hideSnackbar();
    const values = includeNewStep(formValues, createId());
    const operation = item ? saveChanges(item, initialValues, values) : saveNewItem(values);
    if (!(await runReportingErrors(operation))) return;
    setIsSaved(true);
    allowLeaving();
    navigation.goBack();
  }

  return (
    <>
      <EditorHeader
        title={`${item ? 'Edit' : 'New'} ${type}`}
        isSaving={formState.isSubmitting}
        saveDisabled={isSaved}
        onSave={() => {
          // The keyboard could hide an error under the lower fields.
          Keyboard.dismiss();
          void form.handleSubmit(saveItem, reportInvalidFields)();
        }}
      />
      {item && <StatusBand item={item} />}
      <FormScroll padded={false}>
        <View style={styles.heading}>
          <ItemTypeField form={form} />
          <ItemTextFields control={control} autoFocus={!item} />
        </View>
        <ItemPropertyFields control={control} projectId={projectId} />
        <RemindersField control={control} projectId={projectId} savedReminders={savedReminders} />
        <FilesField
          control={control}
          savedAttachments={savedAttachments}
          cameraTarget={item && { projectId, itemId: item.id }}
        />
        <ChecklistField control={control} />
      </FormScroll>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
}));
