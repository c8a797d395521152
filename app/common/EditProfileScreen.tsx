import { LIMITS, userUpdateSchema, type UserUpdate } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { AppScreen } from '@/components/common/AppScreen';
import { FormPhotoField } from '@/components/forms/FormPhotoField';
import { FormTextField } from '@/components/forms/FormTextField';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/useAppNavigation';
import { useContractForm } from '@/hooks/useContractForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMe, useUpdateMe } from '@/hooks/useMe';
import { formatPhone } from '@/lib/format';
import { playSuccessHaptic } from '@/lib/haptics';
import { useToast } from '@/providers/ToastProvider';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { displayName, avatarUrl, phone } = useMe();
  const goBack = useGoBack();
  const updateMe = useUpdateMe();
  const form = useContractForm(userUpdateSchema, { displayName, avatarUrl });
  const { isDirty, dirtyFields, isSubmitting } = form.formState;
  const releaseGuard = useDiscardGuard(isDirty);

  async function saveProfile(update: UserUpdate): Promise<void> {
    // The server treats any `displayName` that it receives as chosen, and stops deriving one.
    const body = {
      displayName: dirtyFields.displayName ? update.displayName : undefined,
      avatarUrl: dirtyFields.avatarUrl ? update.avatarUrl : undefined,
    };
    await updateMe.mutateAsync({ body });
    playSuccessHaptic();
    showSuccess(t('profile.edit.saved'));
    releaseGuard();
    goBack();
  }

  return (
    <AppScreen
      title={t('profile.edit.title')}
      footer={
        <ActionButton
          label={t('common.save')}
          isBusy={isSubmitting}
          onPress={() => form.submitForm(saveProfile)}
        />
      }
    >
      <FormPhotoField
        control={form.control}
        name="avatarUrl"
        label={t('profile.edit.photo')}
        purpose="avatar"
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('profile.edit.name')}
        hint={t('profile.edit.nameHint')}
        lengthLimit={LIMITS.displayNameLength}
        autoComplete="nickname"
        enterKeyHint="done"
        isRequired
      />
      {phone ? (
        <Field label={t('profile.edit.phone')} hint={t('profile.edit.phoneHint')}>
          <Text variant="subheading" weight="medium" color="slate">
            {formatPhone(phone)}
          </Text>
        </Field>
      ) : null}
    </AppScreen>
  );
}
