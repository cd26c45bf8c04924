import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Invitation } from '../../api/schema.gen';
import { useNow } from '../../hooks/dates/useNow';
import {
  useResendInvitation,
  useRevokeInvitation,
} from '../../hooks/invitations/useProjectInvitations';
import { spacing } from '../../theme';
import { formatTimeAgo } from '../../utils/dates';
import { ActionMenu, Badge, IconButton, ListRow, Spinner, Text } from '../ui';
import { WEEK_GRID_INSET } from './WeekGrid';

export function InviteeRow({
  invitation,
  canManage,
}: {
  invitation: Invitation;
  canManage: boolean;
}) {
  const nowMs = useNow();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const resend = useResendInvitation(invitation);
  const revoke = useRevokeInvitation(invitation);
  const isBusy = resend.isPending || revoke.isPending;

  return (
    <>
      <ListRow
        icon="mail-outline"
        divider={false}
        style={styles.row}
        trailing={
          canManage && (
            <IconButton
              icon="ellipsis-horizontal"
              label={`Manage invitation to ${invitation.email}`}
              size={20}
              color="textSecondary"
              disabled={isBusy}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      >
        <Text>{invitation.email}</Text>
        <View style={styles.status}>
          {isBusy ? <Spinner /> : <Badge label="Invited" color="warning" outlined />}
          <Text variant="metadata" color="textSecondary">
            Sent {formatTimeAgo(invitation.sentAt, nowMs)}
          </Text>
        </View>
      </ListRow>
      <ActionMenu
        visible={isMenuOpen}
        title={invitation.email}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          { label: 'Resend invitation', icon: 'paper-plane-outline', onPress: resend.mutate },
          {
            label: 'Revoke invitation',
            icon: 'close-circle-outline',
            destructive: true,
            onPress: revoke.mutate,
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: WEEK_GRID_INSET },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
