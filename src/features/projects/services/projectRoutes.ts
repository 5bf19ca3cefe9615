import type { IconName } from '../../../components/Icon';

/** The screens that configure a project. Each one's title is the translation `routes.<name>`. */
export const PROJECT_ROUTE_ICONS = {
  ProjectFields: 'options-outline',
  Automations: 'flash-outline',
  ProjectMembers: 'people-outline',
  ProjectStatuses: 'albums-outline',
  ProjectSettings: 'settings-outline',
  DeletedTasks: 'time-outline',
} as const satisfies Record<string, IconName>;

export type ProjectRouteName = keyof typeof PROJECT_ROUTE_ICONS;
