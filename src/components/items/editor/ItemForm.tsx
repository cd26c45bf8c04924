import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import type { Item, Reminder } from '../../../api/schema.gen';
import { useItemForm } from '../../../hooks/items/useItemForm';
import { useSaveItem } from '../../../hooks/items/useSaveItem';
import { useAccount } from '../../../hooks/useAccount';
import type { ItemEditorParams } from '../../../navigation/areas/items';
import type { RootNavigation } from '../../../navigation/types';
import type { ItemAttachment } from '../../../offline/mutations/attachments';
import { useSnackbarStore } from '../../../stores/snackbar';
import { createThemedStyles, spacing } from '../../../theme';
import { includeNewStep, type ItemFormValues } from '../../../utils/items/itemForm';
import { runReportingErrors } from '../../../utils/runReportingErrors';
import { EditorHeader, FormScroll, hideSnackbar, showSnackbar } from '../../ui';
import { StatusBanner } from '../detail/StatusBanner';
import { ChecklistField } from './ChecklistField';
import { FilesField } from './FilesField';
import { ItemPropertyFields } from './ItemPropertyFields';
import { ItemTextFields } from './ItemTextFields';
import { ItemTypeField } from './ItemTypeField';
import { RemindersField } from './RemindersField';

interface ItemFormProps {
  params: ItemEditorParams;
  /** The item to edit; omit it to create one. */
  item?: Item;
  savedReminders?: Reminder[];
  savedAttachments?: ItemAttachment[];
}

const INVALID_FIELDS_MESSAGE = 'Not saved yet. Check the marked fields.';

/** The invalid field may be scrolled out of view. */
function showInvalidFieldsMessage() {
  showSnackbar({ message: INVALID_FIELDS_MESSAGE });
}

function hideInvalidFieldsMessage() {
  if (useSnackbarStore.getState().snackbar?.message === INVALID_FIELDS_MESSAGE) hideSnackbar();
}

export function ItemForm({
  params,
  item,
  savedReminders = [],
  savedAttachments = [],
}: ItemFormProps) {
  const { projectId } = params;
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const route = useRoute();
  const { createId } = useAccount();
  const { form, itemId, initialValues, reopenParams, removeDraft, allowLeaving } = useItemForm(
    params,
    item,
  );
  const saveItem = useSaveItem(projectId, itemId, item);
  const { control, formState } = form;
  const type = useWatch({ control, name: 'type' });
  const [isSaved, setIsSaved] = useState(false);

  // A snackbar outlives its screen, and this one means nothing without the form.
  useEffect(() => hideInvalidFieldsMessage, []);

  /** The user can leave while a save copies files, and `goBack` would then close another screen. */
  function closeEditor() {
    const { key, routes } = navigation.getState();
    if (!routes.some((other) => other.key === route.key)) return;
    navigation.dispatch({ ...StackActions.pop(), source: route.key, target: key });
  }

  async function saveAndClose(formValues: ItemFormValues) {
    const values = includeNewStep(formValues, createId());
    if (!(await runReportingErrors(saveItem(initialValues, values)))) return;
    setIsSaved(true);
    removeDraft();
    allowLeaving();
    closeEditor();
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
          void form.handleSubmit(saveAndClose, showInvalidFieldsMessage)();
        }}
      />
      {item && <StatusBanner item={item} />}
      {/* A running save has already read the values, so later input would be dropped. */}
      <FormScroll padded={false} pointerEvents={formState.isSubmitting ? 'none' : 'auto'}>
        <View style={styles.heading}>
          <ItemTypeField form={form} />
          <ItemTextFields control={control} autoFocus={!item} />
        </View>
        <ItemPropertyFields control={control} projectId={projectId} />
        <RemindersField control={control} projectId={projectId} savedReminders={savedReminders} />
        <FilesField
          control={control}
          savedAttachments={savedAttachments}
          cameraTarget={{ editorParams: reopenParams }}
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
