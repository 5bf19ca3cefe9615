import { AutomationsScreen } from '../../features/automations/screens/AutomationsScreen';
import { ProjectFieldsScreen } from '../../features/fields/screens/ProjectFieldsScreen';
import { ProjectListScreen } from '../../features/projects/screens/ProjectListScreen';
import { ProjectMembersScreen } from '../../features/projects/screens/ProjectMembersScreen';
import { ProjectSettingsScreen } from '../../features/projects/screens/ProjectSettingsScreen';
import { ProjectStatusesScreen } from '../../features/projects/screens/ProjectStatusesScreen';
import type { ScreenTable } from '../routes';

export const projectScreens = {
  Projects: ProjectListScreen,
  ProjectSettings: ProjectSettingsScreen,
  ProjectStatuses: ProjectStatusesScreen,
  ProjectMembers: ProjectMembersScreen,
  ProjectFields: ProjectFieldsScreen,
  Automations: AutomationsScreen,
} satisfies ScreenTable;
