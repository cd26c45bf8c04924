import { useMutation } from '@tanstack/react-query';

import type { UpdateMeRequest } from '../../api/schema.gen';
import { confirmAction } from '../../stores/confirmation';
import { showSnackbar } from '../../stores/snackbar';
import { formatCount } from '../../utils/text';
import { useClosedDrafts } from '../drafts/useClosedDrafts';
import { useSessionActions } from '../session/useSessionActions';
import { useQueueState } from '../sync/useQueueState';
import { showErrorSnackbar } from '../ui/showErrorSnackbar';
import { useAccount } from '../useAccount';

export function useUpdateProfile() {
  const { api, queryClient } = useAccount();
  const { updateUser } = useSessionActions();

  return useMutation({
    mutationFn: async (body: UpdateMeRequest) => updateUser(await api.patch('/me', { body })),
    // The name is in member lists, and the time zone decides what is due today.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

/** Counts refused entries and drafts too, since each holds the only copy of its typed text. */
export function useUnsavedCount(): number {
  return useQueueState(({ entries }) => entries.length) + useClosedDrafts().length;
}

/** `signOut` warns first when it would discard changes that have not reached the server. */
export function useSignOut() {
  const unsavedCount = useUnsavedCount();
  const sessionActions = useSessionActions();
  const { mutate, isPending } = useMutation({
    mutationFn: () => sessionActions.signOut(),
    onError: showErrorSnackbar,
  });

  async function signOut() {
    const isConfirmed =
      unsavedCount === 0 ||
      (await confirmAction({
        title: `Sign out and lose ${formatCount(unsavedCount, 'change')}?`,
        message:
          'Changes that haven’t synced are only on this phone, and signing out deletes them. You can review them in Pending changes.',
        confirmLabel: 'Sign out',
        cancelLabel: 'Stay signed in',
        destructive: true,
      }));
    if (isConfirmed) mutate();
  }

  return { signOut, isSigningOut: isPending };
}

export function useDeleteAccount() {
  const { api } = useAccount();
  const { signOut } = useSessionActions();

  return useMutation({
    mutationFn: async () => {
      await api.delete('/me');
      await signOut();
      showSnackbar({ message: 'Your account was deleted.' });
    },
  });
}
