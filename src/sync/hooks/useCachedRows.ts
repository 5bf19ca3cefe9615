import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { OutboxEntry } from '../outbox/Mutation';
import { applyPendingMessageMutations, type LocalMessage } from '../pending/pendingMessages';
import { applyPendingPageMutations, type LocalPageContent } from '../pending/pendingPages';
import { isEntryUnapplied } from '../pending/PendingRows';
import { applyPendingTaskMutations, type LocalTask } from '../pending/pendingTasks';
import type { WorkspaceReplica } from '../WorkspaceReplica';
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

async function loadTasks(workspace: WorkspaceReplica, projectId: string, entries: OutboxEntry[]) {
  const state = await workspace.tasks.getReplica(projectId).loadState();
  if (!state) return [];
  const pendingEntries = entries.filter((entry) =>
    isEntryUnapplied(entry, projectId, state.revision),
  );
  return applyPendingTaskMutations(state.items, state.statuses, pendingEntries);
}

async function loadMessages(
  workspace: WorkspaceReplica,
  conversationId: string,
  entries: OutboxEntry[],
) {
  const state = await workspace.messages.getReplica(conversationId).loadState();
  return applyPendingMessageMutations(
    state?.items ?? [],
    entries.filter((entry) => isEntryUnapplied(entry, conversationId, state?.revision)),
  );
}

async function loadPages(workspace: WorkspaceReplica, spaceId: string, entries: OutboxEntry[]) {
  const tree = await workspace.pages.getReplica(spaceId).loadState();
  const contents = workspace.getPageContents(spaceId);
  const pages = await Promise.all(
    (tree?.items ?? []).map(
      async ({ id }) => (await contents.getReplica(id).loadState())?.items ?? [],
    ),
  );
  return applyPendingPageMutations<LocalPageContent>(
    pages.flat(),
    entries.filter((entry) => isEntryUnapplied(entry, spaceId, tree?.revision)),
  );
}
