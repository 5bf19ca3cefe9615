import type { Conversation } from '../../../api/generated';
import { useRecipients } from '../../chat/hooks/useRecipients';

/** In a project's conversation, everyone who can read the project counts as a member. */
export function useConversationMemberIds(conversation: Conversation): string[] {
  const recipients = useRecipients(conversation);
  return conversation.kind === 'project'
    ? recipients.map(({ userId }) => userId)
    : conversation.memberIds;
}
