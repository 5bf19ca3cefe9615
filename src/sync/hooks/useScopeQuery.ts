import { type QueryKey, useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';

import type { ScopeState } from '../scopes/ScopeDefinition';
import type { ScopeReplica } from '../scopes/ScopeReplica';
import type { WorkspaceReplica } from '../WorkspaceReplica';
import { useSyncClient } from './SyncContext';
import { useSelectedWorkspaceId } from './useSelectedWorkspaceId';

/** The part of a TanStack Query result that screens use, with the outbox applied to `data`. */
export interface LocalQueryResult<Data> {
  data: Data | undefined;
  error: Error | null;
  isPending: boolean;
  refetch: () => Promise<unknown>;
}

export function useScopeQuery<State extends ScopeState>(
  getQueryKey: (workspaceId: string) => QueryKey,
  selectReplica: (workspace: WorkspaceReplica) => ScopeReplica<State>,
  isEnabled = true,
): LocalQueryResult<State> {
  const { account } = useSyncClient();
  const [workspaceId] = useSelectedWorkspaceId();
  // Resolved at each call, because a purge or a server restore replaces the replica.
  const getReplica = (): ScopeReplica<State> =>
    selectReplica(account.getWorkspaceReplica(workspaceId));
  const { data, error, isPending, refetch } = useQuery({
    queryKey: getQueryKey(workspaceId),
    queryFn: () => getReplica().openState(),
    enabled: isEnabled,
  });
  return {
    data,
    error,
    isPending,
    refetch: () => (data ? getReplica().fetchChanges().catch(noop) : refetch()),
  };
}
