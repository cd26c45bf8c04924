import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { FormScroll, IconButton, Logo, Screen, Text } from '../ui';

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** A step after the first sign-in screen. The form sits high, so the keyboard leaves it visible. */
export function AuthLayout({ title, message, children }: AuthLayoutProps) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  return (
    <Screen>
      <View style={[styles.bar, { marginTop: top }]}>
        <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      </View>
      <FormScroll contentContainerStyle={styles.form}>
        <View style={styles.heading}>
          <Logo size={48} />
          <Text role="heading" variant="headline" align="center" style={styles.title}>
            {title}
          </Text>
          <Text color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
        </View>
        {children}
      </FormScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { padding: spacing.xs },
  form: { paddingHorizontal: spacing.xl, paddingTop: 0 },
  heading: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  title: { marginTop: spacing.sm },
  message: { alignSelf: 'stretch' },
});
