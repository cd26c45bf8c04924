import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { Platform, View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '../components/ui';
import { COMPACT_FONT_SCALE, createThemedStyles, radii, sizes } from '../theme';

const MAX_BADGE_COUNT = 99;
/** iOS has no trait for a tab, so VoiceOver would read one as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function createTabOptions(
  title: string,
  icon: IconName,
  activeIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? activeIcon : icon}
        size={23}
        color={focused ? 'accent' : 'textSecondary'}
      />
    ),
  };
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
        const isSelected = index === state.index;
        const unreadCount = Number(tabBarBadge ?? 0);

        function selectTab() {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name, route.params);
        }

        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-label={unreadCount > 0 ? `${title}, ${unreadCount} unread` : title}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            {tabBarIcon?.({ focused: isSelected, color: '', size: 0 })}
            <Text
              variant="badge"
              weight="medium"
              color={isSelected ? 'accent' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {title}
            </Text>
            {unreadCount > 0 && (
              <View style={styles.badge}>
                <Text variant="badge" color="chrome" align="center" allowFontScaling={false}>
                  {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.chrome },
  tab: { flex: 1, height: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: {
    position: 'absolute',
    top: 3,
    left: '52%',
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
}));
