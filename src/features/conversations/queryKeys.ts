import type { QueryKey } from '@tanstack/react-query';

export function getRestrictedChannelsQueryKey(workspaceId: string): QueryKey {
  return ['conversations', 'restricted', workspaceId];
}

export function getConversationFilesQueryKey(conversationId: string): QueryKey {
  return ['conversationFiles', conversationId];
}
