import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useProjectId } from '../hooks/projects/useProjectId';
import { CalendarScreen } from '../views/calendar/CalendarScreen';
import { ItemsScreen } from '../views/items/ItemsScreen';
import { PeopleScreen } from '../views/people/PeopleScreen';
import { QuickNotesScreen } from '../views/quickNotes/QuickNotesScreen';
import { createTabOptions, TabBar } from './TabBar';

type ProjectTabRoutes = Record<
  'Items' | 'Calendar' | 'QuickNotes' | 'People',
  { projectId: string }
>;

const Tabs = createBottomTabNavigator<ProjectTabRoutes>();

export function ProjectTabs() {
  const params = { projectId: useProjectId() };

  // Without a back behavior, Android's back button leaves the project from any tab.
  return (
    <Tabs.Navigator backBehavior="none" tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="Items"
        component={ItemsScreen}
        initialParams={params}
        options={createTabOptions('Items', 'checkbox-outline', 'checkbox')}
      />
      <Tabs.Screen
        name="Calendar"
        component={CalendarScreen}
        initialParams={params}
        options={createTabOptions('Calendar', 'calendar-outline', 'calendar')}
      />
      <Tabs.Screen
        name="QuickNotes"
        component={QuickNotesScreen}
        initialParams={params}
        options={createTabOptions('Quick notes', 'document-text-outline', 'document-text')}
      />
      <Tabs.Screen
        name="People"
        component={PeopleScreen}
        initialParams={params}
        options={createTabOptions('People', 'people-outline', 'people')}
      />
    </Tabs.Navigator>
  );
}
