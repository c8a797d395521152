import { LIMITS, signInInputSchema } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { ActionButton } from '@/components/common/ActionButton';
import { HotlineButton } from '@/components/common/HotlineButton';
import { CodeInput } from '@/components/ui/CodeInput';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/useAppNavigation';
import { useContractForm } from '@/hooks/useContractForm';
import { useSignIn } from '@/hooks/useSignIn';
import { extractDigitCode } from '@/lib/digitCode';
import { formatPhone } from '@/lib/format';
import type { ScreenProps } from '@/lib/navigation';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactNode {
  const { phone, resendAt } = route.params;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { signIn } = useSignIn();
  const form = useContractForm(signInInputSchema, { phone, code: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { ref, value, onChange } = field;
  const digitCount = LIMITS.signInCodeLength;

  function handleChangeText(text: string): void {
    const code = extractDigitCode(text, digitCount);
    if (code === value) return;
    onChange(code);
    if (code.length === digitCount) void form.submitForm(signIn);
  }

  return (
    <Screen
      header={<Header title={t('auth.code.title')} onBack={goBack} />}
      contentClassName="gap-8 px-5 pb-4 pt-3"
    >
      <Text color="slate">{t('auth.code.message', { digitCount, phone: formatPhone(phone) })}</Text>
      <CodeInput
        ref={ref}
        label={t('auth.code.label')}
        length={digitCount}
        value={value}
        onChangeText={handleChangeText}
        error={fieldState.error?.message}
        autoFocus
      />
      <View className="gap-3">
        <ActionButton
          label={t('auth.code.submit')}
          size="large"
          isBusy={form.formState.isSubmitting}
          onPress={() => form.submitForm(signIn)}
        />
        <ResendCodeButton phone={phone} initialResendAt={resendAt} onResent={() => form.reset()} />
      </View>
      <View className="grow justify-end">
        <HotlineButton variant="text" size="small" />
      </View>
    </Screen>
  );
}
