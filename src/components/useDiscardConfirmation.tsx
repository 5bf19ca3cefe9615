import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { DiscardDialog } from './DiscardDialog';

interface DiscardConfirmation {
  /** Calls `discard`, after asking when there are unsaved changes. */
  confirmDiscard: (discard: () => void) => void;
  discardDialog: ReactNode;
}

/** Asks before leaving the screen while `isDirty`. The caller renders `discardDialog`. */
export function useDiscardConfirmation(isDirty: boolean): DiscardConfirmation {
  const navigation = useNavigation();
  const [request, setRequest] = useState<{ discard: () => void } | null>(null);
  const confirmDiscard = (discard: () => void) => (isDirty ? setRequest({ discard }) : discard());
  usePreventRemove(isDirty, ({ data }) => confirmDiscard(() => navigation.dispatch(data.action)));

  return {
    confirmDiscard,
    discardDialog: request && (
      <DiscardDialog onDiscard={request.discard} onClose={() => setRequest(null)} />
    ),
  };
}
