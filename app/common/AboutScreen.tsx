import Constants from 'expo-constants';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandMark } from '@/components/brand/BrandMark';
import { AppScreen } from '@/components/common/AppScreen';
import { QueryView } from '@/components/common/QueryView';
import { CompanyCard } from '@/components/support/CompanyCard';
import { CardListSkeleton } from '@/components/ui/CardListSkeleton';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useAppConfig } from '@/hooks/useAppConfig';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const configQuery = useAppConfig();
  return (
    <AppScreen title={t('support.about.title')}>
      <View className="items-center gap-2 pt-2">
        <BrandMark size={72} />
        <View className="items-center">
          <Text variant="headline">{t('common.appName')}</Text>
          <Text color="muted">{t('support.about.tagline')}</Text>
        </View>
        <Chip label={t('support.about.version', { version: Constants.expoConfig?.version })} />
      </View>
      <RowGroup>
        <ListRow
          icon={ScrollText}
          title={t('support.legal.terms')}
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('support.legal.privacy')}
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
      </RowGroup>
      <QueryView query={configQuery} skeleton={<CardListSkeleton count={1} />}>
        {(config) => <CompanyCard config={config} />}
      </QueryView>
    </AppScreen>
  );
}
