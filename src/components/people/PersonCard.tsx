import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { ItemType, Member, Workload } from '../../api/schema.gen';
import { sizes, spacing } from '../../theme';
import type { DateContext, DayKey } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { Avatar, Badge, Card, Icon, IconButton, Text, Touchable } from '../ui';
import { WEEK_GRID_INSET, WeekGrid } from './WeekGrid';

const itemCounts = [
  { type: 'task', field: 'taskCount', icon: 'checkmark-circle-outline' },
  { type: 'event', field: 'eventCount', icon: 'calendar-outline' },
  { type: 'note', field: 'noteCount', icon: 'document-text-outline' },
] as const;

interface PersonCardProps {
  projectId: string;
  member: Member;
  isViewer: boolean;
  /** Undefined until the counts have loaded. */
  workload: Workload | undefined;
  weekStart: DayKey;
  dateContext: DateContext;
  /** Set when the viewer may manage this member. */
  onManage?: () => void;
}

export function PersonCard({
  projectId,
  member,
  isViewer,
  workload,
  weekStart,
  dateContext,
  onManage,
}: PersonCardProps) {
  const navigation = useNavigation();
  const { userId, displayName } = member;

  function openItems(scope: { type?: ItemType; day?: DayKey } = {}) {
    navigation.navigate('AssignedItems', { projectId, userId, ...scope });
  }

  return (
    <Card role="group" aria-label={displayName} style={styles.card}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${displayName}, all assigned Taks`}
          onPress={() => openItems()}
          style={styles.person}
        >
          <View style={styles.avatar}>
            <Avatar user={{ id: userId, displayName }} size={36} />
          </View>
          <Text weight="semiBold" style={styles.name}>
            {isViewer ? `${displayName} (you)` : displayName}
          </Text>
        </Touchable>
        {member.role === 'owner' && <Badge label="Owner" />}
        {onManage && (
          <IconButton
            icon="ellipsis-horizontal"
            label={`Manage ${displayName}`}
            size={20}
            color="textSecondary"
            onPress={onManage}
          />
        )}
      </View>
      <View style={styles.counts}>
        {itemCounts.map(({ type, field, icon }) => (
          <Touchable key={type} onPress={() => openItems({ type })} style={styles.count}>
            <Icon name={icon} size={15} />
            <Text variant="metadata" color="textSecondary">
              {workload ? formatCount(workload[field], type) : `– ${type}s`}
            </Text>
          </Touchable>
        ))}
      </View>
      <WeekGrid
        personName={displayName}
        weekStart={weekStart}
        workloadDays={workload?.days ?? []}
        dateContext={dateContext}
        onDayPress={(day) => openItems({ day })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: WEEK_GRID_INSET, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  person: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  // Centers the avatar on the name and the counts together.
  avatar: { top: 10 },
  name: { flex: 1, minWidth: 0, marginVertical: spacing.xs },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginLeft: 48,
    marginTop: -spacing.md,
    // The row overlaps the one above it, whose controls must still receive touches.
    pointerEvents: 'box-none',
    marginBottom: -spacing.xs,
  },
  count: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
