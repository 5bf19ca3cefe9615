import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deletePage, restorePage } from '../../../api/generated';
import { useOpenLink } from '../../../contexts/LinkContext';
import { useToast } from '../../../contexts/ToastContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { usePageScope } from '../../../sync';

interface PageDeletion {
  pageId: string;
  descendantCount: number;
  /** The open page, if it is `pageId` or one of its descendants. Undo opens it again. */
  closedPageId: string | null;
}

/** Returns a function that deletes a page with its descendants, and offers Undo. */
export function useDeletePage(
  spaceId: string,
  onOpenPageDeleted: () => void,
): (deletion: PageDeletion) => void {
  const { t } = useTranslation('docs');
  const { showToast, showErrorToast } = useToast();
  const workspaceId = useWorkspace().id;
  const { refetch: refetchPages } = usePageScope(spaceId);
  // The toast outlives this screen and its navigation object.
  const openLink = useOpenLink();

  async function undoDeletion({ pageId, closedPageId }: PageDeletion) {
    await restorePage({ path: { pageId } });
    if (!closedPageId) return;
    // A page that is missing from the tree would show "No access".
    await refetchPages();
    openLink({ type: 'page', workspaceId, spaceId, pageId: closedPageId });
  }

  const { mutate } = useMutation({
    mutationFn: ({ pageId }: PageDeletion) => deletePage({ path: { pageId } }),
    onSuccess: (_response, deletion) => {
      if (deletion.closedPageId) onOpenPageDeleted();
      showToast({
        message: t('page.deleted', { count: deletion.descendantCount }),
        action: {
          label: t('undo'),
          onPress: () => void undoDeletion(deletion).catch(showErrorToast),
        },
      });
    },
    onError: showErrorToast,
  });
  return mutate;
}
