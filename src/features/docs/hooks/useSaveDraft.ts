import { randomUUID } from 'expo-crypto';

import { useOutbox } from '../../../sync';
import type { PageDraft } from '../services/pageDrafts';
import { usePageDraftCollection } from './usePageDrafts';
import { useSavePage } from './useSavePage';
import type { SpaceTree } from './useSpaceTree';

/**
 * Returns a function that moves a draft into the outbox, and returns the id of the page that this
 * creates, if any. The draft of a page that has since been deleted becomes a new page.
 */
export function useSaveDraft({ space, tree }: SpaceTree): (draft: PageDraft) => string | null {
  const { enqueue } = useOutbox();
  const { deleteDraft } = usePageDraftCollection();
  const savePage = useSavePage();

  function createPage({ parentId, title, contentJson }: PageDraft): string {
    const pageId = randomUUID();
    const canUseParent = parentId !== null && tree.getPage(parentId) && tree.canAddChild(parentId);
    enqueue({
      type: 'page.create',
      scopeId: space.id,
      targetId: pageId,
      parentId: canUseParent ? parentId : null,
      title,
      contentJson,
    });
    return pageId;
  }

  return (draft) => {
    const { pageId, version } = draft;
    let createdPageId = null;
    if (version !== null && tree.getPage(pageId)) savePage({ ...draft, id: pageId, version });
    else createdPageId = createPage(draft);
    deleteDraft(pageId);
    return createdPageId;
  };
}
