import { useState, type ReactNode } from 'react';

import { DiscardDialog } from './DiscardDialog';
import { DialogFrame, type DialogFrameProps } from './overlay/DialogFrame';
import { Overlay } from './overlay/Overlay';

interface DialogProps extends DialogFrameProps {
  /** Asks before a dismissal discards what was typed. */
  isDirty?: boolean;
}

export function Dialog({ isDirty = false, onClose, ...frameProps }: DialogProps): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const requestClose = () => (isDirty ? setIsConfirmingDiscard(true) : onClose());
  return (
    <>
      <Overlay onClose={requestClose}>
        <DialogFrame {...frameProps} onClose={requestClose} />
      </Overlay>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
