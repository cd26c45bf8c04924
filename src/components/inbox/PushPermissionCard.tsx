import { Linking, Platform, StyleSheet, View } from 'react-native';

import { usePushPermission } from '../../hooks/inbox/usePushPermission';
import { spacing } from '../../theme';
import { Button, Card, Icon, Text } from '../ui';

const SETTINGS_STEPS =
  Platform.OS === 'ios'
    ? 'In your phone’s settings, choose Notifications and turn on Allow Notifications.'
    : 'In your phone’s settings, choose Notifications and allow them for Tercet.';

/** Asks for the system's permission, or says how to give it after a refusal. */
export function PushPermissionCard() {
  const { permission, requestPermission } = usePushPermission();
  if (permission === undefined || permission === 'granted') return null;
  const isDenied = permission === 'denied';

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon
          name={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
          color={isDenied ? 'warning' : 'accent'}
        />
        <Text weight="semiBold" style={styles.title}>
          {isDenied ? 'Notifications are off on this phone' : 'Know when it’s your turn'}
        </Text>
      </View>
      <Text variant="secondary" color="textSecondary">
        {isDenied
          ? `Your inbox still records every alert. ${SETTINGS_STEPS}`
          : 'Get an alert when something is assigned to you or a reminder falls due.'}
      </Text>
      <Button
        label={isDenied ? 'Open settings' : 'Turn on notifications'}
        onPress={isDenied ? () => Linking.openSettings() : requestPermission}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { margin: spacing.gutter, gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  button: { marginTop: spacing.sm },
});
