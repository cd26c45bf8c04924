import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { getFieldErrorMessages } from '../../api/errorMessages';
import { useUpdateProfile } from '../../hooks/settings/useAccountMutations';
import { MIN_PASSWORD_LENGTH, passwordFormSchema } from '../../utils/accounts/accountSchemas';
import { currentPasswordInputProps, newPasswordInputProps } from '../auth/inputProps';
import { Button, FormTextField, RequestError, Sheet, showSnackbar } from '../ui';

interface PasswordSheetProps {
  /** False for a first password, and right after signing in with a code. */
  asksCurrentPassword: boolean;
  onClose: () => void;
}

export function PasswordSheet({ asksCurrentPassword, onClose }: PasswordSheetProps) {
  const update = useUpdateProfile();
  const [isCurrentPasswordVisible, setIsCurrentPasswordVisible] = useState(asksCurrentPassword);
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { currentPassword: '', password: '' },
  });

  function showCurrentPasswordError(error: Error) {
    const message = getFieldErrorMessages(error).currentPassword;
    if (!message) return;
    setIsCurrentPasswordVisible(true);
    setError('currentPassword', { message });
    update.reset();
  }

  const submitForm = handleSubmit(({ currentPassword, password }) =>
    update.mutate(
      { password, currentPassword: currentPassword || undefined },
      {
        onError: showCurrentPasswordError,
        onSuccess: () => {
          showSnackbar({ message: 'Password saved. Your other devices were signed out.' });
          onClose();
        },
      },
    ),
  );

  return (
    <Sheet
      padded
      title={asksCurrentPassword ? 'Change your password' : 'Set a new password'}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      {isCurrentPasswordVisible && (
        <FormTextField
          control={control}
          name="currentPassword"
          label="Current password"
          hint="Forgot it? Sign out, then reset it by email."
          autoFocus
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
          {...currentPasswordInputProps}
        />
      )}
      <FormTextField
        control={control}
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoFocus={!asksCurrentPassword}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
        {...newPasswordInputProps}
      />
      <RequestError error={update.error} />
      <Button label="Save password" loading={update.isPending} onPress={submitForm} />
    </Sheet>
  );
}
