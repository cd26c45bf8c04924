import { StyleSheet, View } from 'react-native';

import type { Item } from '../../api/schema.gen';
import { useDateContext } from '../../hooks/dates/useDateContext';
import type { Local } from '../../offline/types';
import { formatSchedule, type DayKey } from '../../utils/dates';
import { findProvider } from '../../utils/items/externalRefs';
import { formatFrequency } from '../../utils/items/recurrence';
import { getDateTone } from '../../utils/items/status';
import { formatCount } from '../../utils/text';
import { MetadataLabel, SyncStateLabel } from './MetadataLabel';
import { TagLabels } from './TagLabels';

export interface ItemMetadataProps {
  item: Local<Item>;
  /** Shown instead of the tags, in lists that span projects. */
  projectName?: string;
  projectColor?: string;
  /** The day that the section header already names. */
  impliedDay?: DayKey;
}

/** The line under a row's title. */
export function ItemMetadata({ item, projectName, projectColor, impliedDay }: ItemMetadataProps) {
  const dateContext = useDateContext();
  const { checklist, commentCount, attachmentCount, recurrence } = item;
  const schedule = formatSchedule(item, dateContext, impliedDay);
  const checkedCount = checklist.filter((entry) => entry.done).length;
  const providerIcon = findProvider(item.externalRefs[0]?.kind)?.icon;

  return (
    <View style={styles.line}>
      {item.status === 'unread' && <MetadataLabel emphasized text="Unread" color="note" />}
      {item.status === 'read' && <MetadataLabel emphasized text="Read" />}
      {item.pinned && <MetadataLabel icon="pin-outline" text="Pinned" />}
      {schedule && (
        <MetadataLabel emphasized text={schedule} color={getDateTone(item, dateContext)} />
      )}
      {recurrence && <MetadataLabel icon="repeat" text={formatFrequency(recurrence)} />}
      {checklist.length > 0 && (
        <MetadataLabel
          icon="list-outline"
          text={`${checkedCount}/${checklist.length}`}
          label={`${checkedCount} of ${checklist.length} steps done`}
        />
      )}
      {commentCount > 0 && (
        <MetadataLabel
          icon="chatbubble-outline"
          text={commentCount}
          label={formatCount(commentCount, 'comment')}
        />
      )}
      {!!projectName && (
        <View style={styles.project}>
          <MetadataLabel dotColor={projectColor} text={projectName} />
        </View>
      )}
      {!projectName && item.tagIds.length > 0 && (
        <TagLabels projectId={item.projectId} tagIds={item.tagIds} />
      )}
      {attachmentCount > 0 && (
        <MetadataLabel
          icon="attach"
          text={attachmentCount}
          label={formatCount(attachmentCount, 'attachment')}
        />
      )}
      {providerIcon && !item.syncState && <MetadataLabel icon={providerIcon} text="Synced" />}
      <SyncStateLabel syncState={item.syncState} />
    </View>
  );
}

const styles = StyleSheet.create({
  project: { maxWidth: '55%' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10, rowGap: 2 },
});
