import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deletePage, restorePage } from '../../../api/generated';
import { useToast } from '../../../contexts/ToastContext';

interface DeletePageOptions {
  descendantCount: number;
  onDeleted: () => void;
}

/** Returns a function that deletes the page with its descendants, and offers Undo. */
export function useDeletePage(
  pageId: string,
  { descendantCount, onDeleted }: DeletePageOptions,
): () => void {
  const { t } = useTranslation('docs');
  const { showToast, showErrorToast } = useToast();
  const path = { pageId };

  const { mutate } = useMutation({
    mutationFn: () => deletePage({ path }),
    onSuccess: () => {
      onDeleted();
      showToast({
        message: t('page.deleted', { count: descendantCount }),
        action: {
          label: t('undo'),
          onPress: () => void restorePage({ path }).catch(showErrorToast),
        },
      });
    },
    onError: showErrorToast,
  });
  return () => mutate();
}
