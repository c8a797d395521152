import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormPhotoField } from '@/components/forms/FormPhotoField';
import { Card } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { Field } from '@/components/ui/Field';
import { FieldError } from '@/components/ui/FieldError';
import { InfoRow } from '@/components/ui/InfoRow';
import type { ProfileValues } from '@/lib/workerProfileForm';

/** Without consent the photo field is not mounted, so nothing can be taken or uploaded. */
export function IdPhotoFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileValues>();
  const { field, fieldState } = useController({ control, name: 'idConsent' });
  const { value: hasConsent, onChange } = field;
  return (
    <>
      <View>
        <CheckboxRow
          label={t('worker.onboarding.idConsent')}
          description={t('worker.onboarding.idConsentDetail')}
          isChecked={hasConsent}
          onChange={onChange}
        />
        <FieldError message={fieldState.error?.message} />
      </View>
      {hasConsent ? (
        <View role="group" aria-label={t('worker.onboarding.idPhoto')}>
          <FormPhotoField
            control={control}
            name="idPhotoUrl"
            purpose="id"
            label={t('worker.onboarding.idPhoto')}
            hint={t('worker.onboarding.idPhotoHint')}
            isRequired
          />
        </View>
      ) : (
        <Field label={t('worker.onboarding.idPhoto')} isRequired>
          <Card variant="fill">
            <InfoRow icon={Lock} text={t('worker.onboarding.idPhotoLocked')} />
          </Card>
        </Field>
      )}
    </>
  );
}
