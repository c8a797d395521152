import { useTranslation } from 'react-i18next';
import { usePorts } from '@/providers/PortsProvider';
import { useToast } from '@/providers/ToastProvider';
import type { Dialer } from '@/services/ports';

/** Returns a function that dials, or shows the number on a device that cannot make calls. */
export function useDialer(): Dialer['dialNumber'] {
  const { t } = useTranslation();
  const { dialer } = usePorts();
  const { showToast } = useToast();
  return (phoneNumber, extension) =>
    dialer.dialNumber(phoneNumber, extension).catch(() => {
      const number = extension
        ? t('common.withExtension', { phoneNumber, extension })
        : phoneNumber;
      showToast({ tone: 'warning', message: t('common.errors.cannotDial', { number }) });
    });
}
