import type { QueryKey } from '@tanstack/react-query';

export function getWorkspaceInvitesQueryKey(workspaceId: string): QueryKey {
  return ['workspaceInvites', workspaceId];
}

export function getRemovalImpactQueryKey(workspaceId: string, userId: string): QueryKey {
  return ['removalImpact', workspaceId, userId];
}
