import type { QueryKey } from '@tanstack/react-query';
import { chunk, limitAsync, noop, partition } from 'es-toolkit';

import { getMessageQueryKey } from '../queryKeys';
import type { SyncEnvironment } from '../SyncEnvironment';
import type { ChangeSet, ScopeDefinition, ScopeState } from './ScopeDefinition';
import { ScopeReplica } from './ScopeReplica';

const MAX_CONCURRENT_FETCH_COUNT = 2;

export interface ListedScope {
  id: string;
  revision: number;
}

interface CollectionAddress {
  workspaceId: string;
  storageKeyPrefix: string;
  getQueryKey: (scopeId: string) => QueryKey;
}

/** The replicas of one kind of scope, kept in step with the list that names them. */
export class ScopeCollection<
  State extends ScopeState = ScopeState,
  Changes extends ChangeSet = ChangeSet,
> {
  private readonly replicas = new Map<string, ScopeReplica<State, Changes>>();
  private readonly queueFetch = limitAsync(
    (runFetch: () => Promise<void>) => runFetch(),
    MAX_CONCURRENT_FETCH_COUNT,
  );
  private readonly abortController = new AbortController();

  constructor(
    private readonly environment: SyncEnvironment,
    private readonly definition: ScopeDefinition<State, Changes>,
    private readonly address: CollectionAddress,
  ) {}

  hasReplica(scopeId: string): boolean {
    return this.replicas.has(scopeId);
  }

  getReplica(scopeId: string): ScopeReplica<State, Changes> {
    const { workspaceId, storageKeyPrefix, getQueryKey } = this.address;
    const replica =
      this.replicas.get(scopeId) ??
      new ScopeReplica(this.environment, this.definition, {
        workspaceId,
        scopeId,
        queryKey: getQueryKey(scopeId),
        storageKey: `${storageKeyPrefix}${scopeId}/state`,
      });
    this.replicas.set(scopeId, replica);
    if (this.abortController.signal.aborted) {
      replica.stop();
    }
    return replica;
  }

  /**
   * Fetches the stale scopes a few at a time; one that a screen shows skips the queue. Never
   * rejects, so that a scope that was deleted meanwhile does not end the caller's sync.
   */
  async fetchStaleScopes(listedScopes: ListedScope[]): Promise<void> {
    listedScopes.forEach(({ id, revision }) => this.getReplica(id).recordRevision(revision));
    const [observedIds, backgroundIds] = partition(
      this.filterStaleIds(listedScopes.map(({ id }) => id)),
      (scopeId) => this.getReplica(scopeId).isObserved,
    );
    const fetches = [
      ...observedIds.map((scopeId) => this.getReplica(scopeId).fetchIfStale()),
      ...this.queueFetches(backgroundIds),
    ];
    fetches.forEach(this.environment.runInBackground);
    await Promise.allSettled(fetches);
  }

  /** Removes every scope that is not listed from memory, storage and the file cache. */
  async purgeUnlistedScopes(listedScopes: ListedScope[]): Promise<void> {
    const { queryClient, storage, fileStore } = this.environment;
    const { storageKeyPrefix, getQueryKey } = this.address;
    const getScopeId = (key: string): string => key.slice(storageKeyPrefix.length).split('/')[0]!;
    const storedIds = storage.getKeys(storageKeyPrefix).map(getScopeId);
    const unlistedIds = new Set([...this.replicas.keys(), ...storedIds]);
    listedScopes.forEach(({ id }) => unlistedIds.delete(id));
    if (unlistedIds.size === 0) {
      return;
    }
    // Queued first, so that a screen that refetches after the reset cannot read the old record.
    const removal = storage.removeRecords(
      (key) => key.startsWith(storageKeyPrefix) && unlistedIds.has(getScopeId(key)),
    );
    for (const scopeId of unlistedIds) {
      this.replicas.get(scopeId)?.stop();
      this.replicas.delete(scopeId);
      void queryClient.resetQueries({ queryKey: getQueryKey(scopeId) });
      void queryClient.resetQueries({ queryKey: getMessageQueryKey(scopeId) });
    }
    await Promise.all([removal, ...[...unlistedIds].map((id) => fileStore.deleteScopeFiles(id))]);
  }

  stop(): void {
    this.abortController.abort();
    this.replicas.forEach((replica) => replica.stop());
  }

  private filterStaleIds(scopeIds: string[]): string[] {
    return scopeIds.filter((scopeId) => this.replicas.get(scopeId)?.isStale);
  }

  /** A scope is fetched on its own when it has no batch, or its batch fails or omits it. */
  private queueFetches(scopeIds: string[]): Promise<void>[] {
    const { batch } = this.definition;
    return chunk(scopeIds, batch?.maxSize ?? 1).flatMap((batchIds) => {
      const batchFetch = batch && this.queueFetch(() => this.fetchBatch(batchIds)).catch(noop);
      return batchIds.map(async (scopeId) => {
        const replica = this.getReplica(scopeId);
        await batchFetch;
        await this.queueFetch(() => replica.fetchIfStale());
      });
    });
  }

  private async fetchBatch(scopeIds: string[]): Promise<void> {
    const { batch } = this.definition;
    const staleIds = this.filterStaleIds(scopeIds);
    if (!batch || staleIds.length <= 1) {
      return;
    }
    const changeSets = await batch.fetchChangeSets(staleIds, this.abortController.signal);
    for (const changeSet of changeSets) {
      await this.replicas.get(changeSet.scopeId)?.applyChangeSet(changeSet);
    }
  }
}
