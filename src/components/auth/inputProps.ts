import type { TextInputProps } from 'react-native';

const verbatimInputProps = { autoCapitalize: 'none', autoCorrect: false } as const;

export const emailInputProps: TextInputProps = {
  ...verbatimInputProps,
  autoComplete: 'email',
  inputMode: 'email',
};

/** iOS fills a saved login whose password is on another screen only into a `username` field. */
export const accountEmailInputProps: TextInputProps = {
  ...emailInputProps,
  textContentType: 'username',
};

export const nameInputProps: TextInputProps = { autoCapitalize: 'words', autoComplete: 'name' };

export const currentPasswordInputProps: TextInputProps = {
  ...verbatimInputProps,
  autoComplete: 'current-password',
  secureTextEntry: true,
};

export const newPasswordInputProps: TextInputProps = {
  ...verbatimInputProps,
  autoComplete: 'new-password',
  secureTextEntry: true,
};
