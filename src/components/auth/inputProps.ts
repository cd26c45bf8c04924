import type { TextInputProps } from 'react-native';

const verbatimInputProps = { autoCapitalize: 'none', autoCorrect: false } as const;

export const emailInputProps: TextInputProps = {
  ...verbatimInputProps,
  autoComplete: 'email',
  inputMode: 'email',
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
