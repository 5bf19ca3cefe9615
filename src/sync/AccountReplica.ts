import { partition } from 'es-toolkit';

import { ApiError } from '../api/ApiError';
import type { ServerEvent, Workspace } from '../api/generated';
import { updateListedConversation } from './lists/conversationList';
import { getListQueryOptions, type ListName, refreshList } from './lists/listQueries';
import { ListReplica } from './lists/ListReplica';
import type { SyncEnvironment } from './SyncEnvironment';
import { getWorkspaceKeyPrefix, WorkspaceReplica, WORKSPACES_KEY_PREFIX } from './WorkspaceReplica';

const LIST_NAME_BY_COLLECTION = {
  tasks: 'projects',
  messages: 'conversations',
  pages: 'docSpaces',
} satisfies Record<string, ListName>;

/** The device's copy of everything that one user may read, and the router of server events. */
export class AccountReplica {
  private workspaceReplicas: WorkspaceReplica[] = [];
  private readonly workspaceList;
  private readonly inviteList;

  constructor(
    private readonly environment: SyncEnvironment,
    private readonly onSyncEpochChanged: (workspaceId: string) => void,
  ) {
    this.inviteList = new ListReplica(environment, getListQueryOptions('invites'), 'lists/invites');
    this.workspaceList = new ListReplica(
      environment,
      getListQueryOptions('workspaces'),
      'lists/workspaces',
      (workspaces) => this.syncWorkspaces(workspaces),
    );
  }

  /** Reads the stored lists into memory, so that the first screen renders without a request. */
  async load(): Promise<void> {
    await this.environment.storage.loadRevisions();
    await Promise.all([this.workspaceList.load(), this.inviteList.load()]);
    this.workspaceReplicas = (this.workspaceList.getItems() ?? []).map(
      (workspace) => new WorkspaceReplica(this.environment, workspace),
    );
    await Promise.all(this.workspaceReplicas.map((replica) => replica.loadLists()));
  }

  start(): void {
    this.workspaceList.start();
    this.inviteList.start();
    this.workspaceReplicas.forEach((replica) => replica.start());
  }

  stop(): void {
    this.workspaceList.stop();
    this.inviteList.stop();
    this.workspaceReplicas.forEach((replica) => replica.stop());
  }

  getWorkspaceReplica(workspaceId: string): WorkspaceReplica {
    const replica = this.workspaceReplicas.find(({ workspace }) => workspace.id === workspaceId);
    if (!replica) {
      const message = `Workspace ${workspaceId} is not in the user's workspace list`;
      throw new ApiError(403, { code: 'forbidden', message });
    }
    return replica;
  }

  async handleServerEvent(event: ServerEvent): Promise<void> {
    const { queryClient } = this.environment;
    switch (event.type) {
      case 'list.changed':
        return refreshList(queryClient, event.list);
      case 'unread': {
        const { workspaceId, conversationId, unreadCount, lastReadSequence } = event;
        const changes = { unreadCount, lastReadSequence };
        return updateListedConversation(queryClient, workspaceId, conversationId, changes);
      }
      case 'task.updated': {
        const { scopeId } = event.changeSet;
        const replica = this.findScopeOwner('tasks', scopeId)?.tasks.getReplica(scopeId);
        return replica?.receiveChangeSet(event.changeSet);
      }
      case 'message.new':
      case 'message.edit':
      case 'message.delete':
      case 'reaction': {
        const { scopeId } = event.changeSet;
        const replica = this.findScopeOwner('messages', scopeId)?.messages.getReplica(scopeId);
        return replica?.receiveChangeSet(event.changeSet);
      }
      case 'page.updated': {
        const owner = this.findScopeOwner('pages', event.changeSet.scopeId);
        return owner?.receivePageChangeSet(event.changeSet);
      }
    }
  }

  /** An event can overtake the list that names its scope; that list is then fetched again. */
  private findScopeOwner(
    collectionName: keyof typeof LIST_NAME_BY_COLLECTION,
    scopeId: string,
  ): WorkspaceReplica | undefined {
    const owner = this.workspaceReplicas.find((replica) =>
      replica[collectionName].hasReplica(scopeId),
    );
    if (!owner) {
      void this.refreshListAfterFetch(LIST_NAME_BY_COLLECTION[collectionName]);
    }
    return owner;
  }

  /** Lets the fetch in flight finish first, so that a stream of events cannot starve it. */
  private async refreshListAfterFetch(listName: ListName): Promise<void> {
    const { queryClient } = this.environment;
    const filters = { queryKey: [listName], type: 'active' } as const;
    await queryClient.refetchQueries(
      { ...filters, fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    await queryClient.refetchQueries(filters, { cancelRefetch: false });
  }

  private syncWorkspaces(workspaces: Workspace[]): void {
    const { storage, runInBackground } = this.environment;
    const keyPrefixes = workspaces.map(getWorkspaceKeyPrefix);
    const [keptReplicas, obsoleteReplicas] = partition(this.workspaceReplicas, (replica) =>
      keyPrefixes.includes(replica.storageKeyPrefix),
    );
    const addedReplicas = workspaces
      .filter(({ id }) => !keptReplicas.some(({ workspace }) => workspace.id === id))
      .map((workspace) => new WorkspaceReplica(this.environment, workspace));
    this.workspaceReplicas = [...keptReplicas, ...addedReplicas];

    for (const replica of obsoleteReplicas) {
      replica.stop();
      runInBackground(replica.purge());
      const { id, syncEpoch } = replica.workspace;
      if (
        workspaces.some((workspace) => workspace.id === id && workspace.syncEpoch !== syncEpoch)
      ) {
        this.onSyncEpochChanged(id);
      }
    }
    addedReplicas.forEach((replica) => replica.start());
    runInBackground(
      storage.removeRecords(
        (key) =>
          key.startsWith(WORKSPACES_KEY_PREFIX) &&
          !keyPrefixes.some((keyPrefix) => key.startsWith(keyPrefix)),
      ),
    );
  }
}
