import { MembersScreen } from '../../features/members/screens/MembersScreen';
import { ProfileScreen } from '../../features/profile/screens/ProfileScreen';
import { WorkspaceSettingsScreen } from '../../features/workspaces/screens/WorkspaceSettingsScreen';
import { NoAccessScreen } from '../NoAccessScreen';
import type { ScreenTable } from '../routes';

export const accountScreens = {
  Members: MembersScreen,
  NoAccess: NoAccessScreen,
  Profile: ProfileScreen,
  WorkspaceSettings: WorkspaceSettingsScreen,
} satisfies ScreenTable;
