import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IntroSlides } from '@/components/auth/IntroSlides';
import { LanguageButton } from '@/components/auth/LanguageButton';
import { LegalLinks } from '@/components/auth/LegalLinks';
import { PillButton } from '@/components/auth/PillButton';
import { IntroBackdrop } from '@/components/brand/IntroBackdrop';
import { Dialog } from '@/components/ui/Dialog';
import { usePreferences } from '@/providers/PreferencesProvider';

export function IntroductionScreen(): ReactNode {
  const { t } = useTranslation();
  const { updatePreferences } = usePreferences();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  return (
    <View className="flex-1 bg-ink">
      <IntroBackdrop />
      <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <View className="flex-row justify-between px-4 py-3">
          <LanguageButton />
          <PillButton
            label={t('auth.introduction.skip')}
            onPress={() => setIsAskingConsent(true)}
          />
        </View>
        <IntroSlides onFinish={() => setIsAskingConsent(true)} />
      </View>
      <Dialog
        // The dialog would otherwise cover the legal text that it links to.
        isOpen={isAskingConsent && isFocused}
        onClose={() => setIsAskingConsent(false)}
        title={t('auth.consent.title')}
        message={t('auth.consent.message')}
        cancelLabel={t('auth.consent.decline')}
        confirm={{
          label: t('auth.consent.agree'),
          onPress: () => updatePreferences({ hasConsented: true }),
        }}
      >
        <LegalLinks />
      </Dialog>
    </View>
  );
}
