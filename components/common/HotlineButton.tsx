import Headset from 'lucide-react-native/icons/headset';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useAppConfig } from '@/hooks/useAppConfig';
import { useDialer } from '@/hooks/useDialer';

type HotlineButtonProps = Pick<ComponentProps<typeof Button>, 'variant' | 'size' | 'className'>;

export function HotlineButton(buttonProps: HotlineButtonProps): ReactNode {
  const { t } = useTranslation();
  const hotline = useAppConfig().data?.hotline;
  const dialNumber = useDialer();
  return (
    <Button
      label={t('common.callHotline')}
      icon={Headset}
      variant="outline"
      isDisabled={!hotline}
      onPress={() => hotline && dialNumber(hotline)}
      {...buttonProps}
    />
  );
}
