import { useRef } from 'react';
import OTPTextView from 'react-native-otp-textinput';

import { createThemedStyles, fonts, radii, spacing, useTheme } from '../../theme';
import { CODE_LENGTH } from '../../utils/accounts/accountSchemas';

interface CodeInputProps {
  hasError: boolean;
  onChange: (code: string) => void;
}

export function CodeInput({ hasError, onChange }: CodeInputProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<OTPTextView>(null);

  // A paste or an autofill arrives in one cell, and has to be spread over all of them.
  function distributeCellText(text: string, cellIndex: number) {
    if (text.length <= 1) return;
    const precedingText = inputRef.current?.state.otpText.slice(0, cellIndex).join('') ?? '';
    const code = text.length >= CODE_LENGTH ? text : precedingText + text;
    inputRef.current?.setValue(code.slice(0, CODE_LENGTH));
  }

  return (
    <OTPTextView
      ref={inputRef}
      // The library passes the same props to every cell, so a label cannot include the index.
      aria-label="Code digit"
      autoFocus
      autoComplete="one-time-code"
      inputCount={CODE_LENGTH}
      maxLength={CODE_LENGTH}
      selectTextOnFocus
      keyboardType="number-pad"
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={1.5}
      tintColor={colors.accent}
      offTintColor={hasError ? colors.danger : colors.border}
      containerStyle={styles.cells}
      textInputStyle={styles.cell}
      handleTextChange={onChange}
      handleCellTextChange={distributeCellText}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    minWidth: 0,
    height: 56,
    margin: 0,
    padding: 0,
    borderWidth: 1,
    borderBottomWidth: 1,
    borderRadius: radii.control,
    backgroundColor: colors.chrome,
    color: colors.text,
    fontFamily: fonts.semiBold,
    fontWeight: 'normal',
  },
}));
