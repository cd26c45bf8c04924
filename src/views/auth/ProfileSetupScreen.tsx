import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { ApiError } from '../../api/ApiError';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { nameInputProps, newPasswordInputProps } from '../../components/auth/inputProps';
import { Button, FormTextField, RequestError, TextButton } from '../../components/ui';
import { useSignUp } from '../../hooks/auth/useAuthMutations';
import type { AuthScreenProps } from '../../navigation/types';
import { MIN_PASSWORD_LENGTH, signUpFormSchema } from '../../utils/accounts/accountSchemas';

export function ProfileSetupScreen({ navigation, route }: AuthScreenProps<'ProfileSetup'>) {
  const signUp = useSignUp();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpFormSchema),
    defaultValues: { displayName: '', password: '' },
  });
  const submitForm = handleSubmit((profile) => signUp.mutate({ ...route.params, ...profile }));
  const isCodeExpired = signUp.error instanceof ApiError && signUp.error.code === 'invalid_code';

  return (
    <AuthLayout title="Almost there" message="Your name is shown to the people in your projects.">
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
        {...nameInputProps}
      />
      <FormTextField
        control={control}
        name="password"
        label="Password (optional)"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. Without one, you sign in with an emailed code.`}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
        {...newPasswordInputProps}
      />
      <RequestError error={signUp.error} />
      <Button label="Create account" loading={signUp.isPending} onPress={submitForm} />
      {isCodeExpired && <TextButton label="Get a new code" onPress={() => navigation.goBack()} />}
    </AuthLayout>
  );
}
