import { useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { useConversationTitleLookup } from '../../chat/hooks/useConversationTitle';
import type { SearchMatch } from '../services/results';

/** Returns the name of the conversation, doc space or project that contains `match`. */
export function useMatchLocation(match: SearchMatch): string | undefined {
  const { data: conversations } = useWorkspaceList('conversations');
  const { data: spaces } = useWorkspaceList('docSpaces');
  const { data: projects } = useWorkspaceList('projects');
  const conversation = conversations?.find(({ id }) => id === match.conversationId);
  const getConversationTitle = useConversationTitleLookup();

  if (conversation) return getConversationTitle(conversation);
  if (match.taskId) return projects?.find(({ id }) => id === match.projectId)?.name;
  return spaces?.find(({ id }) => id === match.spaceId)?.name;
}
