import { buildMember, buildUser, buildWorkspace, USER_ID } from './builders';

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
    return {
      ...this.buildChangeSet('messages', 'conversationId', conversationId),
      isSnapshot: false,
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
