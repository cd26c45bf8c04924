import { View } from 'react-native';

import type { Invitation } from '../../api/schema.gen';
import {
  useAcceptInvitation,
  useDeclineInvitation,
} from '../../hooks/invitations/useReceivedInvitations';
import { createThemedStyles, spacing } from '../../theme';
import { Avatar, ButtonPair, Card, confirmAction, RequestError, Text } from '../ui';

export function InvitationCard({ invitation }: { invitation: Invitation }) {
  const styles = useStyles();
  const accept = useAcceptInvitation(invitation);
  const decline = useDeclineInvitation(invitation);
  const { inviter, projectName } = invitation;
  const isBusy = accept.isPending || decline.isPending;

  async function confirmDecline() {
    const isConfirmed = await confirmAction({
      title: `Decline “${projectName}”?`,
      message: `To join later, you’ll need a new invitation from ${inviter.displayName}.`,
      confirmLabel: 'Decline',
      destructive: true,
    });
    if (isConfirmed) decline.mutate();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar user={inviter} size={40} />
        <View style={styles.fill}>
          <Text variant="secondary" color="textSecondary">
            {inviter.displayName} invited you to
          </Text>
          <Text variant="title">{projectName}</Text>
        </View>
      </View>
      <RequestError error={accept.error ?? decline.error} />
      <ButtonPair
        secondary={{
          label: 'Decline',
          loading: decline.isPending,
          disabled: isBusy,
          onPress: confirmDecline,
        }}
        primary={{
          label: 'Accept',
          loading: accept.isPending,
          disabled: isBusy,
          onPress: () => accept.mutate(),
        }}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md, marginBottom: spacing.md, borderWidth: 1, borderColor: colors.accent },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
}));
