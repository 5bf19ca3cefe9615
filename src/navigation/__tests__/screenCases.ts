import { i18n } from '../../i18n';
import {
  buildAttachment,
  buildConversation,
  buildDocSpace,
  buildField,
  buildMessage,
  buildPage,
  buildProject,
  buildTask,
  buildUser,
  CONVERSATION_ID,
  PROJECT_ID,
  SPACE_ID,
  USER_ID,
} from '../../testing';
import { buildInvite } from '../../testing/buildInvite';
import { buildChannel } from '../../testing/conversationBuilders';
import { buildNotification } from '../../testing/notificationBuilders';

const attachments = [buildAttachment(), buildAttachment({ thumbnailUrl: '/thumbnail' })];
const task = buildTask({ assigneeIds: [USER_ID], dueDate: '2020-01-06', attachments });
const deletedTask = buildTask({ title: 'Book the venue', deletedAt: task.createdAt });
const message = buildMessage({
  attachments,
  reactions: { '👍': [USER_ID] },
  replyCount: 1,
  taskReferences: [{ projectId: PROJECT_ID, taskId: task.id }],
});
const reply = buildMessage({ sequence: 2, parentId: message.id, text: 'https://example.com' });
const page = buildPage();
const notification = buildNotification();

export const STORE_ROWS = {
  projects: [buildProject()],
  fields: [buildField()],
  tasks: [task, deletedTask],
  deletedIds: [deletedTask.id],
  conversations: [buildConversation(), buildChannel('general')],
  messages: [message, reply],
  docSpaces: [buildDocSpace()],
  pages: [page],
  notifications: [notification],
};

const automation = {
  id: 'automation',
  projectId: PROJECT_ID,
  enabled: true,
  trigger: { type: 'task_created', fieldId: null, toValue: null },
  condition: null,
  action: { type: 'set_status', fieldId: null, value: 'doing' },
  deletedNames: {},
  lastRunAt: null,
  lastError: null,
};

/** The responses that the default handlers of FakeApiClient lack. */
export const API_RESPONSES = {
  'GET /automations': { items: [automation] },
  'GET /docs/{pageId}/versions': { items: [page], nextCursor: null },
  'GET /docs/{pageId}/versions/{version}': page,
  'GET /workspaces/{workspaceId}/invites': { items: [buildInvite()] },
  'POST /auth/verify': new Promise(() => {}),
};

const signedOut = { isSignedIn: false };
const { email } = buildUser();
const projectParams = { projectId: PROJECT_ID };
const conversationParams = { conversationId: CONVERSATION_ID };
const pageParams = { spaceId: SPACE_ID, pageId: page.id };

/** For each screen, how to open it and a `text` that it shows once loaded. */
export const SCREEN_CASES = {
  FirstRun: {
    isRoute: false,
    options: { ...signedOut, isFirstRun: true },
    text: i18n.t('onboarding:slides.projects.title'),
  },
  SignIn: { options: signedOut, text: i18n.t('auth:tagline') },
  SignInLink: {
    options: signedOut,
    params: { token: 'link' },
    text: i18n.t('auth:link.verifying'),
  },
  RequestCode: {
    options: signedOut,
    params: { email, purpose: 'signUp' },
    text: i18n.t('auth:requestCode.signUp.hint'),
  },
  VerifyCode: { options: signedOut, params: { email }, text: i18n.t('auth:verifyCode.title') },
  ProfileSetup: {
    isRoute: false,
    options: { store: { user: buildUser({ displayName: '' }) } },
    text: i18n.t('profile:setup.title'),
  },
  NewPassword: { isRoute: false, text: i18n.t('profile:password.resetTitle') },
  WorkspacePicker: {
    options: { store: { workspaces: [], invites: [buildInvite()] } },
    text: 'Acme Design',
  },

  Home: { text: task.title },
  MyTasks: { text: task.title },

  Projects: { text: 'Launch' },
  Project: { params: projectParams, text: task.title },
  ProjectSettings: { params: projectParams, text: 'To do, Doing, Done' },
  ProjectStatuses: { params: projectParams, text: 'Doing' },
  ProjectMembers: { params: projectParams, text: 'Jonas Lind' },
  ProjectFields: { params: projectParams, text: 'Estimate' },
  Automations: { params: projectParams, text: 'When a task is created, move to Doing' },
  DeletedTasks: { params: projectParams, text: deletedTask.title },
  Task: { params: { ...projectParams, taskId: task.id }, text: 'Press kit.pdf' },

  Chat: { text: 'general' },
  Conversation: { params: conversationParams, text: message.text },
  Thread: { params: { ...conversationParams, parentId: message.id }, text: reply.text },
  ConversationDetails: { params: conversationParams, text: 'Jonas Lind' },
  ChannelBrowser: { text: 'general' },

  Docs: { text: page.title },
  Page: { params: pageParams, text: page.title },
  PageEditor: { params: pageParams, text: 'Save' },
  PageHistory: { params: pageParams, text: 'Current' },

  Search: { text: i18n.t('search:prompt.title') },
  Notifications: { text: notification.title },
  NotificationSettings: { text: i18n.t('notifications:settings.mention.label') },
  Members: { text: buildInvite().email },
  WorkspaceSettings: { text: /London/ },
  Profile: { text: email },
  NoAccess: { text: 'No access' },
};
