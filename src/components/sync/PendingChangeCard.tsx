import { View } from 'react-native';

import { useNow } from '../../hooks/dates/useNow';
import { useUploadProgress } from '../../hooks/sync/useUploadProgress';
import { showErrorSnackbar } from '../../hooks/ui/showErrorSnackbar';
import { useAccount } from '../../hooks/useAccount';
import type { EntryStatus, QueueEntry } from '../../offline/queue/QueueEntry';
import { createThemedStyles, radii, spacing, type ColorName } from '../../theme';
import { copyText } from '../../utils/copyText';
import { formatTimeAgo } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { Card, confirmAction, Icon, ProgressBar, Text, TextButton, type IconName } from '../ui';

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
  const styles = useStyles();
  const { queue } = useAccount();
  const nowMs = useNow();
  const uploadProgress = useUploadProgress(entry.variables.id);
  const { summary, typedText } = queue.describeEntry(entry);
  const { status, sequence } = entry;
  const reason = status === 'blocked' ? 'Waiting for an earlier change that failed.' : entry.reason;
  const copyableText = status === 'pending' ? undefined : typedText;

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
    <Card style={styles.card}>
      <Icon {...STATUS_ICONS[status]} />
      <View style={styles.content}>
        <Text weight="medium" numberOfLines={3}>
          {summary}
        </Text>
        <Text variant="metadata" color="textSecondary">
          {[projectName, formatTimeAgo(entry.queuedAt, nowMs)].filter(Boolean).join(' · ')}
        </Text>
        {reason && (
          <Text variant="secondary" color={STATUS_ICONS[status].color}>
            {reason}
          </Text>
        )}
        {uploadProgress !== undefined && <ProgressBar progress={uploadProgress} label="Upload" />}
        {copyableText && (
          <View style={styles.typedText}>
            <Text variant="secondary" numberOfLines={6} selectable>
              {copyableText}
            </Text>
          </View>
        )}
        <View style={styles.actions}>
          {status === 'failed' && (
            <TextButton label="Retry" onPress={() => queue.retry(sequence)} />
          )}
          {copyableText && <TextButton label="Copy text" onPress={() => copyText(copyableText)} />}
          <TextButton
            label="Discard"
            color="danger"
            onPress={() => discardEntry().catch(showErrorSnackbar)}
          />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.md,
    padding: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  content: { flex: 1, gap: spacing.xs },
  typedText: {
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
}));
