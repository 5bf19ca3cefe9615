import type { QueryKey } from '@tanstack/react-query';

export function restrictedChannelsQueryKey(workspaceId: string): QueryKey {
  return ['conversations', 'restricted', workspaceId];
}

export function conversationFilesQueryKey(conversationId: string): QueryKey {
  return ['conversationFiles', conversationId];
}
