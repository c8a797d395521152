import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HotlineRow } from '@/components/common/HotlineRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function SupportSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('profile.sections.help')}>
      <RowGroup>
        <HotlineRow />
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
