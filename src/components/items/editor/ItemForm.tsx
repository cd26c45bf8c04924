import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import type { CreateItemRequest, Item } from '../../../api/schema.gen';
import { useSaveItem } from '../../../hooks/items/useSaveItem';
import { useCurrentUser } from '../../../hooks/session/useCurrentUser';
import { useUnsavedChangesGuard } from '../../../hooks/ui/useUnsavedChangesGuard';
import { createThemedStyles, spacing } from '../../../theme';
import {
  createFormValues,
  createItemFormSchema,
  type ItemFormValues,
} from '../../../utils/items/itemForm';
import { runReportingErrors } from '../../../utils/runReportingErrors';
import { EditorHeader, FormScroll, showSnackbar } from '../../ui';
import { ItemPropertyFields } from './ItemPropertyFields';
import { ItemTextFields } from './ItemTextFields';
import { ItemTypeField } from './ItemTypeField';
import { NewItemFields } from './NewItemFields';

interface ItemFormProps {
  projectId: string;
  /** The item to edit; omit it to create one from `draft`. */
  item?: Item;
  draft?: Partial<CreateItemRequest>;
}

/** The invalid field may be scrolled out of view. */
function reportInvalidFields() {
  showSnackbar({ message: 'Not saved yet. Check the marked fields.' });
}

export function ItemForm({ projectId, item, draft = {} }: ItemFormProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { timeZone } = useCurrentUser();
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

  async function saveItem(values: ItemFormValues) {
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
      <FormScroll padded={false}>
        <View style={styles.heading}>
          <ItemTypeField form={form} />
          <ItemTextFields control={control} autoFocus={!item} />
        </View>
        <ItemPropertyFields control={control} projectId={projectId} />
        {!item && <NewItemFields control={control} projectId={projectId} />}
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
