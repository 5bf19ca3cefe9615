import type { QueryClient } from '@tanstack/react-query';

export interface ScopeState {
  revision: number;
  items: object[];
}

export interface ChangeSet {
  scopeId: string;
  sinceRevision: number;
  revision: number;
}

/** What differs between a project's tasks, a conversation's messages and a space's pages. */
export interface ScopeDefinition<State extends ScopeState, Changes extends ChangeSet> {
  /** Keeps a first fetch out of TanStack Query, whose filters scan every query, until it is read. */
  isLoadedOnDemand?: boolean;
  fetchChangeSet(scopeId: string, sinceRevision: number, signal: AbortSignal): Promise<Changes>;
  /** Fetches up to `maxSize` scopes in one request. The response may omit any of them. */
  batch?: {
    maxSize: number;
    fetchChangeSets(scopeIds: string[], signal: AbortSignal): Promise<Changes[]>;
  };
  /** `state` is undefined for a change set that starts at revision 0. */
  mergeChangeSet(state: State | undefined, changeSet: Changes): State;
  /** Returns the part of `state` to persist. The default is all of it. */
  trimForStorage?(state: State): State;
  /** Updates other queries that hold rows of this scope. */
  updateRelatedQueries?(
    queryClient: QueryClient,
    workspaceId: string,
    state: State,
    changeSet: Changes,
  ): void;
}
