import { useQuery } from '@tanstack/react-query';
import { orderBy, uniqBy } from 'es-toolkit';

import { listPinnedMessages, type Message } from '../../../api/generated';
import {
  getMessageQueryKey,
  useIsOnline,
  useMessageScope,
  usePendingMessageChanges,
  useSocketEvent,
  type LocalQueryResult,
} from '../../../sync';

const NO_MESSAGES: Message[] = [];

/** The server's pins, merged with the cached messages so that they also show offline. */
export function usePinnedMessagesQuery(conversationId: string): LocalQueryResult<Message[]> {
  const isOnline = useIsOnline();
  const { data: scope } = useMessageScope(conversationId);
  const query = useQuery({
    queryKey: getMessageQueryKey(conversationId, 'pins'),
    queryFn: async ({ signal }) =>
      (await listPinnedMessages({ query: { conversationId }, signal })).data,
  });
  const fetchedPins = usePendingMessageChanges(conversationId, query.data?.items ?? NO_MESSAGES);

  // A change set updates the fetched rows, but adds none.
  useSocketEvent('message.edit', ({ changeSet }) => {
    if (changeSet.scopeId === conversationId) void query.refetch();
  });

  const messages = uniqBy([...(scope?.messages ?? []), ...fetchedPins], ({ id }) => id);
  const pins = messages.filter(({ pinnedAt }) => pinnedAt !== null);
  const hasData = query.data !== undefined || (!isOnline && pins.length > 0);
  return {
    data: hasData ? orderBy(pins, ['sequence'], ['desc']) : undefined,
    error: query.error,
    isPending: !hasData,
    refetch: query.refetch,
  };
}
