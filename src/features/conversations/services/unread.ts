import type { Conversation } from '../../../api/generated';

export function getBadgeCount(conversation: Conversation): number {
  return conversation.isMuted ? 0 : conversation.unreadCount;
}
