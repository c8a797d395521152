import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HotlineButton } from '@/components/common/HotlineButton';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { useAppConfig } from '@/hooks/useAppConfig';

export function HotlineCard(): ReactNode {
  const { t } = useTranslation();
  const hotline = useAppConfig().data?.hotline;
  return (
    <Hero>
      <Text weight="medium" color="onSage">
        {t('support.hotline.title')}
      </Text>
      {hotline ? (
        <Text selectable variant="headline" color="white">
          {hotline}
        </Text>
      ) : null}
      <Text variant="caption" color="onSage">
        {t('support.hotline.hint')}
      </Text>
      <HotlineButton variant="secondary" className="mt-3" />
    </Hero>
  );
}
