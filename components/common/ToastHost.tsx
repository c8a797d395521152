import { useEffect, type ReactNode } from 'react';
import { Toast } from '@/components/ui/Toast';
import { useCurrentToast, useToast } from '@/providers/ToastProvider';

const SUCCESS_DURATION_MS = 3000;
/** Other toasts have to be read or pressed. */
const DEFAULT_DURATION_MS = 6000;

export function ToastHost(): ReactNode {
  const toast = useCurrentToast();
  const { hideToast } = useToast();

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.tone === 'success' ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  function handlePress(): void {
    hideToast();
    toast?.onPress?.();
  }

  return toast && <Toast {...toast} onPress={toast.onPress && handlePress} onClose={hideToast} />;
}
