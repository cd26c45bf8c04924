import { Share } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useCalendarFeed } from '../../hooks/transfer/useCalendarFeed';
import { copyText } from '../../utils/copyText';
import { runReportingErrors } from '../../utils/runReportingErrors';
import { confirmAction, ListRow, SkeletonRows, SwitchRow, TextButton } from '../ui';

export function CalendarFeedRows({ projectId }: { projectId: string }) {
  const { url, isLoading, error, refreshData, isUpdating, resetFeed, deleteFeed } =
    useCalendarFeed(projectId);
  const isOnline = useIsOnline();
  const isDisabled = !isOnline || isUpdating;

  async function confirmReset() {
    const isConfirmed = await confirmAction({
      title: 'Reset the link?',
      message: 'Calendars that use the current link stop updating until you give them the new one.',
      confirmLabel: 'Reset link',
      destructive: true,
    });
    if (isConfirmed) resetFeed();
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Turn off the feed?',
      message: 'The link stops working for good. Turning the feed on again makes a new one.',
      confirmLabel: 'Turn off',
      destructive: true,
    });
    if (isConfirmed) deleteFeed();
  }

  if (isLoading) return <SkeletonRows rowCount={1} />;
  if (error && isOnline) {
    return (
      <ListRow
        title="The feed didn’t load"
        subtitle={getErrorMessage(error)}
        trailing={<TextButton label="Retry" onPress={refreshData} />}
      />
    );
  }

  return (
    <>
      <SwitchRow
        icon="calendar-outline"
        label="Show in my calendar app"
        subtitle={
          isOnline
            ? 'A private link that any calendar can subscribe to. Anyone who has it can read the events and due dates that you see.'
            : 'Needs a connection.'
        }
        checked={!!url}
        disabled={isDisabled}
        onChange={(isOn) => (isOn ? resetFeed() : confirmDeletion())}
      />
      {url && (
        <>
          <ListRow
            icon="copy-outline"
            title="Copy link"
            subtitle={url}
            trailing={null}
            onPress={() => copyText(url, 'Link copied')}
          />
          <ListRow
            icon="share-outline"
            title="Share link"
            trailing={null}
            onPress={() => runReportingErrors(Share.share({ message: url }))}
          />
          <ListRow
            icon="refresh-outline"
            title="Reset link"
            trailing={null}
            disabled={isDisabled}
            onPress={confirmReset}
          />
        </>
      )}
    </>
  );
}
