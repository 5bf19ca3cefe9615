import type { QueryClient } from '@tanstack/react-query';

import type { Conversation, Message } from '../../api/generated';
import { getListQueryKey } from '../queryKeys';
import { updateQueryData } from '../updateQueryData';

/** Changes one row of the conversation list without refetching the list. */
export function updateListedConversation(
  queryClient: QueryClient,
  workspaceId: string,
  conversationId: string,
  changes: Partial<Conversation>,
): void {
  updateQueryData<Conversation[]>(
    queryClient,
    getListQueryKey('conversations', workspaceId),
    (conversations) =>
      conversations.map((conversation) =>
        conversation.id === conversationId ? { ...conversation, ...changes } : conversation,
      ),
  );
}

export function getLastMessageSummary(messages: Message[]): Partial<Conversation> {
  const message = messages.findLast(({ deleted }) => !deleted);
  if (!message) {
    return { lastMessage: null };
  }
  const { senderId, text, attachments, sentAt } = message;
  return {
    lastMessage: { senderId, text, hasAttachments: attachments.length > 0 },
    lastMessageAt: sentAt,
  };
}
