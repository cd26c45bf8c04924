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
import { ActionMenu, Badge, IconButton, ListRow, Spinner } from '../ui';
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
        title={invitation.email}
        subtitle={`Sent ${formatTimeAgo(invitation.sentAt, nowMs)}`}
        divider={false}
        style={styles.row}
        trailing={
          <View style={styles.trailing}>
            {isBusy ? <Spinner /> : <Badge label="Invited" color="warning" outlined />}
            {canManage && (
              <IconButton
                icon="ellipsis-horizontal"
                label={`Manage invitation to ${invitation.email}`}
                size={20}
                color="textSecondary"
                disabled={isBusy}
                onPress={() => setIsMenuOpen(true)}
              />
            )}
          </View>
        }
      />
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
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
