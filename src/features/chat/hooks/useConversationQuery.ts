import type { Conversation } from '../../../api/generated';
import { useWorkspaceListItem } from '../../../contexts/useWorkspaceListItem';
import type { LocalQueryResult } from '../../../sync';

/** `data` is null when the user cannot read the conversation, once the list is up to date. */
export function useConversationQuery(
  conversationId: string | undefined,
): LocalQueryResult<Conversation | null> {
  return useWorkspaceListItem('conversations', conversationId);
}
