import { ProjectItemList } from '../../components/items/ProjectItemList';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { EmptyState, Header, Screen } from '../../components/ui';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { useMemberLookup } from '../../hooks/items/useMemberLookup';
import type { ScreenProps } from '../../navigation/types';
import { createAllDayValue, formatDay } from '../../utils/dates';

export function AssignedItemsScreen({ navigation, route }: ScreenProps<'AssignedItems'>) {
  const { projectId, userId, type, day } = route.params;
  const context = useDateContext();
  const [assignee] = useMemberLookup(projectId).getUsers([userId]);
  const dayLabel = day && formatDay(day, context, { weekday: 'long', month: 'long' });

  function createAssignedItem() {
    const dates = day && { dueAt: createAllDayValue(day), allDay: true };
    navigation.navigate('ItemEditor', {
      projectId,
      presetFields: { type, assigneeIds: [userId], ...dates },
    });
  }

  return (
    <Screen insetBottom>
      <Header
        title={assignee?.displayName}
        subtitle={dayLabel ?? (type ? `Assigned ${type}s` : 'Everything assigned')}
      />
      <SyncBanner />
      <ProjectItemList
        projectId={projectId}
        filter={{ assigneeId: userId, type: type && [type], from: day, to: day }}
        emptyState={
          <EmptyState
            inline
            drawing="people"
            title={day ? 'Nothing on this day' : `No ${type ?? 'Tak'}s assigned`}
            message="What you assign to this person appears here."
            action={{ label: `Assign a new ${type ?? 'task'}`, onPress: createAssignedItem }}
          />
        }
      />
    </Screen>
  );
}
