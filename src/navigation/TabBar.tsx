import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StackActions } from '@react-navigation/native';
import { takeRightWhile } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUnreadTotal } from '../features/conversations/hooks/useUnreadTotal';
import { sizes, spacing, useTheme } from '../theme';
import type { TabName, WorkspaceRouteName } from './routes';
import { TabButton } from './TabButton';
import type { TabDefinition } from './tabs';
import { getFocusedRouteName, useNavigationBars } from './useNavigationBars';

/** The app bar opens these above whichever tab is selected, but they belong to none. */
const APP_BAR_ROUTE_NAMES: string[] = [
  'Search',
  'Notifications',
  'NotificationSettings',
  'Members',
  'WorkspaceSettings',
  'Profile',
] satisfies WorkspaceRouteName[];

/** The bottom tabs, which are a navigation rail in an expanded layout. */
export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: TabDefinition[] }): ReactNode {
  const { colors } = useTheme();
  const { tabBar } = useNavigationBars(getFocusedRouteName(state));
  const unreadCount = useUnreadTotal();
  if (!tabBar) return null;

  const selectedRoute = state.routes[state.index];
  const stackRouteNames = selectedRoute?.state?.routes.map((route) => route.name) ?? [];
  const appBarRouteCount = takeRightWhile(stackRouteNames, (name) =>
    APP_BAR_ROUTE_NAMES.includes(name),
  ).length;
  const activeTabName = appBarRouteCount === 0 ? selectedRoute?.name : undefined;

  function selectTab(tabName: TabName) {
    if (appBarRouteCount > 0) {
      navigation.dispatch({
        ...StackActions.pop(appBarRouteCount),
        target: selectedRoute?.state?.key,
      });
    }
    if (tabName === activeTabName) {
      // The tab's stack responds by returning to its root.
      navigation.emit({ type: 'tabPress', target: selectedRoute?.key, canPreventDefault: true });
    } else {
      navigation.navigate(tabName);
    }
  }

  return (
    <View
      role="tablist"
      style={[
        { backgroundColor: colors.surface, borderColor: colors.divider },
        tabBar === 'left'
          ? [styles.rail, { paddingLeft: insets.left }]
          : [styles.bottomBar, { paddingBottom: insets.bottom }],
      ]}
    >
      {tabs.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isActive={tab.name === activeTabName}
          badgeCount={tab.name === 'ChatTab' ? unreadCount : 0}
          onPress={() => selectTab(tab.name)}
          style={tabBar === 'left' ? styles.railButton : styles.bottomButton}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { gap: spacing.xs, paddingTop: spacing.sm, borderRightWidth: 1 },
  railButton: { width: sizes.railWidth - 1 },
  bottomBar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  bottomButton: { flex: 1, maxWidth: 136 },
});
