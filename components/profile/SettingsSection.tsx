import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePreferences } from '@/providers/PreferencesProvider';
import { LanguageSheet } from './LanguageSheet';

export function SettingsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { language, isLargeText, updatePreferences } = usePreferences();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  return (
    <Section title={t('profile.sections.settings')}>
      <RowGroup>
        <SwitchRow
          icon={ALargeSmall}
          label={t('profile.largeText.title')}
          description={t('profile.largeText.description')}
          isOn={isLargeText}
          onChange={(isOn) => updatePreferences({ isLargeText: isOn })}
        />
        <ListRow
          icon={BellRing}
          title={t('profile.notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon={Languages}
          title={t('profile.language.title')}
          value={t(`profile.language.${language}`)}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
      </RowGroup>
      <LanguageSheet isOpen={isLanguageSheetOpen} onClose={() => setIsLanguageSheetOpen(false)} />
    </Section>
  );
}
