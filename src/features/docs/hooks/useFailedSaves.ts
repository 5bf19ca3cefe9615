import { getPage } from '../../../api/generated';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { useOutbox, useOutboxEntries } from '../../../sync';
import { buildUnsentDraft, isUnsentPageEntry, type PageEntry } from '../services/pageDrafts';
import { usePageDraftCollection } from './usePageDrafts';
import { useSavePage } from './useSavePage';

interface FailedSaves {
  failedEntries: PageEntry[];
  /** Shows the server's page again, and keeps the unsent text as a draft. */
  convertToDraft: (entry: PageEntry) => void;
  /** Queues the unsent text on top of the server's latest version. */
  overwritePage: (entry: PageEntry) => Promise<void>;
}

export function useFailedSaves(): FailedSaves {
  const workspace = useWorkspace();
  const { discard } = useOutbox();
  const { getDraft, setDraft } = usePageDraftCollection();
  const savePage = useSavePage();
  const entries = useOutboxEntries(
    (entry) => entry.workspaceId === workspace.id && isUnsentPageEntry(entry),
  ) as PageEntry[];

  function convertToDraft(entry: PageEntry) {
    const unsentDraft = buildUnsentDraft(entry, entries);
    const { pageId, version } = unsentDraft;
    // An existing draft continues the unsent text, but names a version that was never created.
    setDraft(pageId, { ...unsentDraft, ...getDraft(pageId), version });
    discard(entry.id);
  }

  async function overwritePage(entry: PageEntry) {
    const { data: page } = await getPage({ path: { pageId: entry.mutation.targetId } });
    const { title, contentJson } = buildUnsentDraft(entry, entries);
    discard(entry.id);
    savePage({ ...page, title, contentJson });
  }

  const failedEntries = entries.filter(({ status }) => status === 'failed');
  return { failedEntries, convertToDraft, overwritePage };
}
