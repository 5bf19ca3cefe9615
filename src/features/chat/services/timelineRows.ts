import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { LocalMessage } from '../../../sync';

const GROUP_INTERVAL_MINUTES = 5;
/** A longer message above the target could push the target out of view. */
const MAX_CONTEXT_LENGTH = 200;

/**
 * A message and the dividers above it. Dividers are not list items of their own, because the list
 * keeps its position by the key of its first visible item, and a divider moves when a page loads.
 */
export interface TimelineRow {
  message: LocalMessage;
  isFirstOfDay: boolean;
  isFirstUnread: boolean;
  /** Whether the row shows the sender's avatar and name. */
  isFirstOfGroup: boolean;
  isThreadRoot: boolean;
  hasUnreadReplies: boolean;
}

interface TimelineRowOptions {
  /** The id of the thread's root, when `messages` are a thread. */
  parentId?: string | null;
  /** Whether messages before the first one are not loaded. */
  hasOlder?: boolean;
  /** These start a group, so a row keeps its height when a page is prepended to it. */
  pageStartIds?: ReadonlySet<string | undefined>;
  firstUnreadId?: string;
  unreadParentIds?: ReadonlySet<string | null>;
}

function isSameGroup(previous: LocalMessage, message: LocalMessage): boolean {
  return (
    message.kind !== 'discussion' &&
    message.kind === previous.kind &&
    message.senderId === previous.senderId &&
    message.parentId === previous.parentId &&
    message.pinnedAt === null &&
    previous.replyCount === 0 &&
    differenceInMinutes(message.sentAt, previous.sentAt) < GROUP_INTERVAL_MINUTES
  );
}

export function buildTimelineRows(
  messages: LocalMessage[],
  { parentId, hasOlder, pageStartIds, firstUnreadId, unreadParentIds }: TimelineRowOptions = {},
): TimelineRow[] {
  return messages.map((message, index) => {
    const previous = messages[index - 1];
    const isThreadRoot = message.id === parentId;
    const isFirstOfDay = previous
      ? !isSameDay(previous.sentAt, message.sentAt)
      : !hasOlder && !isThreadRoot;
    const isFirstUnread = message.id === firstUnreadId;
    return {
      message,
      isFirstOfDay,
      isFirstUnread,
      isFirstOfGroup:
        !previous ||
        isFirstOfDay ||
        isFirstUnread ||
        pageStartIds?.has(message.id) ||
        !isSameGroup(previous, message),
      isThreadRoot,
      hasUnreadReplies: unreadParentIds?.has(message.id) ?? false,
    };
  });
}

/** Returns the index of the row to open at the top of the list, or undefined to open at the end. */
export function findInitialIndex(rows: TimelineRow[], targetId?: string): number | undefined {
  const targetIndex = rows.findIndex((row) => row.message.id === targetId);
  if (targetIndex >= 0) {
    const previous = rows[targetIndex - 1]?.message;
    const hasShortContext =
      previous?.attachments.length === 0 && previous.text.length <= MAX_CONTEXT_LENGTH;
    return hasShortContext ? targetIndex - 1 : targetIndex;
  }
  const unreadIndex = rows.findIndex((row) => row.isFirstUnread);
  return unreadIndex >= 0 ? unreadIndex : undefined;
}
