import {
  CERTIFICATE_KINDS,
  certificateInputSchema,
  type CertificateInput,
} from '@jianglin/contract';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { FormPhotoField } from '@/components/forms/FormPhotoField';
import { FormSheet } from '@/components/forms/FormSheet';
import { FormTextField } from '@/components/forms/FormTextField';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { Field } from '@/components/ui/Field';
import { useAddCertificate } from '@/hooks/useCertificates';
import { useContractForm } from '@/hooks/useContractForm';
import { playSuccessHaptic } from '@/lib/haptics';
import { normalizeTypedDate } from '@/lib/typedDate';
import { useToast } from '@/providers/ToastProvider';

/** The expiry date is typed, because a calendar would need a press for each month until then. */
function createFormSchema(dateError: string): z.ZodType<CertificateInput, CertificateInput> {
  return certificateInputSchema.extend({
    expiresOn: z
      .string()
      .transform(normalizeTypedDate)
      .refine((date) => certificateInputSchema.shape.expiresOn.safeParse(date).success, dateError),
  });
}

interface AddCertificateSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function AddCertificateSheet({ isOpen, onClose }: AddCertificateSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const addCertificate = useAddCertificate();
  const form = useContractForm(createFormSchema(t('worker.certificates.expiryInvalid')), {
    kind: undefined,
    photoUrl: '',
    expiresOn: '',
  });

  async function submitCertificate(body: CertificateInput): Promise<void> {
    await addCertificate.mutateAsync({ body });
    playSuccessHaptic();
    showSuccess(t('worker.certificates.submitted'));
  }

  return (
    <FormSheet
      form={form}
      title={t('worker.certificates.add')}
      isOpen={isOpen}
      onClose={onClose}
      submitLabel={t('worker.certificates.submit')}
      onSubmit={submitCertificate}
    >
      <Controller
        control={form.control}
        name="kind"
        render={({ field, fieldState }) => (
          <Field label={t('worker.certificates.kind')} error={fieldState.error?.message} isRequired>
            <View
              role="radiogroup"
              aria-label={t('worker.certificates.kind')}
              className="flex-row flex-wrap gap-2"
            >
              {CERTIFICATE_KINDS.map((kind) => (
                <ChoiceChip
                  key={kind}
                  label={t(`worker.certificates.kinds.${kind}`)}
                  isSelected={field.value === kind}
                  onPress={() => field.onChange(kind)}
                />
              ))}
            </View>
          </Field>
        )}
      />
      <FormPhotoField
        control={form.control}
        name="photoUrl"
        purpose="certificate"
        label={t('worker.certificates.photo')}
        hint={t('worker.certificates.photoHint')}
        isRequired
      />
      <FormTextField
        control={form.control}
        name="expiresOn"
        label={t('worker.certificates.expiry')}
        placeholder={t('worker.certificates.expiryPlaceholder')}
        hint={t('worker.certificates.expiryHint')}
        inputMode="numeric"
        isRequired
      />
    </FormSheet>
  );
}
