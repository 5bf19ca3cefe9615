import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { Toast, type ToastOptions } from '../components/Toast';
import { getErrorText } from '../i18n';
import { useIsScreenReaderEnabled } from '../utils/useIsScreenReaderEnabled';
import { useRequiredContext } from '../utils/useRequiredContext';

const TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

interface ToastActions {
  showToast: (options: ToastOptions) => void;
  showErrorToast: (error: unknown) => void;
  dismissActionToast: () => void;
}

const ToastContext = createContext<ToastActions | null>(null);

/** Shows the latest toast above `children`, dialogs included. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  // Each toast has its own `id`, so a repeated message is announced again.
  const [toast, setToast] = useState<(ToastOptions & { id: number }) | null>(null);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const showToast = (options: ToastOptions) =>
    setToast((previousToast) => ({ ...options, id: (previousToast?.id ?? 0) + 1 }));
  const [actions] = useState<ToastActions>({
    showToast,
    showErrorToast: (error) => showToast({ message: getErrorText(error), tone: 'error' }),
    dismissActionToast: () =>
      setToast((currentToast) => (currentToast?.action ? null : currentToast)),
  });

  useEffect(() => {
    // Reaching the action with a screen reader can take longer than any timeout.
    if (!toast || (toast.action && isScreenReaderEnabled)) return;
    const timer = setTimeout(() => setToast(null), toast.action ? ACTION_TIMEOUT_MS : TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast, isScreenReaderEnabled]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <Toast key={toast.id} {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

export function useToast(): ToastActions {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
