import { CommonActions, type NavigationAction } from '@react-navigation/native';

import type { IconName } from '../components/Icon';
import type { TabName, WorkspaceRouteName } from './routes';

export interface TabDefinition {
  name: TabName;
  rootRouteName: WorkspaceRouteName;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: TabDefinition[] = [
  { name: 'HomeTab', rootRouteName: 'Home', icon: 'home-outline', activeIcon: 'home' },
  {
    name: 'ProjectsTab',
    rootRouteName: 'Projects',
    icon: 'briefcase-outline',
    activeIcon: 'briefcase',
  },
  {
    name: 'ChatTab',
    rootRouteName: 'Chat',
    icon: 'chatbubbles-outline',
    activeIcon: 'chatbubbles',
  },
  {
    name: 'DocsTab',
    rootRouteName: 'Docs',
    icon: 'document-text-outline',
    activeIcon: 'document-text',
  },
];

export function findTabByRootRoute(routeName: string): TabDefinition | undefined {
  return TABS.find((tab) => tab.rootRouteName === routeName);
}

/** A root route exists only in its own tab's stack, so navigating to it must select that tab. */
export function redirectToTab(action: NavigationAction): NavigationAction {
  if (action.type !== 'NAVIGATE') return action;
  const { name, params } = action.payload as { name: string; params?: object };
  const tab = findTabByRootRoute(name);
  return tab ? CommonActions.navigate(tab.name, { screen: name, params, pop: true }) : action;
}
