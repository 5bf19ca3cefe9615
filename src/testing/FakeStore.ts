import { buildMember, buildUser, buildWorkspace, USER_ID } from './builders';

const LATEST_MESSAGE_COUNT = 200;
const MESSAGE_PAGE_SIZE = 50;

/** The rows behind `FakeApiClient` and `FakeSocket`. All scopes share one revision. */
export class FakeStore {
  revision = 1;
  deletedIds = [];
  user = buildUser();
  workspaces = [buildWorkspace()];
  members = [
    buildMember({
      userId: USER_ID,
      displayName: 'Maya Okafor',
      email: 'maya@example.com',
      role: 'owner',
    }),
    buildMember(),
  ];
  invites = [];
  projects = [];
  fields = [];
  tasks = [];
  conversations = [];
  messages = [];
  docSpaces = [];
  pages = [];
  notifications = [];

  constructor(rows: Partial<FakeStore> = {}) {
    Object.assign(this, rows);
  }

  findRow(tableName, id) {
    return this[tableName].find((row) => row.id === id);
  }

  listScopes(tableName) {
    return this[tableName].map((row) => ({ ...row, revision: this.revision }));
  }

  /** Inserts `row`, or merges it into the row with the same id. */
  saveRow(tableName, row) {
    const existingRow = this.findRow(tableName, row.id);
    this[tableName] = existingRow
      ? this[tableName].map((other) => (other === existingRow ? { ...existingRow, ...row } : other))
      : [...this[tableName], row];
    return { revision: ++this.revision };
  }

  setRowDeleted(id, isDeleted) {
    this.deletedIds = isDeleted
      ? [...this.deletedIds, id]
      : this.deletedIds.filter((deletedId) => deletedId !== id);
    return { revision: ++this.revision };
  }

  buildTaskChangeSet(projectId) {
    return {
      ...this.buildChangeSet('tasks', 'projectId', projectId),
      statuses: this.findRow('projects', projectId).statuses,
      fields: this.fields.filter((field) => field.projectId === projectId),
    };
  }

  buildMessageChangeSet(conversationId) {
    const changeSet = this.buildChangeSet('messages', 'conversationId', conversationId);
    return { ...changeSet, items: changeSet.items.slice(-LATEST_MESSAGE_COUNT), isSnapshot: false };
  }

  buildMessagePage({ parentId = null, before, after, around }) {
    const messages = this.messages.filter((message) => message.parentId === parentId);
    const splitSequence = after ? Number(after) + 1 : Number(before ?? around);
    const splitIndex = messages.filter(({ sequence }) => sequence < splitSequence).length;
    const startIndex = after ? splitIndex : Math.max(splitIndex - MESSAGE_PAGE_SIZE, 0);
    const endIndex = before ? splitIndex : splitIndex + MESSAGE_PAGE_SIZE;
    return {
      items: messages.slice(startIndex, endIndex),
      hasOlder: startIndex > 0,
      hasNewer: endIndex < messages.length,
    };
  }

  buildPageChangeSet(spaceId) {
    return this.buildChangeSet('pages', 'spaceId', spaceId);
  }

  private buildChangeSet(tableName, scopeColumn, scopeId) {
    const { revision, deletedIds } = this;
    const items = this[tableName].filter(
      (row) => row[scopeColumn] === scopeId && !deletedIds.includes(row.id),
    );
    return { scopeId, sinceRevision: 0, revision, items, deletedIds };
  }
}
