import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { accountEmailInputProps } from '../../components/auth/inputProps';
import {
  Button,
  FormScroll,
  FormTextField,
  Logo,
  Screen,
  Text,
  TextButton,
  Wordmark,
} from '../../components/ui';
import { useSession } from '../../hooks/session/useSession';
import type { AuthScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { emailFormSchema } from '../../utils/accounts/accountSchemas';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { top } = useSafeAreaInsets();
  const { expiredEmail } = useSession();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: expiredEmail ?? '' },
  });
  const submitForm = handleSubmit(({ email }) => navigation.navigate('Password', { email }));

  return (
    <Screen>
      <FormScroll style={{ marginTop: top }} contentContainerStyle={styles.form}>
        <View style={styles.brand}>
          <Logo />
          <Wordmark />
          <Text color="textSecondary" align="center">
            Tasks, events and notes, together.
          </Text>
        </View>
        {!!expiredEmail && (
          <Text role="alert" variant="secondary" color="warning" align="center">
            You were signed out. Sign in again to send any changes saved on this phone.
          </Text>
        )}
        <FormTextField
          control={control}
          name="email"
          label="Email"
          placeholder="name@example.com"
          returnKeyType="next"
          onSubmitEditing={() => submitForm()}
          {...accountEmailInputProps}
        />
        <Button label="Continue" onPress={submitForm} />
        <View style={styles.signUp}>
          <Text variant="secondary" color="textSecondary">
            New here?
          </Text>
          <TextButton
            label="Create an account"
            onPress={() => navigation.navigate('SignUp', { email: getValues('email') })}
          />
        </View>
      </FormScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { justifyContent: 'center', paddingHorizontal: spacing.xl },
  brand: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xl },
  signUp: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    marginBottom: spacing.xxl,
  },
});
