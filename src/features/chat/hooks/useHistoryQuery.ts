import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { listMessageHistory, type MessagePage } from '../../../api/generated';
import { getMessageQueryKey } from '../../../sync';

export type HistoryCursor = { before: number } | { after: number } | { around: number };

function getOlderCursor({ items, hasOlder }: MessagePage): HistoryCursor | undefined {
  const firstMessage = items.at(0);
  return hasOlder && firstMessage ? { before: firstMessage.sequence } : undefined;
}

function getNewerCursor({ items, hasNewer }: MessagePage): HistoryCursor | undefined {
  const lastMessage = items.at(-1);
  return hasNewer && lastMessage ? { after: lastMessage.sequence } : undefined;
}

/** Pages in both directions from `initialCursor`. A null `initialCursor` disables the query. */
export function useHistoryQuery(
  conversationId: string,
  parentId: string | null,
  initialCursor: HistoryCursor | null,
): UseInfiniteQueryResult<InfiniteData<MessagePage>> {
  return useInfiniteQuery({
    queryKey: getMessageQueryKey(conversationId, 'history', parentId, initialCursor),
    queryFn: async ({ pageParam, signal }) => {
      const query = { conversationId, parentId: parentId ?? undefined, ...pageParam };
      return (await listMessageHistory({ query, signal })).data;
    },
    enabled: initialCursor !== null,
    initialPageParam: initialCursor,
    getPreviousPageParam: getOlderCursor,
    getNextPageParam: getNewerCursor,
    // Change sets keep the loaded rows current, and a later visit starts from another cursor.
    staleTime: Infinity,
    gcTime: 0,
    // Structural sharing compares by index, so a prepended page would copy every loaded message.
    structuralSharing: false,
  });
}
