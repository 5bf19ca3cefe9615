import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { usePageDraftCollection } from '../hooks/usePageDrafts';
import type { PageDraft } from '../services/pageDrafts';

interface DiscardDraftDialogProps {
  draft: PageDraft;
  onClose: () => void;
}

export function DiscardDraftDialog({ draft, onClose }: DiscardDraftDialogProps): ReactNode {
  const { t } = useTranslation('docs');
  const { deleteDraft } = usePageDraftCollection();
  return (
    <ConfirmDialog
      title={t('drafts.discardTitle')}
      message={t('drafts.discardMessage', { title: draft.title.trim() || t('untitled') })}
      confirmLabel={t('discard')}
      isDestructive
      onConfirm={() => deleteDraft(draft.pageId)}
      onClose={onClose}
    />
  );
}
