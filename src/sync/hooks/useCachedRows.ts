import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { loadMessages, loadPages, loadTasks } from '../cachedRows';
import type { LocalMessage } from '../pending/pendingMessages';
import type { LocalPageContent } from '../pending/pendingPages';
import type { LocalTask } from '../pending/pendingTasks';
import { useSyncClient } from './SyncContext';
import { useOutboxEntries } from './useOutbox';

export interface CachedRows {
  tasks: LocalTask[];
  messages: LocalMessage[];
  pages: LocalPageContent[];
}

interface ScopeIds {
  projectIds: string[];
  conversationIds: string[];
  spaceIds: string[];
}

/** A snapshot of what the device holds of the given scopes, with the outbox applied. */
export function useCachedRows(
  workspaceId: string,
  { projectIds, conversationIds, spaceIds }: ScopeIds,
): UseQueryResult<CachedRows> {
  const { account } = useSyncClient();
  const entries = useOutboxEntries();

  return useQuery({
    queryKey: ['cachedRows', workspaceId, projectIds, conversationIds, spaceIds],
    queryFn: async () => {
      const workspace = account.getWorkspaceReplica(workspaceId);
      const [tasks, messages, pages] = await Promise.all([
        Promise.all(projectIds.map((id) => loadTasks(workspace, id, entries))),
        Promise.all(conversationIds.map((id) => loadMessages(workspace, id, entries))),
        Promise.all(spaceIds.map((id) => loadPages(workspace, id, entries))),
      ]);
      return { tasks: tasks.flat(), messages: messages.flat(), pages: pages.flat() };
    },
    networkMode: 'always',
    // No change set updates the snapshot, so it must not outlive its screen.
    gcTime: 0,
  });
}
