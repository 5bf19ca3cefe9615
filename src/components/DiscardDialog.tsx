import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('discardDialog.title')}
      message={t('discardDialog.message')}
      confirmLabel={t('discard')}
      cancelLabel={t('discardDialog.keepEditing')}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
