import { confirmAction } from '../../stores/confirmation';
import { describeTransparencySwitch } from '../../utils/projects/visibility';
import { useApi } from '../useApi';

/** Returns a function that asks before a private project becomes transparent. */
export function useConfirmTransparency(projectId: string): () => Promise<boolean> {
  const api = useApi();

  return async function confirmTransparency() {
    // The switch can be queued offline, so a missing count only changes the wording.
    const preview = await api
      .get('/projects/{id}/transparency-preview', { path: { id: projectId } })
      .catch(() => null);

    return confirmAction({
      title: 'Make this project transparent?',
      message: describeTransparencySwitch(preview?.revealedItemCount ?? null),
      confirmLabel: 'Make transparent',
    });
  };
}
