import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemType, Project } from '../../api/schema.gen';
import { ITEM_TYPES } from '../../config/items';
import type { QuickAdd } from '../../hooks/quickAdd/useQuickAdd';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { spacing } from '../../theme';
import { ITEM_TYPE_LABELS } from '../../utils/items/status';
import { completeReference, findPartialReference } from '../../utils/quickAdd/references';
import { Chip, FieldError, IconButton, Text, TextButton, type TextInputHandle } from '../ui';
import { HighlightedInput } from './HighlightedInput';
import { DayOptions, ProjectOptions } from './OptionStrips';
import { QuickAddFields, type OptionField } from './QuickAddFields';
import { ReferenceSuggestions } from './ReferenceSuggestions';

const PLACEHOLDERS: Record<ItemType, string> = {
  task: 'Book the hall friday 9am',
  event: 'Site walk 10am to 11am',
  note: 'A thought or an idea',
};

interface QuickAddFormProps {
  quickAdd: QuickAdd;
  project: Project;
  autoFocus: boolean;
  onChangeProject?: (projectId: string) => void;
  onOpenEditor: () => void;
}

export function QuickAddForm({
  quickAdd,
  project,
  autoFocus,
  onChangeProject,
  onOpenEditor,
}: QuickAddFormProps) {
  const { text, itemFields, phrases, addedTitle, changeText } = quickAdd;
  const inputRef = useRef<TextInputHandle>(null);
  const [caretIndex, setCaretIndex] = useState(0);
  const [openField, setOpenField] = useState<OptionField | null>(null);
  const partial = findPartialReference(text, caretIndex);
  const addedMessage = addedTitle && `Added “${addedTitle}”`;
  useAnnouncement(addedMessage);

  /** Keeps the caret's distance from the end of the text, as the input does. */
  function editText(nextText: string) {
    setCaretIndex(caretIndex + nextText.length - text.length);
    setOpenField(null);
    changeText(nextText);
  }

  function insertTrigger(trigger: string) {
    const nextText = `${text.trimEnd()} ${trigger}`.trimStart();
    editText(nextText);
    setCaretIndex(nextText.length);
    inputRef.current?.focus();
  }

  function renderOptions() {
    if (openField === 'day') {
      return (
        <DayOptions
          selectedDay={quickAdd.defaultDay}
          isRequired={itemFields.type === 'event'}
          onSelect={(day) => {
            quickAdd.changeDefaultDay(day);
            setOpenField(null);
          }}
        />
      );
    }
    if (openField === 'project') {
      return (
        <ProjectOptions
          selectedId={project.id}
          onSelect={(projectId) => {
            onChangeProject?.(projectId);
            setOpenField(null);
          }}
        />
      );
    }
    if (!partial || phrases.some(({ start }) => start === partial.start)) return null;
    return (
      <ReferenceSuggestions
        projectId={project.id}
        partial={partial}
        members={quickAdd.members}
        tags={quickAdd.tags}
        onSelect={(name) => editText(completeReference(text, partial, name))}
      />
    );
  }

  return (
    <>
      <View style={styles.header}>
        <View role="radiogroup" aria-label="Type" style={styles.types}>
          {ITEM_TYPES.map((type) => (
            <Chip
              key={type}
              role="radio"
              label={ITEM_TYPE_LABELS[type]}
              selected={type === itemFields.type}
              onPress={() => quickAdd.changeType(type)}
            />
          ))}
        </View>
        <TextButton label="More details" onPress={onOpenEditor} />
      </View>
      <View style={styles.entry}>
        <View style={styles.input}>
          <HighlightedInput
            ref={inputRef}
            aria-label="Title"
            autoFocus={autoFocus}
            placeholder={PLACEHOLDERS[itemFields.type]}
            value={text}
            ranges={phrases}
            returnKeyType="done"
            submitBehavior="submit"
            onChangeText={editText}
            onSelectionChange={({ nativeEvent }) => setCaretIndex(nativeEvent.selection.end)}
            onSubmitEditing={quickAdd.addItem}
          />
          <FieldError message={quickAdd.error} />
          {!!addedMessage && (
            <Text variant="metadata" color="success" numberOfLines={1}>
              {addedMessage}
            </Text>
          )}
        </View>
        <IconButton
          icon="arrow-up-circle"
          label={`Add ${ITEM_TYPE_LABELS[itemFields.type].toLowerCase()}`}
          color="accent"
          size={38}
          disabled={text.trim() === ''}
          onPress={quickAdd.addItem}
        />
      </View>
      {renderOptions()}
      <QuickAddFields
        quickAdd={quickAdd}
        project={onChangeProject && project}
        onToggleOptions={(field) => setOpenField(field === openField ? null : field)}
        onInsertTrigger={insertTrigger}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
  },
  types: { flexDirection: 'row', gap: spacing.sm },
  entry: {
    flexDirection: 'row',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  input: { flex: 1, paddingTop: spacing.sm },
});
