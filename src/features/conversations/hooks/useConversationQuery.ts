import type { Conversation } from '../../../api/generated';
import { useWorkspaceList } from '../../../contexts/WorkspaceContext';
import type { LocalQueryResult } from '../../../sync';

/** `data` is null when the user cannot read the conversation, once the list is up to date. */
export function useConversationQuery(
  conversationId: string | undefined,
): LocalQueryResult<Conversation | null> {
  const listQuery = useWorkspaceList('conversations');
  const { data: conversations, error, refetch } = listQuery;
  const data =
    conversations?.find(({ id }) => id === conversationId) ??
    (conversations && !listQuery.isFetching ? null : undefined);
  return { data, error, isPending: data === undefined, refetch };
}
