import Constants from 'expo-constants';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NameSheet } from '../../components/settings/NameSheet';
import { PasswordSheet } from '../../components/settings/PasswordSheet';
import { ProfileSummary } from '../../components/settings/ProfileSummary';
import { ThemeRow } from '../../components/settings/ThemeRow';
import { TimeZoneRows } from '../../components/settings/TimeZoneRows';
import { SubscriptionRow } from '../../components/subscription/SubscriptionRow';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Header, ListRow, Screen, SectionHeader, Spinner, Text } from '../../components/ui';
import { getPrivacyPolicyUrl } from '../../config/privacyPolicyUrl';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { useSignOut, useUnsavedCount } from '../../hooks/settings/useAccountMutations';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { openLink } from '../../utils/openLink';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { bottom } = useSafeAreaInsets();
  const user = useCurrentUser();
  const unsavedCount = useUnsavedCount();
  const privacyPolicyUrl = getPrivacyPolicyUrl();
  const { signOut, isSigningOut } = useSignOut();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen>
      <Header title="Settings" />
      <SyncBanner />
      <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
        <ProfileSummary user={user} />

        <SectionHeader title="Account" />
        <ListRow
          icon="person-outline"
          title="Name"
          value={user.displayName}
          onPress={() => setOpenSheet('name')}
        />
        <ListRow
          icon="key-outline"
          title="Password"
          value={user.hasPassword ? 'Change' : 'Not set'}
          onPress={() => setOpenSheet('password')}
        />
        <SubscriptionRow />

        <SectionHeader title="Preferences" />
        <ListRow
          icon="notifications-outline"
          title="Notifications"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <TimeZoneRows />
        <ThemeRow />

        <SectionHeader title="Your data" />
        <ListRow
          icon="cloud-upload-outline"
          title="Pending changes"
          value={unsavedCount > 0 ? String(unsavedCount) : 'None'}
          onPress={() => navigation.navigate('PendingChanges')}
        />
        <ListRow
          icon="arrow-undo-outline"
          title="Deleted projects"
          onPress={() => navigation.navigate('DeletedProjects')}
        />
        {!!privacyPolicyUrl && (
          <ListRow
            role="link"
            icon="shield-checkmark-outline"
            title="Privacy policy"
            onPress={() => openLink(privacyPolicyUrl)}
          />
        )}
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          disabled={isSigningOut}
          trailing={isSigningOut ? <Spinner /> : null}
          onPress={signOut}
        />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          color="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />

        <Text variant="metadata" color="textSecondary" align="center" style={styles.version}>
          Tercet {Constants.expoConfig?.version}
        </Text>
      </ScrollView>
      {openSheet === 'name' && <NameSheet onClose={closeSheet} />}
      {openSheet === 'password' && (
        <PasswordSheet asksCurrentPassword={user.hasPassword} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { padding: spacing.lg } });
