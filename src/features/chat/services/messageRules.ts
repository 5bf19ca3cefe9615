import { differenceInHours } from 'date-fns/differenceInHours';

import type { Conversation } from '../../../api/generated';
import { SendEventSchema } from '../../../api/generated/schemas.gen';
import { UNSENT_SEQUENCE, type LocalMessage } from '../../../sync';

export const MAX_MESSAGE_LENGTH = SendEventSchema.properties.text.maxLength;
export const MAX_TASK_REFERENCE_COUNT = SendEventSchema.properties.taskReferences.maxItems;

const EDIT_WINDOW_HOURS = 24;

/** Whether `message` exists only in the outbox. */
export function isUnsent(message: LocalMessage): boolean {
  return message.sequence === UNSENT_SEQUENCE;
}

export function canEditMessage(message: LocalMessage, userId: string, now = new Date()): boolean {
  return (
    message.kind === 'user' &&
    message.senderId === userId &&
    differenceInHours(now, message.sentAt) < EDIT_WINDOW_HOURS
  );
}

/** Returns the highest sequence that the server has assigned among `messages`, or 0. */
export function getLastSequence(messages: LocalMessage[]): number {
  return messages.findLast((message) => !isUnsent(message))?.sequence ?? 0;
}

export function canCreateTaskFrom(message: LocalMessage): boolean {
  return message.kind !== 'discussion' && !message.deleted && !isUnsent(message);
}

export function canDeleteMessage(
  message: LocalMessage,
  userId: string,
  conversation: Conversation,
): boolean {
  const isPermitted = message.senderId === userId || conversation.permissions.canManage;
  return isPermitted && message.kind !== 'discussion';
}
