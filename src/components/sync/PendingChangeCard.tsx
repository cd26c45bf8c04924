import { useUploadProgress } from '../../hooks/sync/useUploadProgress';
import { showErrorSnackbar } from '../../hooks/ui/showErrorSnackbar';
import { useAccount } from '../../hooks/useAccount';
import type { EntryStatus, QueueEntry } from '../../offline/queue/QueueEntry';
import type { ColorName } from '../../theme';
import { formatCount } from '../../utils/text';
import { confirmAction, ProgressBar, Text, type IconName } from '../ui';
import { ChangeCard } from './ChangeCard';

const STATUS_ICONS: Record<EntryStatus, { name: IconName; color: ColorName }> = {
  pending: { name: 'cloud-upload-outline', color: 'textSecondary' },
  blocked: { name: 'pause-circle-outline', color: 'warning' },
  failed: { name: 'warning-outline', color: 'warning' },
  refused: { name: 'close-circle-outline', color: 'danger' },
};

interface PendingChangeCardProps {
  entry: QueueEntry;
  projectName?: string;
}

export function PendingChangeCard({ entry, projectName }: PendingChangeCardProps) {
  const { queue } = useAccount();
  const uploadProgress = useUploadProgress(entry.variables.id);
  const { summary, typedText } = queue.describeEntry(entry);
  const { status, sequence } = entry;
  const reason = status === 'blocked' ? 'Waiting for an earlier change that failed.' : entry.reason;

  async function discardEntry() {
    const orphanCount = queue.getOrphans(entry).length;
    const orphanNote =
      orphanCount > 0 ? `, along with ${formatCount(orphanCount, 'related change')}` : '';
    const isConfirmed =
      (status === 'refused' && !typedText) ||
      (await confirmAction({
        title: 'Discard this change?',
        message: `It will be removed from this phone${orphanNote}. You can’t undo this.`,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep',
        destructive: true,
      }));
    if (isConfirmed) await queue.discard(sequence);
  }

  return (
    <ChangeCard
      icon={STATUS_ICONS[status]}
      summary={summary}
      projectName={projectName}
      changedAt={entry.queuedAt}
      copyableText={status === 'pending' ? undefined : typedText}
      action={
        status === 'failed' ? { label: 'Retry', onPress: () => queue.retry(sequence) } : undefined
      }
      onDiscard={() => discardEntry().catch(showErrorSnackbar)}
    >
      {reason && (
        <Text variant="secondary" color={STATUS_ICONS[status].color}>
          {reason}
        </Text>
      )}
      {uploadProgress !== undefined && <ProgressBar progress={uploadProgress} label="Upload" />}
    </ChangeCard>
  );
}
