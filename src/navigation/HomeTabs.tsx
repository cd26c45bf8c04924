import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useUnreadCount } from '../hooks/inbox/useUnreadCount';
import { FocusScreen } from '../views/focus/FocusScreen';
import { InboxScreen } from '../views/inbox/InboxScreen';
import { ProjectsScreen } from '../views/projects/ProjectsScreen';
import { createTabOptions, TabBar } from './TabBar';
import type { HomeTabRoutes } from './types';

const Tabs = createBottomTabNavigator<HomeTabRoutes>();

export function HomeTabs() {
  const unreadCount = useUnreadCount();

  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen
        name="Projects"
        component={ProjectsScreen}
        options={createTabOptions('Projects', 'albums-outline', 'albums')}
      />
      <Tabs.Screen
        name="Focus"
        component={FocusScreen}
        options={createTabOptions('Focus', 'sunny-outline', 'sunny')}
      />
      <Tabs.Screen
        name="Inbox"
        component={InboxScreen}
        options={{
          ...createTabOptions('Inbox', 'notifications-outline', 'notifications'),
          tabBarBadge: unreadCount,
        }}
      />
    </Tabs.Navigator>
  );
}
