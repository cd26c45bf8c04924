import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { AuthLayout } from '../../components/auth/AuthLayout';
import { currentPasswordInputProps } from '../../components/auth/inputProps';
import { Button, FormTextField, RequestError, TextButton } from '../../components/ui';
import { useRequestCode, useSignIn } from '../../hooks/auth/useAuthMutations';
import type { AuthScreenProps } from '../../navigation/types';
import { signInFormSchema } from '../../utils/accounts/accountSchemas';

export function PasswordScreen({ navigation, route }: AuthScreenProps<'Password'>) {
  const { email } = route.params;
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { password: '' },
  });

  const submitForm = handleSubmit(({ password }) => {
    requestCode.reset();
    signIn.mutate({ email, password });
  });

  function continueWithCode(resetsPassword: boolean) {
    signIn.reset();
    requestCode.mutate(email, {
      onSuccess: () => navigation.navigate('Code', { email, resetsPassword }),
    });
  }

  return (
    <AuthLayout title="Welcome back" message={email}>
      <FormTextField
        control={control}
        name="password"
        label="Password"
        autoFocus
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
        {...currentPasswordInputProps}
      />
      <RequestError error={signIn.error ?? requestCode.error} />
      <Button label="Sign in" loading={signIn.isPending} onPress={submitForm} />
      <Button
        label="Email me a code instead"
        variant="secondary"
        icon="mail-outline"
        loading={requestCode.isPending}
        onPress={() => continueWithCode(false)}
      />
      <TextButton
        label="Forgot your password?"
        disabled={requestCode.isPending}
        onPress={() => continueWithCode(true)}
      />
    </AuthLayout>
  );
}
