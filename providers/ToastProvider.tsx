import { createContext, useContext, useMemo, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { getErrorMessage } from '@/services/api/apiError';
import { useRequiredContext } from './useRequiredContext';

interface ToastContent {
  tone: 'success' | 'error' | 'info' | 'warning';
  message: string;
  title?: string;
  onPress?: () => void;
}

interface ToastActions {
  /** Replaces the current toast. */
  showToast: (toast: ToastContent) => void;
  showSuccess: (message: string) => void;
  showError: (error: unknown) => void;
  hideToast: () => void;
}

const CurrentToastContext = createContext<ToastContent | null>(null);
const ToastActionsContext = createContext<ToastActions | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const actions = useMemo<ToastActions>(
    () => ({
      showToast: setToast,
      showSuccess: (message) => setToast({ tone: 'success', message }),
      showError: (error) => setToast({ tone: 'error', message: getErrorMessage(error) }),
      hideToast: () => setToast(null),
    }),
    [],
  );
  return (
    <ToastActionsContext value={actions}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastActionsContext>
  );
}

export function useToast(): ToastActions {
  return useRequiredContext(ToastActionsContext, 'ToastProvider');
}

export function useCurrentToast(): ToastContent | null {
  return useContext(CurrentToastContext);
}
