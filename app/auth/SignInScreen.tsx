import { codeRequestSchema } from '@jianglin/contract';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LanguageButton } from '@/components/auth/LanguageButton';
import { LegalLinks } from '@/components/auth/LegalLinks';
import { BrandMark } from '@/components/brand/BrandMark';
import { ActionButton } from '@/components/common/ActionButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useContractForm } from '@/hooks/useContractForm';
import { useSignIn } from '@/hooks/useSignIn';
import type { ScreenProps, StackParamList } from '@/lib/navigation';
import { useSessionState } from '@/providers/SessionProvider';
import { getServerNow } from '@/services/serverClock';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { hasExpired } = useSessionState();
  const { requestCode } = useSignIn();
  const form = useContractForm(codeRequestSchema, { phone: '' });
  const [lastRequest, setLastRequest] = useState<StackParamList['Code']>();

  async function openCodeScreen({ phone }: { phone: string }): Promise<void> {
    // After going back by mistake, the code just sent is still valid and a new one is refused.
    const hasRecentCode =
      lastRequest?.phone === phone && new Date(lastRequest.resendAt) > getServerNow();
    const request = hasRecentCode ? lastRequest : { phone, resendAt: await requestCode(phone) };
    setLastRequest(request);
    navigation.navigate('Code', request);
  }

  return (
    <Screen contentClassName="gap-6 px-5 pb-4 pt-3">
      <View className="items-end">
        <LanguageButton />
      </View>
      <View className="flex-row items-center gap-3">
        <BrandMark size={56} />
        <Text variant="headline" color="sage">
          {t('common.appName')}
        </Text>
      </View>
      <View className="gap-1">
        <Text role="heading" variant="headline">
          {t('auth.signIn.title')}
        </Text>
        <Text color="muted">{t('auth.signIn.message')}</Text>
      </View>
      {hasExpired && <Banner tone="info" message={t('auth.signIn.expired')} />}
      <FormTextField
        control={form.control}
        name="phone"
        label={t('auth.signIn.phone')}
        placeholder={t('auth.signIn.phonePlaceholder')}
        icon={Smartphone}
        prefix="+86"
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={() => form.submitForm(openCodeScreen)}
      />
      <ActionButton
        label={t('auth.signIn.sendCode')}
        size="large"
        isBusy={form.formState.isSubmitting}
        onPress={() => form.submitForm(openCodeScreen)}
      />
      <View className="grow justify-end">
        <LegalLinks />
      </View>
    </Screen>
  );
}
