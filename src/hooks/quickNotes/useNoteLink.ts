import { setStringAsync } from 'expo-clipboard';
import { getRandomValues } from 'expo-crypto';

import type { QuickNote } from '../../api/schema.gen';
import { useServices } from '../../services/ServicesContext';
import { confirmAction } from '../../stores/confirmation';
import { showSnackbar } from '../../stores/snackbar';
import type { SharingPatch } from '../../utils/quickNotes/localNote';
import { getNoteTitle } from '../../utils/quickNotes/noteLabels';

const SHARE_TOKEN_BYTES = 32;
/** Short, since the message covers the sheet's Share button. */
const CONFIRMATION_DURATION_MS = 2000;

function createShareToken(): string {
  const bytes = getRandomValues(new Uint8Array(SHARE_TOKEN_BYTES));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** The device makes the token, so a link can be shared before the server has heard of it. */
export function useNoteLink(
  note: QuickNote,
  updateSharing: (patch: SharingPatch) => Promise<void>,
) {
  const { apiUrl, shareLink } = useServices();
  const currentToken = note.viewScope === 'link' ? note.shareToken : undefined;

  /** Applies `patch` with the link turned on, and resolves with the link's token. */
  async function enableLink(patch: SharingPatch = {}): Promise<string> {
    const shareToken = currentToken ?? createShareToken();
    await updateSharing(currentToken ? patch : { ...patch, viewScope: 'link', shareToken });
    return shareToken;
  }

  /** Asks before turning the link on, and resolves with undefined if the user declines. */
  async function requestUrl(): Promise<string | undefined> {
    if (currentToken) return `${apiUrl}/n/${currentToken}`;
    const isConfirmed = await confirmAction({
      title: 'Share with a link?',
      message:
        'Anyone who has the link, and everyone in the project, will be able to read this note. You can turn the link off at any time.',
      confirmLabel: 'Turn on link',
    });
    return isConfirmed ? `${apiUrl}/n/${await enableLink()}` : undefined;
  }

  return {
    enableLink,

    async shareUrl(): Promise<void> {
      const url = await requestUrl();
      if (url) await shareLink(url, getNoteTitle(note));
    },

    async copyUrl(): Promise<void> {
      const url = await requestUrl();
      if (!url) return;
      await setStringAsync(url);
      showSnackbar({ message: 'Link copied', durationMs: CONFIRMATION_DURATION_MS });
    },

    async resetLink(): Promise<void> {
      const isConfirmed = await confirmAction({
        title: 'Reset the link?',
        message:
          'The old link will stop working for everyone who has it, and you’ll get a new one.',
        confirmLabel: 'Reset',
        destructive: true,
      });
      if (!isConfirmed) return;
      await updateSharing({ shareToken: createShareToken() });
      showSnackbar({ message: 'New link ready to share', durationMs: CONFIRMATION_DURATION_MS });
    },
  };
}
