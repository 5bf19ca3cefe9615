import type { DocPage, DocPageSummary } from '../../api/generated';
import type { OutboxEntry } from '../outbox/Mutation';
import { PendingRows, type PendingState } from './PendingRows';

interface PendingPageState extends PendingState {
  /** The server's `version`, while queued saves have raised `version` beyond it. */
  serverVersion?: number;
}

export type LocalPage = DocPageSummary & PendingPageState;
export type LocalPageContent = DocPage & PendingPageState;

/** A page's content is cached after its tree, so the tree's revision does not decide this. */
export function isEntryUnappliedToContent(
  { mutation, status }: OutboxEntry,
  cachedVersion = 0,
): boolean {
  return (
    status !== 'acknowledged' || mutation.type !== 'page.save' || mutation.version >= cachedVersion
  );
}

/**
 * Predicts the pages after the server has applied `entries`. Each save raises `version` by one,
 * as on the server, so an edit of a queued save names the version that this save will create.
 */
export function applyPendingPageMutations<Page extends LocalPage>(
  pages: Page[],
  entries: OutboxEntry[],
): (Page | LocalPageContent)[] {
  if (entries.length === 0) {
    return pages;
  }
  const rows = new PendingRows<Page | LocalPageContent>(pages);
  for (const entry of entries) {
    const { mutation, userId: updatedBy, createdAt: updatedAt } = entry;
    const page = rows.getRow(mutation.targetId);
    if (mutation.type === 'page.create' && !page) {
      const { targetId: id, scopeId: spaceId, parentId, title, contentJson } = mutation;
      const order = Number.MAX_SAFE_INTEGER;
      rows.setPendingRow(
        { id, spaceId, parentId, title, contentJson, order, updatedBy, updatedAt, version: 1 },
        entry,
      );
    } else if (mutation.type === 'page.save' && page) {
      const { title, contentJson } = mutation;
      const versions = {
        version: mutation.version + 1,
        serverVersion: page.serverVersion ?? page.version,
      };
      rows.setPendingRow({ ...page, title, contentJson, updatedBy, updatedAt, ...versions }, entry);
    }
  }
  return rows.getRows();
}
