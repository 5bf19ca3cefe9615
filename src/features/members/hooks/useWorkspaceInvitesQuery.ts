import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listWorkspaceInvites, type Invite } from '../../../api/generated';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { getWorkspaceInvitesQueryKey } from '../queryKeys';

/** The workspace's pending and expired invites, which only those who manage members may read. */
export function useWorkspaceInvitesQuery(): UseQueryResult<Invite[]> {
  const { id: workspaceId, permissions } = useWorkspace();
  return useQuery({
    queryKey: getWorkspaceInvitesQueryKey(workspaceId),
    queryFn: async ({ signal }) =>
      (await listWorkspaceInvites({ path: { workspaceId }, signal })).data.items,
    enabled: permissions.canManageMembers,
  });
}
