import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { usePorts } from '@/providers/PortsProvider';

export function CameraDeniedHint(): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = usePorts();
  return (
    <Banner
      tone="warning"
      icon={CameraOff}
      message={t('photos.cameraDenied')}
      action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
    />
  );
}
