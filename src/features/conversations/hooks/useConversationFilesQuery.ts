import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { listConversationFiles, type ConversationFile } from '../../../api/generated';
import { useSocketEvent } from '../../../sync';
import { getConversationFilesQueryKey } from '../queryKeys';

export function useConversationFilesQuery(
  conversationId: string,
): UseInfiniteQueryResult<ConversationFile[]> {
  const query = useInfiniteQuery({
    queryKey: getConversationFilesQueryKey(conversationId),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listConversationFiles({ path: { conversationId }, query: { cursor }, signal })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });

  useSocketEvent('message.new', ({ changeSet: { scopeId, items } }) => {
    const hasFiles = items.some(({ attachments }) => attachments.length > 0);
    if (scopeId === conversationId && hasFiles) void query.refetch();
  });
  useSocketEvent('message.delete', ({ changeSet: { scopeId } }) => {
    if (scopeId === conversationId) void query.refetch();
  });
  return query;
}
