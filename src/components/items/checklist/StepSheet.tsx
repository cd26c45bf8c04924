import { StyleSheet, View } from 'react-native';

import type { ChecklistEntry, ChecklistOperation } from '../../../api/schema.gen';
import { useDraftText } from '../../../hooks/drafts/useDraftText';
import { spacing } from '../../../theme';
import { createMoveOperation, getEntryTextError } from '../../../utils/items/checklist';
import { ListRow, Sheet, TextButton, TextField } from '../../ui';

interface StepSheetProps {
  checklist: ChecklistEntry[];
  /** The entry as it was when the sheet opened. */
  entry: ChecklistEntry;
  /** Resolves with whether the operation was saved. */
  onOperation: (operation: ChecklistOperation) => Promise<boolean>;
  onClose: () => void;
}

export function StepSheet({ checklist, entry, onOperation, onClose }: StepSheetProps) {
  const { id } = entry;
  const { text, baseText, setText, isChanged, removeDraft } = useDraftText({
    key: `step/${id}`,
    savedText: entry.text,
    summary: 'Edit a step',
  });
  const index = checklist.findIndex((other) => other.id === id);
  const isDeleted = index < 0;
  const error = text.trim() ? getEntryTextError(text) : 'Write the step, or delete it.';

  function closeSheet() {
    removeDraft();
    onClose();
  }

  async function applyAndClose(operation: ChecklistOperation) {
    if (await onOperation(operation)) closeSheet();
  }

  function saveText() {
    if (!isChanged) return closeSheet();
    return applyAndClose({ kind: 'update', id, text: text.trim(), baseText });
  }

  return (
    <Sheet
      title={isDeleted ? 'Deleted step' : `Step ${index + 1} of ${checklist.length}`}
      hasUnsavedChanges={isChanged}
      onClose={closeSheet}
      headerAction={<TextButton label="Done" size="body" disabled={!!error} onPress={saveText} />}
    >
      <View style={styles.field}>
        <TextField
          hideLabel
          multiline
          label="Step"
          value={text}
          error={error}
          onChangeText={setText}
        />
      </View>
      <ListRow
        title="Move up"
        icon="arrow-up"
        divider={false}
        trailing={null}
        disabled={index <= 0}
        onPress={() => onOperation(createMoveOperation(checklist, id, index - 1))}
      />
      <ListRow
        title="Move down"
        icon="arrow-down"
        divider={false}
        trailing={null}
        disabled={isDeleted || index === checklist.length - 1}
        onPress={() => onOperation(createMoveOperation(checklist, id, index + 1))}
      />
      <ListRow
        title="Delete step"
        icon="trash-outline"
        color="danger"
        divider={false}
        trailing={null}
        onPress={() => applyAndClose({ kind: 'remove', id })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
