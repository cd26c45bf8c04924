import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { HeaderBar } from './HeaderBar';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface EditorHeaderProps {
  title: string;
  onSave: () => void;
  isSaving?: boolean;
  saveDisabled?: boolean;
}

/** Cancel goes back, so `useUnsavedChangesGuard` covers it. */
export function EditorHeader({ title, onSave, isSaving, saveDisabled }: EditorHeaderProps) {
  const navigation = useNavigation();

  return (
    <HeaderBar>
      <TextButton
        label="Cancel"
        size="body"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        color="textSecondary"
        onPress={() => navigation.goBack()}
        style={styles.action}
      />
      <Text
        role="heading"
        weight="semiBold"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <TextButton
        label="Save"
        size="body"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        loading={isSaving}
        disabled={saveDisabled}
        onPress={onSave}
        style={[styles.action, styles.save]}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: { minWidth: 80, paddingHorizontal: spacing.md },
  save: { justifyContent: 'flex-end' },
});
