import { isAfter } from 'date-fns/isAfter';

import type { Conversation, Message } from '../../../api/generated';

/** The messages that were unread when a view opened. They keep their mark while it stays open. */
export interface UnreadRange {
  userId: string;
  firstSequence: number;
  lastMessageAt: string;
}

export function getUnreadRange(conversation: Conversation, userId: string): UnreadRange | null {
  const { unreadCount, lastReadSequence, lastMessageAt } = conversation;
  if (unreadCount === 0 || lastMessageAt === null) return null;
  return { userId, firstSequence: lastReadSequence + 1, lastMessageAt };
}

export function isUnread(message: Message, range: UnreadRange | null): boolean {
  return (
    range !== null &&
    message.sequence >= range.firstSequence &&
    message.senderId !== range.userId &&
    !message.deleted &&
    !isAfter(message.sentAt, range.lastMessageAt)
  );
}

/** Whether cached `messages` still lack the end of `range`. */
export function isRangeMissing(messages: Message[], range: UnreadRange | null): boolean {
  return range !== null && messages.every(({ sentAt }) => isAfter(range.lastMessageAt, sentAt));
}
