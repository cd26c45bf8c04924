import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { AuthLayout } from '../../components/auth/AuthLayout';
import { accountEmailInputProps } from '../../components/auth/inputProps';
import { Button, FormTextField, RequestError } from '../../components/ui';
import { useRequestCode } from '../../hooks/auth/useAuthMutations';
import type { AuthScreenProps } from '../../navigation/types';
import { emailFormSchema } from '../../utils/accounts/accountSchemas';

export function SignUpScreen({ navigation, route }: AuthScreenProps<'SignUp'>) {
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: route.params.email },
  });

  const submitForm = handleSubmit(({ email }) =>
    requestCode.mutate(email, { onSuccess: () => navigation.navigate('Code', { email }) }),
  );

  return (
    <AuthLayout
      title="Create an account"
      message="We’ll email you a code to confirm your address. If you were invited, use the address that got the invitation."
    >
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
        {...accountEmailInputProps}
      />
      <RequestError error={requestCode.error} />
      <Button label="Send code" loading={requestCode.isPending} onPress={submitForm} />
    </AuthLayout>
  );
}
