import type { NavigatorScreenParams } from '@react-navigation/native';

type ProjectParams = { projectId: string };
type PageParams = { spaceId: string; pageId: string };

/** The routes of every tab's stack. */
export type WorkspaceParamList = {
  Home: undefined;
  MyTasks: undefined;

  Projects: undefined;
  Project: ProjectParams & { taskId?: string };
  ProjectSettings: ProjectParams;
  ProjectStatuses: ProjectParams;
  ProjectMembers: ProjectParams;
  ProjectFields: ProjectParams;
  Automations: ProjectParams;
  DeletedTasks: ProjectParams;
  Task: ProjectParams & { taskId: string };

  Chat: { conversationId?: string } | undefined;
  Conversation: { conversationId: string; messageId?: string };
  Thread: { conversationId: string; parentId: string; messageId?: string };
  ConversationDetails: { conversationId: string };
  ChannelBrowser: undefined;

  Docs: Partial<PageParams> | undefined;
  Page: PageParams;
  PageEditor: PageParams & { parentId?: string; isNew?: boolean };
  PageHistory: PageParams;

  Search: undefined;
  Notifications: undefined;
  NotificationSettings: undefined;
  Members: { isInviting?: boolean; searchQuery?: string } | undefined;
  WorkspaceSettings: undefined;
  Profile: undefined;
  NoAccess: undefined;
};

export type WorkspaceRouteName = keyof WorkspaceParamList;

export type TabName = 'HomeTab' | 'ProjectsTab' | 'ChatTab' | 'DocsTab';

export type TabParamList = Record<TabName, NavigatorScreenParams<WorkspaceParamList> | undefined>;

/** The routes that precede an open workspace. */
export type EntryParamList = {
  SignIn: undefined;
  SignInLink: { token: string };
  RequestCode: { email: string; purpose: 'signUp' | 'resetPassword' };
  VerifyCode: { email: string };
  WorkspacePicker: undefined;
  Profile: undefined;
  NoAccess: undefined;
};

export type AppParamList = WorkspaceParamList & TabParamList & EntryParamList;

declare global {
  // React Navigation reads its route types from this namespace and interface.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppParamList {}
  }
}
