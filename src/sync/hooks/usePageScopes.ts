import { useQueries } from '@tanstack/react-query';
import { noop, zip } from 'es-toolkit';

import { applyPendingPageMutations } from '../pending/pendingPages';
import { isEntryUnapplied } from '../pending/PendingRows';
import { getScopeQueryKey } from '../queryKeys';
import { useSyncClient } from './SyncContext';
import { useOutboxEntries } from './useOutbox';
import type { LocalPageScope } from './usePageScope';
import type { LocalQueryResult } from './useScopeQuery';
import { useSelectedWorkspaceId } from './useSelectedWorkspaceId';

/** Reads the page trees of a variable number of spaces, in the order of `spaceIds`. */
export function usePageScopes(spaceIds: string[]): LocalQueryResult<LocalPageScope>[] {
  const { account } = useSyncClient();
  const [workspaceId] = useSelectedWorkspaceId();
  const entries = useOutboxEntries(({ mutation }) => spaceIds.includes(mutation.scopeId));
  const getReplica = (spaceId: string) =>
    account.getWorkspaceReplica(workspaceId).pages.getReplica(spaceId);

  const queries = useQueries({
    queries: spaceIds.map((spaceId) => ({
      queryKey: getScopeQueryKey(workspaceId, spaceId),
      queryFn: () => getReplica(spaceId).openState(),
    })),
  });

  return zip(spaceIds, queries).map(([spaceId, { data: state, error, isPending, refetch }]) => {
    const unapplied = entries.filter((entry) => isEntryUnapplied(entry, spaceId, state?.revision));
    return {
      data: state && { pages: applyPendingPageMutations(state.items, unapplied) },
      error,
      isPending,
      refetch: () => (state ? getReplica(spaceId).fetchChanges().catch(noop) : refetch()),
    };
  });
}
