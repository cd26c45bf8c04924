import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../../theme';
import { getEntryTextError } from '../../../utils/items/checklist';
import { FieldError, ListRow, TextButton, TextInput } from '../../ui';

interface NewStepFieldProps {
  isChecklistEmpty: boolean;
  text: string;
  onChangeText: (text: string) => void;
  onAdd: (text: string) => void;
}

/** Keeps the keyboard open, so that several steps can be typed in a row. */
export function NewStepField({ isChecklistEmpty, text, onChangeText, onAdd }: NewStepFieldProps) {
  const stepText = text.trim();
  const error = getEntryTextError(text);

  function addStep() {
    if (!stepText || error) return;
    onChangeText('');
    onAdd(stepText);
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
        onChangeText={onChangeText}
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
