import { LANGUAGES } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { Sheet } from '@/components/ui/Sheet';
import { usePreferences } from '@/providers/PreferencesProvider';

const LANGUAGE_CHOICES = ['device', ...LANGUAGES] as const;

interface LanguageSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function LanguageSheet({ isOpen, onClose }: LanguageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { chosenLanguage, updatePreferences } = usePreferences();

  function handleChange(choice: (typeof LANGUAGE_CHOICES)[number]): void {
    updatePreferences({ chosenLanguage: choice === 'device' ? null : choice });
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('profile.language.title')}>
      <RadioGroup
        label={t('profile.language.title')}
        options={LANGUAGE_CHOICES.map((value) => ({
          value,
          label: t(`profile.language.${value}`),
        }))}
        value={chosenLanguage ?? 'device'}
        onChange={handleChange}
      />
    </Sheet>
  );
}
