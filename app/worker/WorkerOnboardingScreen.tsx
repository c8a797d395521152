import { useRef, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ActionButton } from '@/components/common/ActionButton';
import { AppScreen } from '@/components/common/AppScreen';
import { ProfileFields } from '@/components/onboarding/ProfileFields';
import { Banner } from '@/components/ui/Banner';
import { DetailSkeleton } from '@/components/ui/DetailSkeleton';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/hooks/useMe';
import type { UserFile } from '@/hooks/useUserFile';
import { useWorkerProfileDraft, useWorkerProfileForm } from '@/hooks/useWorkerProfileForm';
import type { ProfileDraft } from '@/lib/workerProfileForm';

interface ProfileFormProps {
  title: string;
  draft: UserFile<ProfileDraft>;
}

function ProfileForm({ title, draft }: ProfileFormProps): ReactNode {
  const { t } = useTranslation();
  const { worker: profile } = useMe();
  const { form, submitProfile } = useWorkerProfileForm(draft);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  function getSubmitLabel(): string {
    if (!profile) return t('worker.onboarding.submit');
    return t(profile.verification === 'rejected' ? 'worker.onboarding.resubmit' : 'common.save');
  }

  return (
    <FormProvider {...form}>
      <AppScreen
        title={title}
        scrollRef={scrollRef}
        footer={
          <ActionButton
            label={getSubmitLabel()}
            isBusy={form.formState.isSubmitting}
            onPress={submitProfile}
          />
        }
      >
        {!profile && <Text color="slate">{t('worker.onboarding.intro')}</Text>}
        {profile?.verification === 'rejected' && profile.rejectReason ? (
          <Banner
            tone="error"
            title={t('worker.verification.rejected.title')}
            message={profile.rejectReason}
          />
        ) : null}
        <ProfileFields
          onInvalidSection={(offsetY) => scrollRef.current?.scrollTo({ y: offsetY })}
        />
      </AppScreen>
    </FormProvider>
  );
}

export function WorkerOnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const draft = useWorkerProfileDraft();
  const title = t(useMe().worker ? 'worker.onboarding.editTitle' : 'worker.onboarding.createTitle');
  if (draft.isLoaded) return <ProfileForm title={title} draft={draft} />;
  return (
    <AppScreen title={title}>
      <DetailSkeleton />
    </AppScreen>
  );
}
