import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Conversation } from '../../api/generated';
import {
  getListQueryOptions,
  type ListItems,
  type ListName,
  type PersistedListName,
  refreshList,
} from '../lists/listQueries';
import { applyPendingReads } from '../pending/pendingReads';
import { useOutboxEntries } from './useOutbox';

/** A persisted list that the server's events keep current. */
export function useListQuery<Name extends PersistedListName>(
  listName: Name,
  workspaceId?: string,
): UseQueryResult<ListItems<Name>> {
  const readEntries = useOutboxEntries(
    ({ mutation }) => listName === 'conversations' && mutation.type === 'conversation.read',
  );
  return useQuery({
    ...getListQueryOptions(listName, workspaceId),
    // Every avatar reads the member list, so mounting a row must not start a request.
    refetchOnMount: false,
    select:
      readEntries.length > 0
        ? (items) => applyPendingReads(items as Conversation[], readEntries) as ListItems<Name>
        : undefined,
  });
}

/** Returns a function that refetches a list and resolves when the new items are cached. */
export function useRefreshList(): (listName: ListName) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback((listName) => refreshList(queryClient, listName), [queryClient]);
}

/** A request that stays pending until the list `listName` shows its result. */
export function useListMutation<Result, Variables = void>(
  listName: ListName,
  sendRequest: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: () => refreshList(queryClient, listName),
  });
}
