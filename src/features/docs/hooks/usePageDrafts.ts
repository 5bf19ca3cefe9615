import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { useDraft, useDraftCollection, useDrafts, type DraftCollection } from '../../../sync';
import type { PageDraft } from '../services/pageDrafts';

const KEY_PREFIX = 'page/';

export function usePageDraft(pageId: string): PageDraft | undefined {
  const [draft] = useDraft<PageDraft>(KEY_PREFIX + pageId);
  return draft;
}

export function usePageDrafts(): PageDraft[] {
  const workspace = useWorkspace();
  return useDrafts<PageDraft>(KEY_PREFIX).filter(({ workspaceId }) => workspaceId === workspace.id);
}

/** The drafts by page id. */
export function usePageDraftCollection(): DraftCollection<PageDraft> {
  return useDraftCollection(KEY_PREFIX);
}
