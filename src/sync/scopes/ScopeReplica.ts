import { hashKey, type Query, type QueryKey } from '@tanstack/react-query';

import type { SyncEnvironment } from '../SyncEnvironment';
import type { ChangeSet, ScopeDefinition, ScopeState } from './ScopeDefinition';

export interface ScopeAddress {
  workspaceId: string;
  scopeId: string;
  queryKey: QueryKey;
  storageKey: string;
}

/** The device's copy of one scope: in TanStack Query while in use, and in storage always. */
export class ScopeReplica<
  State extends ScopeState = ScopeState,
  Changes extends ChangeSet = ChangeSet,
> {
  /** The highest revision that a list, an event or an acknowledgement has named. */
  private knownRevision = 0;
  private activeLoad: Promise<void> | undefined;
  private activeFetch: Promise<void> | undefined;
  private readonly abortController = new AbortController();

  constructor(
    private readonly environment: SyncEnvironment,
    private readonly definition: ScopeDefinition<State, Changes>,
    private readonly address: ScopeAddress,
  ) {}

  get isStale(): boolean {
    const revision = this.getCachedRevision();
    return revision === undefined || revision < this.knownRevision;
  }

  /** Whether a mounted screen shows this scope. */
  get isObserved(): boolean {
    return this.getQuery()?.isActive() ?? false;
  }

  recordRevision(revision: number): void {
    this.knownRevision = Math.max(this.knownRevision, revision);
  }

  /** Returns the state in memory or storage, without a request. */
  async loadState(): Promise<State | undefined> {
    if (!this.getState()) {
      this.activeLoad ??= this.readStorage().finally(() => (this.activeLoad = undefined));
      await this.activeLoad;
    }
    return this.getState();
  }

  /** Returns the cached state at once, and waits for the server only when there is none. */
  async openState(): Promise<State> {
    if (await this.loadState()) {
      this.environment.runInBackground(this.fetchIfStale());
    } else {
      await this.fetchChanges();
    }
    const state = await this.loadState();
    if (!state) {
      throw new Error(`Scope ${this.address.scopeId} was purged while it was loading`);
    }
    return state;
  }

  async receiveChangeSet(changeSet: Changes): Promise<void> {
    await this.applyChangeSet(changeSet);
    this.recordRevision(changeSet.revision);
    await this.fetchIfStale();
  }

  /** The only writer of server changes. Ignores a repeated change set and one after a gap. */
  async applyChangeSet(changeSet: Changes): Promise<void> {
    await this.loadIndexedState();
    const state = this.getState();
    const isApplicable = state
      ? changeSet.sinceRevision <= state.revision && state.revision < changeSet.revision
      : changeSet.sinceRevision === 0;
    if (!isApplicable || this.abortController.signal.aborted) {
      return;
    }
    const { queryClient, storage } = this.environment;
    const { workspaceId, queryKey, storageKey } = this.address;
    // A change set from revision 0 lists no deletions, so it replaces the rows.
    const baseState = changeSet.sinceRevision === 0 ? undefined : state;
    const nextState = this.definition.mergeChangeSet(baseState, changeSet);
    if (!this.definition.isLoadedOnDemand || this.getQuery()) {
      queryClient.setQueryData(queryKey, nextState);
    }
    storage.writeRecord(storageKey, this.definition.trimForStorage?.(nextState) ?? nextState);
    this.definition.updateRelatedQueries?.(queryClient, workspaceId, nextState, changeSet);
  }

  async fetchIfStale(): Promise<void> {
    if (this.isStale) {
      await this.fetchChanges();
    }
  }

  /** Runs one fetch at a time; a concurrent caller joins it. */
  fetchChanges(): Promise<void> {
    this.activeFetch ??= this.fetchUntilCurrent();
    return this.activeFetch;
  }

  /** Cancels the fetch in flight and ignores every later change set. */
  stop(): void {
    this.abortController.abort();
  }

  private getQuery(): Query | undefined {
    return this.environment.queryClient.getQueryCache().get(hashKey(this.address.queryKey));
  }

  private getState(): State | undefined {
    return this.environment.queryClient.getQueryData<State>(this.address.queryKey);
  }

  private getCachedRevision(): number | undefined {
    return (
      this.getState()?.revision ?? this.environment.storage.getRevision(this.address.storageKey)
    );
  }

  /** Spares a first sync thousands of reads that would wait for its writes and find nothing. */
  private async loadIndexedState(): Promise<State | undefined> {
    return this.getCachedRevision() === undefined ? undefined : this.loadState();
  }

  private async readStorage(): Promise<void> {
    const state = await this.environment.storage.readRecord<State>(this.address.storageKey);
    if (state && !this.abortController.signal.aborted) {
      this.environment.queryClient.setQueryData(this.address.queryKey, state);
    }
  }

  private async fetchUntilCurrent(): Promise<void> {
    const { scopeId } = this.address;
    const { signal } = this.abortController;
    try {
      let requestedRevision: number;
      do {
        const sinceRevision = (await this.loadIndexedState())?.revision ?? 0;
        requestedRevision = this.knownRevision;
        await this.applyChangeSet(
          await this.definition.fetchChangeSet(scopeId, sinceRevision, signal),
        );
        // Only a revision named during the fetch can be newer than its response.
      } while (this.isStale && this.knownRevision > requestedRevision);
    } finally {
      this.activeFetch = undefined;
    }
  }
}
