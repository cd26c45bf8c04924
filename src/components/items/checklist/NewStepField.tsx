import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useUnsavedChangesGuard } from '../../../hooks/ui/useUnsavedChangesGuard';
import { sizes, spacing } from '../../../theme';
import { getEntryTextError } from '../../../utils/items/checklist';
import { FieldError, ListRow, TextButton, TextInput } from '../../ui';

interface NewStepFieldProps {
  isChecklistEmpty: boolean;
  /** Resolves with whether the step was saved. */
  onAdd: (text: string) => Promise<boolean>;
}

/** Keeps the keyboard open, so that several steps can be typed in a row. */
export function NewStepField({ isChecklistEmpty, onAdd }: NewStepFieldProps) {
  const [text, setText] = useState('');
  const stepText = text.trim();
  const error = getEntryTextError(text);
  useUnsavedChangesGuard(stepText !== '');

  async function addStep() {
    if (!stepText || error) return;
    setText('');
    if (!(await onAdd(stepText))) setText((typedSince) => stepText + typedSince);
  }

  return (
    <ListRow
      icon={isChecklistEmpty ? 'list-outline' : 'add'}
      trailing={!!stepText && <TextButton label="Add" aria-label="Add step" onPress={addStep} />}
    >
      <TextInput
        aria-label="New step"
        placeholder={isChecklistEmpty ? 'Add a checklist' : 'Add a step'}
        returnKeyType="next"
        submitBehavior="submit"
        value={text}
        onChangeText={setText}
        onSubmitEditing={addStep}
        style={styles.input}
      />
      <FieldError message={error} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, marginVertical: -spacing.md },
});
