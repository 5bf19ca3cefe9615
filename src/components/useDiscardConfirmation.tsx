import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardConfirmation {
  /** Calls `discard`, after asking when there are unsaved changes. */
  confirmDiscard: (discard: () => void) => void;
  discardDialog: ReactNode;
}

/** Asks before leaving the screen while `isDirty`. The caller renders `discardDialog`. */
export function useDiscardConfirmation(isDirty: boolean): DiscardConfirmation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [request, setRequest] = useState<{ discard: () => void } | null>(null);
  const confirmDiscard = (discard: () => void) => (isDirty ? setRequest({ discard }) : discard());
  usePreventRemove(isDirty, ({ data }) => confirmDiscard(() => navigation.dispatch(data.action)));

  return {
    confirmDiscard,
    discardDialog: request && (
      <ConfirmDialog
        title={t('discardDialog.title')}
        message={t('discardDialog.message')}
        confirmLabel={t('discard')}
        cancelLabel={t('discardDialog.keepEditing')}
        isDestructive
        onConfirm={request.discard}
        onClose={() => setRequest(null)}
      />
    ),
  };
}
