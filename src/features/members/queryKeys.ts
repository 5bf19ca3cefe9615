import type { QueryKey } from '@tanstack/react-query';

export function workspaceInvitesQueryKey(workspaceId: string): QueryKey {
  return ['workspaceInvites', workspaceId];
}

export function removalImpactQueryKey(workspaceId: string, userId: string): QueryKey {
  return ['removalImpact', workspaceId, userId];
}
