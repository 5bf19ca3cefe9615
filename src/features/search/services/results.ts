import type { SearchResult, SearchResultType } from '../../../api/generated';
import type { WorkspaceLinkTarget } from '../../../utils/links';

/** In display order. */
export const RESULT_TYPES: SearchResultType[] = [
  'project',
  'task',
  'message',
  'page',
  'file',
  'member',
];

/** A match from the server or from the device's cache, which omits the fields that are null. */
export type SearchMatch = Pick<SearchResult, 'type' | 'id'> & Partial<SearchResult>;

/** Returns the subject of `match`, or of a file its owner. A member has no link of their own. */
export function getLinkTarget(match: SearchMatch, workspaceId: string): WorkspaceLinkTarget {
  const { projectId, taskId, conversationId, messageId, spaceId, pageId } = match;
  if (conversationId && messageId) {
    const parentId = match.parentId ?? undefined;
    return { type: 'conversation', workspaceId, conversationId, messageId, parentId };
  }
  if (spaceId && pageId) return { type: 'page', workspaceId, spaceId, pageId };
  if (projectId && taskId) return { type: 'task', workspaceId, projectId, taskId };
  if (projectId) return { type: 'project', workspaceId, projectId };
  return { type: 'workspace', workspaceId };
}
