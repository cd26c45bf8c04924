import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ComponentType, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createThemedStyles, fonts, MAX_FONT_SCALE, typography, useTheme } from '../../theme';

export type TextInputHandle = NativeTextInput;

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<TextInputHandle>;
}

export const IsInSheetContext = createContext(false);

// The library types its ref as the gesture-handler wrapper, which forwards to the native input.
const SheetTextInput = BottomSheetTextInput as ComponentType<TextInputProps>;

/** A themed input without a frame. In a sheet it keeps the sheet above the keyboard. */
export function TextInput({ style, ...props }: TextInputProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : NativeTextInput;

  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
}));
