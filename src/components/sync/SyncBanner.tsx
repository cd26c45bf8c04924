import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useClosedDrafts } from '../../hooks/drafts/useClosedDrafts';
import { useQueueState } from '../../hooks/sync/useQueueState';
import { useAccount } from '../../hooks/useAccount';
import { formatCount } from '../../utils/text';
import { Banner } from '../ui';

/** The one notice about sync: the most urgent of them, or nothing while all is well. */
export function SyncBanner() {
  const navigation = useNavigation();
  const { status } = useAccount();
  const { isConnected, isServerReachable, storageProblem } = useStore(status);
  const { unsavedCount, waitingCount, isRetrying } = useQueueState(({ entries, isRetrying }) => {
    const pendingCount = entries.filter((entry) => entry.status === 'pending').length;
    return { waitingCount: pendingCount, unsavedCount: entries.length - pendingCount, isRetrying };
  });
  const draftCount = useClosedDrafts().length;
  const openPendingChanges = () => navigation.navigate('PendingChanges');
  const waitingAction =
    waitingCount > 0
      ? { label: `${waitingCount} waiting`, onPress: openPendingChanges }
      : undefined;

  if (unsavedCount > 0) {
    return (
      <Banner
        color="danger"
        icon="warning"
        message={`${formatCount(unsavedCount, 'change')} couldn’t be saved.`}
        action={{ label: 'Review', onPress: openPendingChanges }}
      />
    );
  }
  if (storageProblem === 'full') {
    const message = 'This phone is out of space. Free some up to keep working offline.';
    return <Banner color="warning" icon="warning" message={message} />;
  }
  if (storageProblem === 'unreadable') {
    return (
      <Banner
        icon="refresh"
        message="Your offline copy couldn’t be read, so it’s being downloaded again. Your changes are safe."
        action={{ label: 'OK', onPress: () => status.setState({ storageProblem: null }) }}
      />
    );
  }
  if (!isConnected) {
    const message = 'You’re offline. Changes sync later.';
    return <Banner icon="cloud-offline-outline" message={message} action={waitingAction} />;
  }
  if (!isServerReachable || isRetrying) {
    const message = 'Can’t reach Tercet. Trying again…';
    return <Banner icon="cloud-offline-outline" message={message} action={waitingAction} />;
  }
  if (draftCount > 0) {
    return (
      <Banner
        icon="create-outline"
        message={`You have ${formatCount(draftCount, 'unsaved draft')}.`}
        action={{ label: 'Review', onPress: openPendingChanges }}
      />
    );
  }
  return null;
}
