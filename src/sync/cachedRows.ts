/** Each function reads one scope from memory or storage, and replays the outbox over it. */

import type { OutboxEntry } from './outbox/Mutation';
import { applyPendingMessageMutations, type LocalMessage } from './pending/pendingMessages';
import {
  applyPendingPageMutations,
  isEntryUnappliedToContent,
  type LocalPageContent,
} from './pending/pendingPages';
import { isEntryUnapplied } from './pending/PendingRows';
import { applyPendingTaskMutations, type LocalTask } from './pending/pendingTasks';
import type { WorkspaceReplica } from './WorkspaceReplica';

export async function loadTasks(
  workspace: WorkspaceReplica,
  projectId: string,
  entries: OutboxEntry[],
): Promise<LocalTask[]> {
  const state = await workspace.tasks.getReplica(projectId).loadState();
  if (!state) return [];
  const pendingEntries = entries.filter((entry) =>
    isEntryUnapplied(entry, projectId, state.revision),
  );
  return applyPendingTaskMutations(state.items, state.statuses, pendingEntries);
}

export async function loadMessages(
  workspace: WorkspaceReplica,
  conversationId: string,
  entries: OutboxEntry[],
): Promise<LocalMessage[]> {
  const state = await workspace.messages.getReplica(conversationId).loadState();
  return applyPendingMessageMutations(
    state?.items ?? [],
    entries.filter((entry) => isEntryUnapplied(entry, conversationId, state?.revision)),
  );
}

export async function loadPages(
  workspace: WorkspaceReplica,
  spaceId: string,
  entries: OutboxEntry[],
): Promise<LocalPageContent[]> {
  const tree = await workspace.pages.getReplica(spaceId).loadState();
  const contents = workspace.getPageContents(spaceId);
  const pageIds = (tree?.items ?? []).map(({ id }) => id);
  const states = await Promise.all(pageIds.map((id) => contents.getReplica(id).loadState()));
  const pendingEntries = entries.filter((entry) => {
    const index = pageIds.indexOf(entry.mutation.targetId);
    return index === -1
      ? isEntryUnapplied(entry, spaceId, tree?.revision)
      : isEntryUnappliedToContent(entry, states[index]?.revision);
  });
  const pages = states.flatMap((state) => state?.items ?? []);
  return applyPendingPageMutations<LocalPageContent>(pages, pendingEntries);
}
