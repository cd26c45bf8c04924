import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';

import type { Item } from '../../api/schema.gen';
import { useItemActions } from '../../hooks/items/useItemActions';
import { useMemberLookup } from '../../hooks/items/useMemberLookup';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { RETURN_IF_OPEN } from '../../navigation/returnIfOpen';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { getStatusActionLabel, isDone, isMarkedBy } from '../../utils/items/status';
import { AvatarStack, Icon, Text, Touchable } from '../ui';
import { ITEM_TYPE_ICONS } from './itemIcons';
import { ItemMetadata, type ItemMetadataProps } from './ItemMetadata';
import { ScheduleSheet } from './pickers/ScheduleSheet';
import { SwipeActions } from './SwipeActions';

const LEADING_WIDTH = 52;

function Assignees({ projectId, userIds }: { projectId: string; userIds: string[] }) {
  const { getUsers } = useMemberLookup(projectId);
  return <AvatarStack users={getUsers(userIds)} />;
}

export const ItemRow = memo(function ItemRow(props: ItemMetadataProps) {
  const { item } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const { markItem, rescheduleItem } = useItemActions();
  const viewerId = useCurrentUser().id;
  const isMarked = isMarkedBy(item, viewerId);
  // A list across projects is the viewer's own day, where their avatar would be on most rows.
  const visibleAssigneeIds = props.projectName
    ? item.assigneeIds.filter((id) => id !== viewerId)
    : item.assigneeIds;
  // Holds the item itself, since the list may recycle this row while the sheet is open.
  const [itemToReschedule, setItemToReschedule] = useState<Item | null>(null);

  const isCompleted = item.status === 'completed';
  const hasCheckbox = item.type === 'task' || isCompleted;
  const statusActionLabel = getStatusActionLabel(item.type, isMarked);
  const toggleStatus = () => void markItem(item, !isMarked);
  const openScheduleSheet = () => setItemToReschedule(item);

  return (
    <SwipeActions
      leading={{
        label: statusActionLabel,
        icon: isMarked ? 'arrow-undo' : 'checkmark',
        color: 'success',
        onSwipe: toggleStatus,
      }}
      trailing={{
        label: 'Reschedule',
        icon: 'calendar-outline',
        color: 'warning',
        onSwipe: openScheduleSheet,
      }}
    >
      <View style={styles.row}>
        <Touchable
          feedback="highlight"
          accessibilityHint={`Opens the ${item.type}`}
          accessibilityActions={[
            { name: 'toggleStatus', label: statusActionLabel },
            { name: 'reschedule', label: 'Reschedule' },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'reschedule' ? openScheduleSheet() : toggleStatus()
          }
          onPress={() =>
            navigation.navigate(
              'ItemDetail',
              { projectId: item.projectId, itemId: item.id },
              RETURN_IF_OPEN,
            )
          }
          style={styles.content}
        >
          {!hasCheckbox && (
            <View style={styles.leading}>
              <Icon {...ITEM_TYPE_ICONS[item.type]} />
            </View>
          )}
          <View style={styles.lines}>
            <Text
              numberOfLines={2}
              weight={item.status === 'unread' ? 'semiBold' : undefined}
              color={isDone(item) ? 'textSecondary' : 'text'}
              style={isCompleted && styles.completedTitle}
            >
              {item.title}
            </Text>
            <ItemMetadata {...props} />
          </View>
          {visibleAssigneeIds.length > 0 && (
            <Assignees projectId={item.projectId} userIds={visibleAssigneeIds} />
          )}
        </Touchable>
        {hasCheckbox && (
          <Touchable
            role="checkbox"
            aria-label={`Complete ${item.title}`}
            aria-checked={isCompleted}
            onPress={toggleStatus}
            style={styles.leading}
          >
            <Icon
              name={isCompleted ? 'checkmark-circle' : 'ellipse-outline'}
              color={isCompleted ? 'success' : 'textSecondary'}
              size={24}
            />
          </Touchable>
        )}
      </View>
      {itemToReschedule && (
        <ScheduleSheet
          item={itemToReschedule}
          onChange={(schedule) => void rescheduleItem(itemToReschedule, schedule)}
          onClose={() => setItemToReschedule(null)}
        />
      )}
    </SwipeActions>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  content: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: LEADING_WIDTH,
    paddingRight: spacing.gutter,
    paddingVertical: 10,
  },
  leading: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: LEADING_WIDTH,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
  },
  lines: { flex: 1, gap: 2 },
  completedTitle: { textDecorationLine: 'line-through' },
}));
