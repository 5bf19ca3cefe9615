import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';
import { DialogFrame, type DialogFrameProps } from './overlay/DialogFrame';
import { Overlay } from './overlay/Overlay';

interface DialogProps extends DialogFrameProps {
  isVisible?: boolean;
  /** Asks before a dismissal discards what was typed. */
  isDirty?: boolean;
}

export function Dialog({
  isVisible = true,
  isDirty = false,
  onClose,
  ...frameProps
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (!isVisible) return null;

  const requestClose = () => (isDirty ? setIsConfirmingDiscard(true) : onClose());
  return (
    <>
      <Overlay onClose={requestClose}>
        <DialogFrame {...frameProps} onClose={requestClose} />
      </Overlay>
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        title={t('discardDialog.title')}
        message={t('discardDialog.message')}
        confirmLabel={t('discard')}
        cancelLabel={t('discardDialog.keepEditing')}
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
