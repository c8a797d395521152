import { zodResolver } from '@hookform/resolvers/zod';
import { createErrorMap } from '@jianglin/contract';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { usePreferences } from '@/providers/PreferencesProvider';
import { useToast } from '@/providers/ToastProvider';
import { ApiError } from '@/services/api/apiError';

export type ContractForm<Input extends FieldValues, Output> = UseFormReturn<
  Input,
  unknown,
  Output
> & {
  /**
   * Validates, then awaits `onValid`. If that rejects, the server's field messages go beside their
   * fields and any other error into a toast. A call during a submission does nothing.
   */
  submitForm: (onValid: (values: Output) => Promise<unknown>) => Promise<void>;
};

/** `defaultValues` must name every field that can show an error. */
export function useContractForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): ContractForm<Input, Output> {
  const { language } = usePreferences();
  const { showError, hideToast } = useToast();
  const isSubmittingRef = useRef(false);
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: createErrorMap(language) }),
  });

  function isFieldName(name: string): name is Path<Input> {
    return name in form.getValues();
  }

  function reportError(error: unknown): void {
    const fields = error instanceof ApiError ? error.fields : {};
    let hasFieldError = false;
    for (const [path, message] of Object.entries(fields)) {
      const [name = path] = path.split('.');
      if (!isFieldName(name)) continue;
      form.setError(name, { type: 'server', message }, { shouldFocus: !hasFieldError });
      hasFieldError = true;
    }
    if (!hasFieldError) showError(error);
  }

  async function submitForm(onValid: (values: Output) => Promise<unknown>): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    // The previous attempt's error must not stay on screen after this one succeeds.
    hideToast();
    try {
      await form.handleSubmit((values) => onValid(values).catch(reportError))();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return { ...form, submitForm };
}
