import Headset from 'lucide-react-native/icons/headset';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useAppConfig } from '@/hooks/useAppConfig';
import { useDialer } from '@/hooks/useDialer';

/** Cannot be pressed until the number has loaded. */
export function HotlineRow(): ReactNode {
  const { t } = useTranslation();
  const hotline = useAppConfig().data?.hotline;
  const dialNumber = useDialer();
  return (
    <ListRow
      icon={Headset}
      title={t('common.callHotline')}
      description={hotline}
      onPress={hotline ? () => dialNumber(hotline) : undefined}
    />
  );
}
