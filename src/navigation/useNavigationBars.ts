import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';

import { useLayout } from '../theme';
import type { WorkspaceRouteName } from './routes';
import { findTabByRootRoute } from './tabs';

/** On a phone, a composer takes the tab bar's position on these routes. */
const COMPOSER_ROUTE_NAMES: string[] = [
  'Conversation',
  'Thread',
  'Task',
] satisfies WorkspaceRouteName[];

interface NavigationBars {
  /** A `window` app bar stays in position; a `screen` one moves with its screen. */
  appBar: 'window' | 'screen' | null;
  tabBar: 'left' | 'bottom' | null;
}

/** Returns undefined while the selected tab's stack has not left its root. */
export function getFocusedRouteName(tabState: NavigationState): string | undefined {
  const tabRoute = tabState.routes[tabState.index];
  return tabRoute && getFocusedRouteNameFromRoute(tabRoute);
}

/** Returns the bars around `routeName`, which defaults to a tab's root, in the current window. */
export function useNavigationBars(routeName = 'Home'): NavigationBars {
  const { isCompact, isExpanded, isShort } = useLayout();

  if (routeName === 'PageEditor') return { appBar: null, tabBar: null };
  const tabBar = isExpanded ? 'left' : 'bottom';
  if (!isCompact && !isShort) return { appBar: 'window', tabBar };
  return {
    appBar: findTabByRootRoute(routeName) ? 'screen' : null,
    tabBar: COMPOSER_ROUTE_NAMES.includes(routeName) ? null : tabBar,
  };
}
