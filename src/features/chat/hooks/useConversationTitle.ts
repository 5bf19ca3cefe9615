import type { Conversation } from '../../../api/generated';
import { useUser } from '../../../contexts/SessionContext';
import { useMemberLookup } from '../../members/hooks/useMemberLookup';

/** Returns a function that gives "#general", a project's name, or the other people's names. */
export function useConversationTitleLookup(): (conversation: Conversation) => string {
  const currentUserId = useUser().id;
  const getMember = useMemberLookup();

  return ({ kind, name, memberIds }) => {
    if (kind === 'channel') return `#${name}`;
    return (
      name ??
      memberIds
        .filter((userId) => userId !== currentUserId)
        .map((userId) => getMember(userId).displayName)
        .sort((first, second) => first.localeCompare(second))
        .join(', ')
    );
  };
}

export function useConversationTitle(conversation: Conversation): string {
  return useConversationTitleLookup()(conversation);
}
