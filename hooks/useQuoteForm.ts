import { responseInputSchema } from '@jianglin/contract';
import type { JobDetail, JobResponse, ResponseInput } from '@jianglin/contract';
import { useEffect } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { playSuccessHaptic } from '@/lib/haptics';
import { useToast } from '@/providers/ToastProvider';
import { useContractForm } from './useContractForm';
import { useSubmitResponse } from './useJobs';

export const BREAKDOWN_FIELDS = ['labourCny', 'materialsCny', 'callOutCny'] as const;

type QuoteValues = z.input<typeof responseInputSchema>;

export interface QuoteForm {
  control: Control<QuoteValues, unknown, ResponseInput>;
  isDirty: boolean;
  isSubmitting: boolean;
  setPrice: (quoteCny: number) => void;
  sendQuote: () => Promise<void>;
}

/** A withdrawn quote fills the form, since withdrawing is how a quote is changed. */
function getInitialValues(response: JobResponse | null): QuoteValues {
  return {
    quoteCny: String(response?.quoteCny ?? ''),
    labourCny: String(response?.labourCny ?? ''),
    materialsCny: String(response?.materialsCny ?? ''),
    callOutCny: String(response?.callOutCny ?? ''),
    arrivalMinutes: response?.arrivalMinutes ?? null,
    warrantyDays: response?.warrantyDays ?? null,
    note: response?.note ?? '',
  };
}

export function useQuoteForm(job: JobDetail): QuoteForm {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const submitResponse = useSubmitResponse(job);
  const form = useContractForm(responseInputSchema, getInitialValues(job.response));
  const { subscribe, getFieldState, trigger } = form;

  // A wrong total is reported on `quoteCny`, and the form revalidates only the field that changed.
  useEffect(
    () =>
      subscribe({
        name: BREAKDOWN_FIELDS,
        formState: { values: true },
        callback() {
          if (getFieldState('quoteCny').invalid) void trigger('quoteCny');
        },
      }),
    [subscribe, getFieldState, trigger],
  );

  async function handleValid(body: ResponseInput): Promise<void> {
    await submitResponse.mutateAsync({ params: { id: job.id }, body });
    playSuccessHaptic();
    showSuccess(t('worker.quote.sent'));
  }

  return {
    control: form.control,
    isDirty: form.formState.isDirty,
    isSubmitting: form.formState.isSubmitting,
    setPrice: (quoteCny) =>
      form.setValue('quoteCny', String(quoteCny), { shouldDirty: true, shouldValidate: true }),
    sendQuote: () => form.submitForm(handleValid),
  };
}
