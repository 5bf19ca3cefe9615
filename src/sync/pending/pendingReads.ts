import type { Conversation } from '../../api/generated';
import type { OutboxEntry } from '../outbox/Mutation';

/** Lowers the unread count of each conversation whose read marker is still in the outbox. */
export function applyPendingReads(
  conversations: Conversation[],
  entries: OutboxEntry[],
): Conversation[] {
  const readSequences = new Map<string, number>();
  for (const { mutation } of entries) {
    if (mutation.type === 'conversation.read' && !mutation.parentId) {
      readSequences.set(mutation.scopeId, mutation.sequence);
    }
  }
  return conversations.map((conversation) => {
    const lastReadSequence = readSequences.get(conversation.id) ?? 0;
    const readCount = lastReadSequence - conversation.lastReadSequence;
    const unreadCount = Math.max(0, conversation.unreadCount - readCount);
    return readCount > 0 ? { ...conversation, lastReadSequence, unreadCount } : conversation;
  });
}
