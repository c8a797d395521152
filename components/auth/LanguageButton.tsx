import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/providers/PreferencesProvider';
import { PillButton } from './PillButton';

export function LanguageButton(): ReactNode {
  const { t } = useTranslation();
  const { language, updatePreferences } = usePreferences();
  return (
    <PillButton
      icon={Languages}
      label={t('auth.otherLanguage')}
      onPress={() => updatePreferences({ chosenLanguage: language === 'zh' ? 'en' : 'zh' })}
    />
  );
}
