import type { ComponentType } from 'react';

import { AutomationsScreen } from '../features/automations/screens/AutomationsScreen';
import { ChannelBrowserScreen } from '../features/conversations/screens/ChannelBrowserScreen';
import { ChatScreen } from '../features/conversations/screens/ChatScreen';
import { ConversationDetailsScreen } from '../features/conversations/screens/ConversationDetailsScreen';
import { ConversationScreen } from '../features/conversations/screens/ConversationScreen';
import { ThreadScreen } from '../features/conversations/screens/ThreadScreen';
import { DocsScreen } from '../features/docs/screens/DocsScreen';
import { PageEditorScreen } from '../features/docs/screens/PageEditorScreen';
import { PageHistoryScreen } from '../features/docs/screens/PageHistoryScreen';
import { PageScreen } from '../features/docs/screens/PageScreen';
import { ProjectFieldsScreen } from '../features/fields/screens/ProjectFieldsScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { MyTasksScreen } from '../features/home/screens/MyTasksScreen';
import { MembersScreen } from '../features/members/screens/MembersScreen';
import { NotificationSettingsScreen } from '../features/notifications/screens/NotificationSettingsScreen';
import { NotificationsScreen } from '../features/notifications/screens/NotificationsScreen';
import { ProfileScreen } from '../features/profile/screens/ProfileScreen';
import { ProjectListScreen } from '../features/projects/screens/ProjectListScreen';
import { ProjectMembersScreen } from '../features/projects/screens/ProjectMembersScreen';
import { ProjectSettingsScreen } from '../features/projects/screens/ProjectSettingsScreen';
import { ProjectStatusesScreen } from '../features/projects/screens/ProjectStatusesScreen';
import { SearchScreen } from '../features/search/screens/SearchScreen';
import { DeletedTasksScreen } from '../features/tasks/screens/DeletedTasksScreen';
import { SingleTaskScreen } from '../features/taskDetail/screens/SingleTaskScreen';
import { ProjectViewsScreen } from '../features/views/screens/ProjectViewsScreen';
import { WorkspaceSettingsScreen } from '../features/workspaces/screens/WorkspaceSettingsScreen';
import { NoAccessScreen } from './NoAccessScreen';
import type { WorkspaceParamList, WorkspaceRouteName } from './routes';

type ScreenTable = {
  [Name in WorkspaceRouteName]: () => ComponentType<{
    route: { params: WorkspaceParamList[Name] };
  }>;
};

/** With inline requires, a screen's modules are evaluated when its getter is first called. */
export const workspaceScreens: ScreenTable = {
  Home: () => HomeScreen,
  MyTasks: () => MyTasksScreen,
  Projects: () => ProjectListScreen,
  Project: () => ProjectViewsScreen,
  ProjectSettings: () => ProjectSettingsScreen,
  ProjectStatuses: () => ProjectStatusesScreen,
  ProjectMembers: () => ProjectMembersScreen,
  ProjectFields: () => ProjectFieldsScreen,
  Automations: () => AutomationsScreen,
  DeletedTasks: () => DeletedTasksScreen,
  Task: () => SingleTaskScreen,
  Chat: () => ChatScreen,
  Conversation: () => ConversationScreen,
  Thread: () => ThreadScreen,
  ConversationDetails: () => ConversationDetailsScreen,
  ChannelBrowser: () => ChannelBrowserScreen,
  Docs: () => DocsScreen,
  Page: () => PageScreen,
  PageEditor: () => PageEditorScreen,
  PageHistory: () => PageHistoryScreen,
  Search: () => SearchScreen,
  Notifications: () => NotificationsScreen,
  NotificationSettings: () => NotificationSettingsScreen,
  Members: () => MembersScreen,
  WorkspaceSettings: () => WorkspaceSettingsScreen,
  Profile: () => ProfileScreen,
  NoAccess: () => NoAccessScreen,
};
