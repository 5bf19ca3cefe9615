import { ApiError } from '../../api/ApiError';
import type { AccountReplica } from '../AccountReplica';
import type { ScopeReplica } from '../scopes/ScopeReplica';
import type { CacheStorage } from '../storage/CacheStorage';
import type { OutboxEntry } from './Mutation';
import type { Outbox } from './Outbox';

/**
 * Removes the acknowledged entries once their results are in storage, so that an app killed right
 * after an acknowledgement still shows the change when it restarts offline.
 */
export async function removeSettledEntries(
  outbox: Outbox,
  account: AccountReplica,
  storage: CacheStorage,
): Promise<void> {
  const entries = outbox.getEntries().filter(({ status }) => status === 'acknowledged');
  for (const entry of entries) {
    await fetchResult(account, entry).catch(ignoreLostAccess);
  }
  try {
    await storage.flush();
  } catch {
    // Storage is full, so the entries remain the only stored copy of their changes.
    return;
  }
  // A server restore may have requeued an entry in the meantime.
  const settledEntries = entries.filter((entry) => outbox.entries.get(entry.id) === entry);
  await Promise.all(settledEntries.map((entry) => outbox.removeEntry(entry)));
}

async function fetchResult(account: AccountReplica, entry: OutboxEntry): Promise<void> {
  const workspace = account.getWorkspaceReplica(entry.workspaceId);
  const { type, scopeId, targetId } = entry.mutation;
  if (type.startsWith('task.')) {
    await fetchRevision(workspace.tasks.getReplica(scopeId), entry.revision);
  } else if (type.startsWith('page.')) {
    const tree = workspace.pages.getReplica(scopeId);
    await fetchRevision(tree, entry.revision);
    const page = (await tree.loadState())?.items.find(({ id }) => id === targetId);
    await fetchRevision(workspace.getPageContents(scopeId).getReplica(targetId), page?.version);
  } else {
    await fetchRevision(workspace.messages.getReplica(scopeId), entry.revision);
  }
}

function fetchRevision(replica: ScopeReplica, revision = 0): Promise<void> {
  replica.recordRevision(revision);
  return replica.fetchIfStale();
}

function ignoreLostAccess(error: unknown): void {
  if (!(error instanceof ApiError && [403, 404].includes(error.status))) {
    throw error;
  }
}
