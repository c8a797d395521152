import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useMe } from '@/hooks/useMe';
import { needsNewVerification, type ProfileValues } from '@/lib/workerProfileForm';

export function IdentityWarning(): ReactNode {
  const { t } = useTranslation();
  const user = useMe();
  const { control } = useFormContext<ProfileValues>();
  const [realName, idPhotoUrl] = useWatch({ control, name: ['realName', 'idPhotoUrl'] });
  if (!needsNewVerification(user, { realName, idPhotoUrl })) return null;
  return <Banner tone="warning" message={t('worker.onboarding.identityWarning')} />;
}
