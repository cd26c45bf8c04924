import { useMutation, useQuery } from '@tanstack/react-query';

import { isNotFoundError } from '../../api/ApiError';
import { fetchAllPages } from '../../api/fetchAllPages';
import type { Invitation } from '../../api/schema.gen';
import { queryKeys } from '../../offline/queryKeys';
import { removeRow, upsertRow } from '../../offline/queryRows';
import { showSnackbar } from '../../stores/snackbar';
import { useAccount } from '../useAccount';

const queryKey = ['invitations'];

export function useReceivedInvitations() {
  const { api } = useAccount();
  const query = useQuery({
    queryKey,
    queryFn: () => fetchAllPages((cursor) => api.get('/invitations', { query: { cursor } })),
  });

  return { invitations: query.data ?? [], refreshData: query.refetch };
}

/** Removes the invitation from the list once it is answered, or turns out to be revoked. */
function useInvitationAnswer({ id }: Invitation, sendAnswer: () => Promise<unknown>) {
  const { queryClient } = useAccount();

  return useMutation({
    mutationFn: sendAnswer,
    onSuccess: () => removeRow(queryClient, queryKey, id),
    onError: (error) => {
      if (!isNotFoundError(error)) return;
      removeRow(queryClient, queryKey, id);
      showSnackbar({ message: 'That invitation is no longer open.' });
    },
  });
}

export function useAcceptInvitation(invitation: Invitation) {
  const { api, queryClient, feed } = useAccount();

  return useInvitationAnswer(invitation, async () => {
    const project = await api.post('/invitations/{id}/accept', { path: { id: invitation.id } });
    feed.trackProject(project);
    upsertRow(queryClient, queryKeys.projects, project);
    showSnackbar({ message: `You joined “${project.name}”.` });
  });
}

export function useDeclineInvitation(invitation: Invitation) {
  const { api } = useAccount();

  return useInvitationAnswer(invitation, () =>
    api.post('/invitations/{id}/decline', { path: { id: invitation.id } }),
  );
}
