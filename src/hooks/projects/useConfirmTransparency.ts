import { useNavigation } from '@react-navigation/native';

import { confirmAction } from '../../stores/confirmation';
import { describeTransparencySwitch } from '../../utils/projects/visibility';
import { useApi } from '../useApi';

/** Returns a function that asks before a private project becomes transparent. */
export function useConfirmTransparency(projectId: string): () => Promise<boolean> {
  const api = useApi();
  const navigation = useNavigation();

  return async function confirmTransparency() {
    // The switch can be queued offline, so a missing count only changes the wording.
    const preview = await api
      .get('/projects/{id}/transparency-preview', { path: { id: projectId } })
      .catch(() => null);
    // The user can cancel the form while the request is slow.
    if (!navigation.isFocused()) return false;

    return confirmAction({
      title: 'Make this project transparent?',
      message: describeTransparencySwitch(preview?.revealedItemCount ?? null),
      confirmLabel: 'Make transparent',
    });
  };
}
