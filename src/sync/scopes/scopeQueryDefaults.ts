import type { QueryObserverOptions } from '@tanstack/react-query';

import type { ScopeState } from './ScopeDefinition';

const MEMORY_RETENTION_MS = 10 * 60_000;

export const SCOPE_QUERY_DEFAULTS: Partial<QueryObserverOptions> = {
  // Change sets keep a scope current, so TanStack Query never refetches one on its own.
  staleTime: Infinity,
  gcTime: MEMORY_RETENTION_MS,
  // The query function reads storage, which works offline.
  networkMode: 'offlineFirst',
  // A change set can land between the query function's return and the write of its result.
  structuralSharing: (previous, next) =>
    previous && (previous as ScopeState).revision >= (next as ScopeState).revision
      ? previous
      : next,
};
