import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useIsOnline } from '../sync';
import { DiscardDialog } from './DiscardDialog';

interface FormStatus {
  isDirty: boolean;
  isSaving: boolean;
}

interface DiscardConfirmation {
  /** Calls `discard`, after asking when there are unsaved changes. */
  confirmDiscard: (discard: () => void) => void;
  discardDialog: ReactNode;
}

/**
 * Asks before leaving the screen while `isDirty`. While `isSaving` it waits, then leaves if the
 * save succeeded and asks if it failed. The caller renders `discardDialog`.
 */
export function useDiscardConfirmation(status: FormStatus): DiscardConfirmation {
  const { isDirty } = status;
  const navigation = useNavigation();
  const [request, setRequest] = useState<{ discard: () => void } | null>(null);
  const confirmDiscard = (discard: () => void) => (isDirty ? setRequest({ discard }) : discard());
  usePreventRemove(isDirty, ({ data }) => confirmDiscard(() => navigation.dispatch(data.action)));

  return {
    confirmDiscard,
    discardDialog: request && (
      <DiscardRequest {...status} onDiscard={request.discard} onClose={() => setRequest(null)} />
    ),
  };
}

interface DiscardRequestProps extends FormStatus {
  onDiscard: () => void;
  onClose: () => void;
}

function DiscardRequest({ isDirty, isSaving, onDiscard, onClose }: DiscardRequestProps) {
  // Offline, a save can stay pending until the connection returns.
  const isWaiting = useIsOnline() && isSaving;
  const completeRequest = useEffectEvent(() => {
    onClose();
    onDiscard();
  });
  useEffect(() => {
    if (!isDirty) completeRequest();
  }, [isDirty]);

  return isDirty && !isWaiting && <DiscardDialog onDiscard={onDiscard} onClose={onClose} />;
}
