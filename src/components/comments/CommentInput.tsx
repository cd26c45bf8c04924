import { View } from 'react-native';
// On Android, a sheet's pan gesture would take the drags of React Native's own ScrollView.
import { ScrollView } from 'react-native-gesture-handler';

import type { CommentDraft } from '../../hooks/comments/useCommentDraft';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Avatar, Chip, FieldError, IconButton, Text, TextInput } from '../ui';

/** About five lines; longer text scrolls, so the caret and the button stay above the keyboard. */
const MAX_INPUT_HEIGHT = 132;

interface CommentInputProps {
  draft: CommentDraft;
  label: string;
  submitLabel: string;
  /** Set in a sheet, whose background differs from the bar's. */
  isInSheet?: boolean;
  submitDisabled?: boolean;
  onSubmit: () => void;
}

export function CommentInput({
  draft,
  label,
  submitLabel,
  isInSheet,
  submitDisabled,
  onSubmit,
}: CommentInputProps) {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      {draft.isMentioning && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.suggestions}
        >
          {draft.suggestions.map((user) => (
            <Chip
              key={user.id}
              label={user.displayName}
              aria-label={`Mention ${user.displayName}`}
              leading={<Avatar user={user} size={20} />}
              onPress={() => draft.pickMention(user)}
            />
          ))}
          {draft.suggestions.length === 0 && (
            <Text variant="metadata" color="textSecondary">
              Only people who can see this Tak can be mentioned.
            </Text>
          )}
        </ScrollView>
      )}
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          autoFocus={isInSheet}
          value={draft.text}
          onChangeText={draft.setText}
          onSelectionChange={({ nativeEvent }) => draft.setCaretIndex(nativeEvent.selection.end)}
          style={[styles.input, isInSheet && styles.sheetInput]}
        />
        <IconButton
          icon={isInSheet ? 'checkmark-circle' : 'arrow-up-circle'}
          label={submitLabel}
          color="accent"
          size={34}
          disabled={submitDisabled || !draft.isValid}
          onPress={onSubmit}
        />
      </View>
      <FieldError message={draft.error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    gap: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  suggestions: { minHeight: sizes.touchTarget, alignItems: 'center', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  sheetInput: { backgroundColor: colors.chrome },
}));
