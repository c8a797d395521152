import Headset from 'lucide-react-native/icons/headset';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAppConfig } from '@/hooks/useAppConfig';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDialer } from '@/hooks/useDialer';

export function SupportSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dialNumber = useDialer();
  const hotline = useAppConfig().data?.hotline;
  return (
    <Section title={t('profile.sections.help')}>
      <RowGroup>
        {hotline ? (
          <ListRow
            icon={Headset}
            title={t('common.callHotline')}
            description={hotline}
            onPress={() => dialNumber(hotline)}
          />
        ) : null}
        <ListRow
          icon={LifeBuoy}
          title={t('profile.help')}
          onPress={() => navigation.navigate('Support')}
        />
        <ListRow
          icon={Info}
          title={t('profile.about')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Section>
  );
}
