import { ScrollView, StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { NotificationKind } from '../../api/schema.gen';
import { NOTIFICATION_KINDS } from '../../components/inbox/describeNotification';
import { PushPermissionCard } from '../../components/inbox/PushPermissionCard';
import {
  Banner,
  ErrorState,
  Header,
  Screen,
  SectionHeader,
  SkeletonRows,
  SwitchRow,
  Text,
} from '../../components/ui';
import { useNotificationSettings } from '../../hooks/inbox/useNotificationSettings';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { spacing } from '../../theme';

const KINDS = Object.keys(NOTIFICATION_KINDS) as NotificationKind[];

export function NotificationSettingsScreen() {
  const { settings, error, refreshData, updateSettings } = useNotificationSettings();
  const isOnline = useIsOnline();

  function renderContent() {
    if (error) {
      return (
        <ErrorState
          title="Couldn’t load your settings"
          message={getErrorMessage(error)}
          onRetry={refreshData}
        />
      );
    }
    if (!settings) return <SkeletonRows rowCount={6} />;

    const { pushEnabled, mutedKinds, gatewayConfigured } = settings;
    const setKindEnabled = (kind: NotificationKind, isEnabled: boolean) => {
      const otherKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind);
      updateSettings({ pushEnabled, mutedKinds: isEnabled ? otherKinds : [...otherKinds, kind] });
    };
    return (
      <ScrollView>
        <PushPermissionCard />
        <SwitchRow
          label="Push notifications"
          subtitle="Your inbox records every alert either way"
          checked={pushEnabled}
          disabled={!isOnline}
          onChange={(isEnabled) => updateSettings({ pushEnabled: isEnabled, mutedKinds })}
        />
        {!gatewayConfigured && (
          <Text variant="secondary" color="textSecondary" style={styles.note}>
            This server can only send alerts while Tercet is open. Reminders still ring when it’s
            closed.
          </Text>
        )}
        <SectionHeader title="Alert me about" />
        {KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            label={NOTIFICATION_KINDS[kind].label}
            subtitle={NOTIFICATION_KINDS[kind].description}
            checked={pushEnabled && !mutedKinds.includes(kind)}
            disabled={!isOnline || !pushEnabled}
            onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
          />
        ))}
      </ScrollView>
    );
  }

  return (
    <Screen insetBottom>
      <Header title="Notifications" />
      {!isOnline && (
        <Banner icon="cloud-offline-outline" message="Changing these needs a connection." />
      )}
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
