import type { Mutation, OutboxEntry } from '../../../sync';
import type { PageValues } from './pageDocument';
import type { PageParams } from './pageTree';

export type PageDraft = PageParams &
  PageValues & {
    workspaceId: string;
    parentId: string | null;
    /** The version that was edited, or null for a page that does not exist yet. */
    version: number | null;
  };

export type PageEntry = OutboxEntry & {
  mutation: Extract<Mutation, { type: 'page.create' | 'page.save' }>;
};

/** The server refused the request itself, so a retry would fail in the same way. */
const REFUSAL_STATUSES = [403, 404, 413, 422];

export function isUnsentPageEntry(entry: OutboxEntry): entry is PageEntry {
  return entry.status !== 'acknowledged' && entry.mutation.type.startsWith('page.');
}

export function isConflictedEntry({ error }: OutboxEntry): boolean {
  return error?.code === 'page_version_conflict';
}

export function isRefusedEntry({ error }: OutboxEntry): boolean {
  return error !== undefined && REFUSAL_STATUSES.includes(error.status);
}

/** Returns the latest queued text of the page of `failedEntry`, based on the version it edited. */
export function buildUnsentDraft(failedEntry: PageEntry, entries: PageEntry[]): PageDraft {
  const { workspaceId, mutation } = failedEntry;
  const pageEntries = entries.filter((entry) => entry.mutation.targetId === mutation.targetId);
  const { title, contentJson } = (pageEntries.at(-1) ?? failedEntry).mutation;
  return {
    workspaceId,
    spaceId: mutation.scopeId,
    pageId: mutation.targetId,
    title,
    contentJson,
    parentId: mutation.type === 'page.create' ? mutation.parentId : null,
    version: mutation.type === 'page.save' ? mutation.version : null,
  };
}
