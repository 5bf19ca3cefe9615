import type { PageChangeSet, Workspace } from '../api/generated';
import { getListQueryOptions, type ListItems, type PersistedListName } from './lists/listQueries';
import { ListReplica } from './lists/ListReplica';
import { getPageContentQueryKey, getScopeQueryKey } from './queryKeys';
import { messageScope } from './scopes/messageScope';
import {
  createPageContentScope,
  type PageContentChangeSet,
  type PageContentState,
} from './scopes/pageContentScope';
import { pageScope } from './scopes/pageScope';
import { type ListedScope, ScopeCollection } from './scopes/ScopeCollection';
import type { ChangeSet, ScopeDefinition, ScopeState } from './scopes/ScopeDefinition';
import { taskScope } from './scopes/taskScope';
import type { SyncEnvironment } from './SyncEnvironment';

export const WORKSPACES_KEY_PREFIX = 'workspaces/';

type PageContents = ScopeCollection<PageContentState, PageContentChangeSet>;

/**
 * Identifies a workspace's cache. A restored server (a new `syncEpoch`) and a change to or from
 * the guest role each give another prefix, which discards the cache.
 */
export function getWorkspaceKeyPrefix({ id, syncEpoch, permissions }: Workspace): string {
  return `${WORKSPACES_KEY_PREFIX}${id}.${syncEpoch}${permissions.canUseDocs ? '' : '.guest'}/`;
}

/** The device's copy of one workspace: its lists, and the scopes that they name. */
export class WorkspaceReplica {
  readonly storageKeyPrefix: string;
  readonly tasks;
  readonly messages;
  readonly pages;
  private readonly pageContentsBySpaceId = new Map<string, PageContents>();
  private readonly lists;
  private isStopped = false;

  constructor(
    private readonly environment: SyncEnvironment,
    readonly workspace: Workspace,
  ) {
    this.storageKeyPrefix = getWorkspaceKeyPrefix(workspace);
    this.tasks = this.createCollection('tasks', taskScope);
    this.messages = this.createCollection('messages', messageScope);
    this.pages = this.createCollection('pages', pageScope);
    this.lists = [
      this.createList('members'),
      this.createList('myTasks'),
      this.createList('notifications'),
      this.createList('projects', (projects) => syncScopes(this.tasks, projects)),
      this.createList('conversations', (conversations) => syncScopes(this.messages, conversations)),
      ...(workspace.permissions.canUseDocs
        ? [this.createList('docSpaces', (spaces) => this.syncSpaces(spaces))]
        : []),
    ];
  }

  async loadLists(): Promise<void> {
    await Promise.all(this.lists.map((list) => list.load()));
  }

  start(): void {
    this.lists.forEach((list) => list.start());
  }

  stop(): void {
    this.isStopped = true;
    this.lists.forEach((list) => list.stop());
    this.getCollections().forEach((collection) => collection.stop());
  }

  /** Drops the workspace from memory and the file cache. Call `stop` first. */
  async purge(): Promise<void> {
    this.lists.forEach((list) => list.resetQuery());
    await Promise.all(this.getCollections().map((scopes) => scopes.purgeUnlistedScopes([])));
  }

  getPageContents(spaceId: string): PageContents {
    const workspaceId = this.workspace.id;
    const pageContents =
      this.pageContentsBySpaceId.get(spaceId) ??
      new ScopeCollection(this.environment, createPageContentScope(spaceId), {
        workspaceId,
        // Under the space's own prefix, so that purging the space removes its content too.
        storageKeyPrefix: `${this.storageKeyPrefix}pages/${spaceId}/contents/`,
        getQueryKey: (pageId) => getPageContentQueryKey(workspaceId, spaceId, pageId),
      });
    this.pageContentsBySpaceId.set(spaceId, pageContents);
    return pageContents;
  }

  async receivePageChangeSet(changeSet: PageChangeSet): Promise<void> {
    await this.pages.getReplica(changeSet.scopeId).receiveChangeSet(changeSet);
    await this.syncPageContents(changeSet.scopeId);
  }

  /** Fetches the content of each page whose `version` in the space's tree has changed. */
  async syncPageContents(spaceId: string): Promise<void> {
    const tree = await this.pages.getReplica(spaceId).loadState();
    if (tree && !this.isStopped) {
      const listedPages = tree.items.map(({ id, version }) => ({ id, revision: version }));
      await syncScopes(this.getPageContents(spaceId), listedPages);
    }
  }

  private async syncSpaces(spaces: ListedScope[]): Promise<void> {
    await syncScopes(this.pages, spaces);
    for (const space of spaces) {
      await this.syncPageContents(space.id);
    }
  }

  private getCollections(): ScopeCollection[] {
    return [this.tasks, this.messages, this.pages, ...this.pageContentsBySpaceId.values()];
  }

  private createCollection<State extends ScopeState, Changes extends ChangeSet>(
    name: string,
    definition: ScopeDefinition<State, Changes>,
  ): ScopeCollection<State, Changes> {
    const workspaceId = this.workspace.id;
    return new ScopeCollection(this.environment, definition, {
      workspaceId,
      storageKeyPrefix: `${this.storageKeyPrefix}${name}/`,
      getQueryKey: (scopeId) => getScopeQueryKey(workspaceId, scopeId),
    });
  }

  private createList<Name extends PersistedListName>(
    listName: Name,
    syncItems?: (items: ListItems<Name>) => Promise<void>,
  ): ListReplica<ListItems<Name>> {
    return new ListReplica(
      this.environment,
      getListQueryOptions(listName, this.workspace.id),
      `${this.storageKeyPrefix}lists/${listName}`,
      syncItems && ((items) => this.environment.runInBackground(syncItems(items))),
    );
  }
}

async function syncScopes(collection: ScopeCollection, listedScopes: ListedScope[]): Promise<void> {
  await Promise.all([
    collection.purgeUnlistedScopes(listedScopes),
    collection.fetchStaleScopes(listedScopes),
  ]);
}
