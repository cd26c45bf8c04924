import { useMutation, useQuery } from '@tanstack/react-query';

import { fetchAllPages } from '../../api/fetchAllPages';
import type { Invitation } from '../../api/schema.gen';
import { queryKeys } from '../../offline/queryKeys';
import { removeRow, upsertRow } from '../../offline/queryRows';
import { showSnackbar } from '../../stores/snackbar';
import { describeInvitationBatch } from '../../utils/people/inviteForm';
import { useIsUnsynced } from '../sync/useIsUnsynced';
import { showErrorSnackbar } from '../ui/showErrorSnackbar';
import { useAccount } from '../useAccount';

const NO_INVITATIONS: Invitation[] = [];

const getQueryKey = (projectId: string) => queryKeys.projectResource(projectId, 'invitations');

/** Returns the project's unanswered invitations. */
export function useProjectInvitations(projectId: string) {
  const { api } = useAccount();
  const query = useQuery({
    queryKey: getQueryKey(projectId),
    queryFn: () =>
      fetchAllPages((cursor) =>
        api.get('/projects/{id}/invitations', { path: { id: projectId }, query: { cursor } }),
      ),
    enabled: !useIsUnsynced(projectId),
  });

  return { invitations: query.data ?? NO_INVITATIONS, refreshData: query.refetch };
}

export function useInvitePeople(projectId: string) {
  const { api, queryClient } = useAccount();

  return useMutation({
    mutationFn: (emails: string[]) =>
      api.post('/projects/{id}/invitations/batch', { path: { id: projectId }, body: { emails } }),
    onSuccess: (batch) => {
      for (const invitation of batch.invitations)
        upsertRow(queryClient, getQueryKey(projectId), invitation);
      showSnackbar({ message: describeInvitationBatch(batch) });
    },
  });
}

export function useResendInvitation({ id, projectId, email }: Invitation) {
  const { api, queryClient } = useAccount();

  return useMutation({
    mutationFn: () => api.post('/invitations/{id}/resend', { path: { id } }),
    onSuccess: (invitation) => {
      upsertRow(queryClient, getQueryKey(projectId), invitation);
      showSnackbar({ message: `Sent again to ${email}.` });
    },
    onError: showErrorSnackbar,
  });
}

export function useRevokeInvitation({ id, projectId, email }: Invitation) {
  const { api, queryClient } = useAccount();

  return useMutation({
    mutationFn: () => api.delete('/invitations/{id}', { path: { id } }),
    onSuccess: () => {
      removeRow(queryClient, getQueryKey(projectId), id);
      showSnackbar({ message: `Revoked the invitation to ${email}.` });
    },
    onError: showErrorSnackbar,
  });
}
