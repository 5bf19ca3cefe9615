import type { QueryKey } from '@tanstack/react-query';

export const SCOPE_KEY_PREFIX = 'scope';
export const MESSAGE_KEY_PREFIX = 'messages';

/** The list name comes first, so that `list.changed` invalidates by key prefix. */
export function getListQueryKey(listName: string, workspaceId?: string): QueryKey {
  return [listName, 'list', workspaceId ?? null];
}

export function getScopeQueryKey(workspaceId: string, scopeId: string): QueryKey {
  return [SCOPE_KEY_PREFIX, workspaceId, scopeId];
}

export function getPageContentQueryKey(
  workspaceId: string,
  spaceId: string,
  pageId: string,
): QueryKey {
  return [...getScopeQueryKey(workspaceId, spaceId), pageId];
}

/** Keys an unpersisted message query (history, thread, pins), whose rows change sets update. */
export function getMessageQueryKey(conversationId: string, ...parameters: unknown[]): QueryKey {
  return [MESSAGE_KEY_PREFIX, conversationId, ...parameters];
}
