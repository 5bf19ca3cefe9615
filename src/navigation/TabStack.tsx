import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBannerContext, TabRootContext } from '../components/Screen';
import { OutboxBanner } from '../features/outbox/components/OutboxBanner';
import { AppBar } from './AppBar';
import type { WorkspaceRouteName } from './routes';
import { workspaceScreens } from './screens';
import { findTabByRootRoute } from './tabs';
import { useNavigationBars } from './useNavigationBars';

// ScreenTable has already checked each component against its route's parameters.
const Stack = createNativeStackNavigator();

/** A tab's root screen, and above it any screen that is not the root of another tab. */
export function TabStack({ rootRouteName }: { rootRouteName: WorkspaceRouteName }): ReactNode {
  const screens = Object.entries(workspaceScreens).filter(
    ([name]) => name === rootRouteName || !findTabByRootRoute(name),
  );
  return (
    <Stack.Navigator
      initialRouteName={rootRouteName}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ScreenLayout routeName={route.name}>{children}</ScreenLayout>
      )}
    >
      {screens.map(([name, getComponent]) => (
        <Stack.Screen key={name} name={name} getComponent={getComponent as () => ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

function ScreenLayout({
  routeName,
  children,
}: PropsWithChildren<{ routeName: string }>): ReactNode {
  const insets = useSafeAreaInsets();
  const { appBar, tabBar } = useNavigationBars(routeName);
  // Each bar covers the inset of its own edge.
  const remainingInsets = { ...insets, ...(appBar && { top: 0 }), ...(tabBar && { [tabBar]: 0 }) };

  return (
    <>
      {appBar === 'screen' && <AppBar />}
      <SafeAreaInsetsContext value={remainingInsets}>
        <TabRootContext value={findTabByRootRoute(routeName) !== undefined}>
          <ScreenBannerContext value={<OutboxBanner />}>{children}</ScreenBannerContext>
        </TabRootContext>
      </SafeAreaInsetsContext>
    </>
  );
}
