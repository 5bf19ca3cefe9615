import { type QueryClient, queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import {
  listConversations,
  listDocSpaces,
  listInvites,
  listMembers,
  listMyTasks,
  listNotifications,
  listProjects,
  listWorkspaces,
  type ServerEvent,
} from '../../api/generated';
import { getListQueryKey } from '../queryKeys';

const STALE_TIME_MS = 60_000;

interface ListRequest {
  query: { workspaceId: string };
  signal: AbortSignal;
}

const LIST_FETCHERS = {
  workspaces: ({ signal }: ListRequest) => listWorkspaces({ signal }),
  invites: ({ signal }: ListRequest) => listInvites({ signal }),
  members: (request: ListRequest) => listMembers(request),
  projects: (request: ListRequest) => listProjects(request),
  conversations: (request: ListRequest) => listConversations(request),
  docSpaces: (request: ListRequest) => listDocSpaces(request),
  myTasks: (request: ListRequest) => listMyTasks(request),
  notifications: (request: ListRequest) => listNotifications(request),
};

/** Any name that a `list.changed` event can carry. */
export type ListName = Extract<ServerEvent, { type: 'list.changed' }>['list'];

export type PersistedListName = keyof typeof LIST_FETCHERS;

export type ListItems<Name extends PersistedListName> = Awaited<
  ReturnType<(typeof LIST_FETCHERS)[Name]>
>['data']['items'];

/** `workspaceId` is omitted for the lists of the account: workspaces and invites. */
export function getListQueryOptions<Name extends PersistedListName>(
  listName: Name,
  workspaceId?: string,
): UseQueryOptions<ListItems<Name>> {
  return queryOptions({
    queryKey: getListQueryKey(listName, workspaceId),
    queryFn: async ({ signal }): Promise<ListItems<Name>> => {
      const query = { workspaceId: workspaceId ?? '' };
      const response = await LIST_FETCHERS[listName]({ query, signal });
      return response.data.items;
    },
    staleTime: STALE_TIME_MS,
    // The sync client refetches every list once the socket is open, so that no event is missed.
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
}

/** Refetches the active queries whose key prefix matches, replacing any fetch in flight. */
export async function refetchByKeyPrefix(
  queryClient: QueryClient,
  isMatch: (keyPrefix: unknown) => boolean,
): Promise<void> {
  // invalidateQueries joins a first fetch in flight, whose response may predate the change.
  await queryClient.cancelQueries({
    type: 'active',
    predicate: (query) => isMatch(query.queryKey[0]) && query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ predicate: (query) => isMatch(query.queryKey[0]) });
}

export function refreshList(queryClient: QueryClient, listName: ListName): Promise<void> {
  return refetchByKeyPrefix(queryClient, (keyPrefix) => keyPrefix === listName);
}
