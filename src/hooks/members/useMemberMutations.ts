import { useMutation, useQuery } from '@tanstack/react-query';

import type { Member, Project, UpdateMemberRequest } from '../../api/schema.gen';
import type { Account } from '../../offline/Account';
import { queryKeys } from '../../offline/queryKeys';
import { confirmAction } from '../../stores/confirmation';
import { showSnackbar } from '../../stores/snackbar';
import { showErrorSnackbar } from '../ui/showErrorSnackbar';
import { useAccount } from '../useAccount';

const MEMBER_PATH = '/projects/{id}/members/{userId}';

const getMembersKey = (projectId: string) => queryKeys.projectResource(projectId, 'members');

/** The project list carries the viewer's role and the member count. */
async function refetchMembership({ queryClient }: Account, projectId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: getMembersKey(projectId) }),
    queryClient.invalidateQueries({ queryKey: queryKeys.projects }),
  ]);
}

export function useUpdatePermissions(projectId: string, userId: string) {
  const { api, queryClient } = useAccount();

  return useMutation({
    mutationFn: (body: UpdateMemberRequest) =>
      api.patch(MEMBER_PATH, { path: { id: projectId, userId }, body }),
    onSuccess: (updatedMember) =>
      queryClient.setQueryData<Member[]>(getMembersKey(projectId), (members) =>
        members?.map((member) => (member.userId === userId ? updatedMember : member)),
      ),
    onError: showErrorSnackbar,
  });
}

/** `transferProject` asks first, and calls `onTransferred` after the server has agreed. */
export function useTransferProject(project: Project, onTransferred: () => void) {
  const account = useAccount();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ userId }: Member) =>
      account.api.patch(MEMBER_PATH, { path: { id: project.id, userId }, body: { role: 'owner' } }),
    onSuccess: async ({ displayName }) => {
      await refetchMembership(account, project.id);
      showSnackbar({ message: `${displayName} now owns “${project.name}”.` });
      onTransferred();
    },
    onError: showErrorSnackbar,
  });

  async function transferProject(member: Member) {
    const isConfirmed = await confirmAction({
      title: `Make ${member.displayName} the owner?`,
      message: `They’ll see everything in “${project.name}” and control who is in it. You’ll become a contributor, and only they can hand it back.`,
      confirmLabel: 'Transfer',
      destructive: true,
    });
    if (isConfirmed) mutate(member);
  }

  return { transferProject, isTransferring: isPending };
}

export function useRemovalPreview(projectId: string, userId: string) {
  const { api } = useAccount();

  return useQuery({
    queryKey: queryKeys.projectResource(projectId, 'removalPreview', userId),
    queryFn: () => api.get(`${MEMBER_PATH}/removal-preview`, { path: { id: projectId, userId } }),
    // Counts from an earlier look would understate what the removal affects.
    gcTime: 0,
    meta: { persist: false },
  });
}

/** Removes a contributor, or leaves the project when `userId` is the viewer's own. */
export function useRemoveMember(projectId: string, userId: string, onRemoved: () => void) {
  const account = useAccount();

  return useMutation({
    mutationFn: (resetNoteLinks: boolean) =>
      account.api.delete(MEMBER_PATH, {
        path: { id: projectId, userId },
        query: { resetNoteLinks },
      }),
    onSuccess: () => {
      onRemoved();
      if (userId === account.userId) account.feed.purgeProject(projectId);
      else void refetchMembership(account, projectId);
    },
  });
}
