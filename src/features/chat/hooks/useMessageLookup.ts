import { skipToken, useQuery } from '@tanstack/react-query';

import { getMessage } from '../../../api/generated';
import {
  getMessageQueryKey,
  usePendingMessageChanges,
  type LocalMessage,
  type LocalMessageScope,
} from '../../../sync';

/** Finds `messageId` in `scope`, or fetches it when it may be older than the scope. */
export function useMessageLookup(
  conversationId: string,
  scope: LocalMessageScope,
  messageId: string | null | undefined,
): { message: LocalMessage | undefined; isLoading: boolean } {
  const scopedMessage = scope.messages.find((message) => message.id === messageId);
  const { data, isLoading, isFetched } = useQuery({
    queryKey: getMessageQueryKey(conversationId, 'message', messageId),
    queryFn:
      messageId && !scopedMessage && scope.hasOlder
        ? async () => (await getMessage({ path: { messageId } })).data
        : skipToken,
  });
  const [fetchedMessage] = usePendingMessageChanges(conversationId, data ? [data] : []);
  // A refetch after a 404 is loading too, and must not bring the skeleton back.
  return { message: scopedMessage ?? fetchedMessage, isLoading: isLoading && !isFetched };
}
