import { LIMITS } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormPhotoField } from '@/components/forms/FormPhotoField';
import { FormSections } from '@/components/forms/FormSections';
import { FormTextField } from '@/components/forms/FormTextField';
import { Section } from '@/components/ui/Section';
import { useMe } from '@/hooks/useMe';
import type { ProfileValues } from '@/lib/workerProfileForm';
import { IdentityWarning } from './IdentityWarning';
import { IdPhotoFields } from './IdPhotoFields';
import { BaseField, RadiusField } from './ServiceAreaFields';
import { TradesField } from './TradesField';

function RealNameField(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileValues>();
  return (
    <Section title={t('worker.onboarding.identitySection')}>
      <FormTextField
        control={control}
        name="realName"
        label={t('worker.onboarding.realName')}
        hint={t('worker.onboarding.realNameHint')}
        autoComplete="name"
        isRequired
      />
      <IdentityWarning />
    </Section>
  );
}

function PublicFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileValues>();
  return (
    <Section title={t('worker.onboarding.publicSection')}>
      <View role="group" aria-label={t('worker.onboarding.portrait')} className="pb-3">
        <FormPhotoField
          control={control}
          name="avatarUrl"
          purpose="avatar"
          label={t('worker.onboarding.portrait')}
          hint={t('worker.onboarding.portraitHint')}
        />
      </View>
      <FormTextField
        control={control}
        name="bio"
        label={t('worker.onboarding.bio')}
        placeholder={t('worker.onboarding.bioPlaceholder')}
        lengthLimit={LIMITS.bioLength}
        multiline
      />
    </Section>
  );
}

export function ProfileFields({
  onInvalidSection,
}: {
  onInvalidSection: (offsetY: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  const isVerified = useMe().worker?.verification === 'verified';
  const tradesSection = (
    <Section title={t('worker.onboarding.serviceSection')}>
      <TradesField />
    </Section>
  );
  const identitySections = [
    { fieldNames: ['realName'], content: <RealNameField /> },
    { fieldNames: ['idConsent', 'idPhotoUrl'], content: <IdPhotoFields /> },
  ];
  const serviceSections = [
    { fieldNames: ['tradeIds'], content: tradesSection },
    { fieldNames: ['baseLat', 'baseLng'], content: <BaseField /> },
    { fieldNames: ['radiusKm'], content: <RadiusField /> },
    { fieldNames: ['avatarUrl', 'bio'], content: <PublicFields /> },
  ];
  // A verified worker comes back to change trades or radius, and rarely their identity.
  const sections = isVerified
    ? [...serviceSections, ...identitySections]
    : [...identitySections, ...serviceSections];
  return <FormSections sections={sections} onInvalidSection={onInvalidSection} />;
}
