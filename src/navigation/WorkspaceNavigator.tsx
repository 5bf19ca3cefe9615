import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';

import { useWorkspace } from '../contexts/WorkspaceContext';
import { FailedSaveHandler } from '../features/docs/components/FailedSaveHandler';
import { useLayout } from '../theme';
import { AppBar } from './AppBar';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { redirectToTab, TABS } from './tabs';
import { TabStack } from './TabStack';
import { getFocusedRouteName, useNavigationBars } from './useNavigationBars';

const Tab = createBottomTabNavigator<TabParamList>();

export function WorkspaceNavigator(): ReactNode {
  const { isExpanded } = useLayout();
  const { canUseDocs } = useWorkspace().permissions;
  const tabs = TABS.filter((tab) => tab.name !== 'DocsTab' || canUseDocs);

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: isExpanded ? 'left' : 'bottom' }}
      layout={({ state, children }) => <WindowLayout state={state}>{children}</WindowLayout>}
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
      UNSTABLE_router={(router) => ({
        getStateForAction: (state, action, options) =>
          router.getStateForAction(state, redirectToTab(action) as typeof action, options),
      })}
    >
      {tabs.map((tab) => (
        <Tab.Screen key={tab.name} name={tab.name}>
          {() => <TabStack rootRouteName={tab.rootRouteName} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

function WindowLayout({
  state,
  children,
}: PropsWithChildren<{ state: NavigationState }>): ReactNode {
  const routeName = getFocusedRouteName(state);
  const { appBar } = useNavigationBars(routeName);
  return (
    <>
      {appBar === 'window' && <AppBar isSearchOpen={routeName === 'Search'} />}
      {children}
      <FailedSaveHandler />
    </>
  );
}
