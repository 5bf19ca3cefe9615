import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { Toast, type ToastOptions } from '../components/Toast';
import { getErrorText } from '../i18n';
import { useRequiredContext } from '../utils/useRequiredContext';

const TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

interface ToastActions {
  showToast: (options: ToastOptions) => void;
  showErrorToast: (error: unknown) => void;
}

const ToastContext = createContext<ToastActions | null>(null);

/** Shows the latest toast above `children`, dialogs included. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [actions] = useState<ToastActions>({
    showToast: setToast,
    showErrorToast: (error) => setToast({ message: getErrorText(error), tone: 'error' }),
  });

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toast.action ? ACTION_TIMEOUT_MS : TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

export function useToast(): ToastActions {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
