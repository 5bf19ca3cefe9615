import { mapValues } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import type {
  Attachment,
  Conversation,
  DocPage,
  DocSpace,
  FieldDef,
  Member,
  Message,
  Project,
  Status,
  Task,
  User,
  Workspace,
} from '../api/generated';
import type { LocalFile } from '../device/DeviceServices';

export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const COLLEAGUE_ID = '00000000-0000-4000-8000-000000000002';
export const WORKSPACE_ID = '00000000-0000-4000-8000-000000000003';
export const PROJECT_ID = '00000000-0000-4000-8000-000000000004';
export const CONVERSATION_ID = '00000000-0000-4000-8000-000000000005';
export const SPACE_ID = '00000000-0000-4000-8000-000000000006';

export const STATUSES: Status[] = [
  { id: 'todo', name: 'To do', color: 'blue', order: 0 },
  { id: 'doing', name: 'Doing', color: 'yellow', order: 1 },
  { id: 'done', name: 'Done', color: 'green', order: 2 },
];

const CREATED_AT = '2027-01-04T09:00:00Z';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'maya@example.com',
    displayName: 'Maya Okafor',
    avatarUrl: null,
    hasPassword: true,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildWorkspace(overrides: Partial<Workspace> = {}): Workspace {
  return {
    id: WORKSPACE_ID,
    name: 'Acme Design',
    ownerId: USER_ID,
    timeZone: 'Europe/London',
    syncEpoch: 'first-epoch',
    role: 'owner',
    permissions: {
      canManageMembers: true,
      canManageWorkspace: true,
      canDeleteWorkspace: true,
      canCreateProjects: true,
      canUseChannels: true,
      canUseDocs: true,
    },
    memberCount: 2,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildGuestWorkspace(): Workspace {
  const permissions = mapValues(buildWorkspace().permissions, () => false);
  return buildWorkspace({ role: 'guest', ownerId: COLLEAGUE_ID, permissions });
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    userId: COLLEAGUE_ID,
    displayName: 'Jonas Lind',
    email: 'jonas@example.com',
    avatarUrl: null,
    role: 'member',
    joinedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: PROJECT_ID,
    workspaceId: WORKSPACE_ID,
    name: 'Launch',
    description: '',
    isPrivate: false,
    memberIds: [USER_ID, COLLEAGUE_ID],
    assignableUserIds: null,
    statuses: STATUSES,
    defaultView: 'kanban',
    archived: false,
    createdBy: USER_ID,
    updatedAt: CREATED_AT,
    conversationId: CONVERSATION_ID,
    revision: 1,
    taskCount: 0,
    completedTaskCount: 0,
    permissions: { canManage: true, canEditTasks: true },
    ...overrides,
  };
}

export function buildField(overrides: Partial<FieldDef> = {}): FieldDef {
  return {
    id: randomUUID(),
    projectId: PROJECT_ID,
    name: 'Estimate',
    type: 'number',
    options: [],
    order: 0,
    ...overrides,
  };
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: randomUUID(),
    projectId: PROJECT_ID,
    title: 'Write the press release',
    description: '',
    statusId: 'todo',
    assigneeIds: [],
    dueDate: null,
    priority: 'none',
    customValues: {},
    order: 1000,
    attachments: [],
    replyCount: 0,
    sourceMessageId: null,
    sourceConversationId: null,
    createdBy: USER_ID,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    completedAt: null,
    ...overrides,
  };
}

/** The default is the conversation of the default project. */
export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  return {
    id: CONVERSATION_ID,
    workspaceId: WORKSPACE_ID,
    kind: 'project',
    name: 'Launch',
    topic: '',
    projectId: PROJECT_ID,
    memberIds: [USER_ID, COLLEAGUE_ID],
    isPrivate: false,
    isMember: true,
    isMuted: false,
    hasGuests: false,
    lastMessageAt: null,
    lastMessage: null,
    revision: 1,
    unreadCount: 0,
    lastReadSequence: 0,
    permissions: { canPost: true, canManage: false, canLeave: false },
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    conversationId: CONVERSATION_ID,
    sequence: 1,
    kind: 'user',
    senderId: COLLEAGUE_ID,
    text: 'The press kit is ready',
    attachments: [],
    reactions: {},
    parentId: null,
    replyCount: 0,
    replySenderIds: [],
    lastReplyAt: null,
    taskReferences: [],
    pinnedAt: null,
    editedAt: null,
    deleted: false,
    sentAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    handle: id,
    url: `/uploads/${id}`,
    thumbnailUrl: null,
    width: null,
    height: null,
    name: 'Press kit.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 5_242_880,
    uploadedBy: COLLEAGUE_ID,
    uploadedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildLocalFile(overrides: Partial<LocalFile> = {}): LocalFile {
  return {
    id: randomUUID(),
    name: 'Plan.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 2048,
    ...overrides,
  };
}

export function buildDocSpace(overrides: Partial<DocSpace> = {}): DocSpace {
  return {
    id: SPACE_ID,
    workspaceId: WORKSPACE_ID,
    name: 'Handbook',
    icon: '📘',
    revision: 1,
    permissions: { canDelete: true },
    ...overrides,
  };
}

export function buildPage(overrides: Partial<DocPage> = {}): DocPage {
  return {
    id: randomUUID(),
    spaceId: SPACE_ID,
    parentId: null,
    title: 'Welcome',
    contentJson: JSON.stringify({ type: 'doc', content: [{ type: 'paragraph' }] }),
    order: 1000,
    updatedBy: COLLEAGUE_ID,
    updatedAt: CREATED_AT,
    version: 1,
    ...overrides,
  };
}
