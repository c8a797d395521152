import type { ComponentProps, ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { ActionButton } from '@/components/common/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import type { ContractForm } from '@/hooks/useContractForm';
import { useDiscardConfirmation } from '@/hooks/useDiscardGuard';

interface FormSheetProps<Input extends FieldValues, Output> {
  form: ContractForm<Input, Output>;
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Called once the sheet has left the screen. The default resets the form. */
  onClosed?: () => void;
  /** Decides whether closing needs a confirmation. By default, any changed field does. */
  hasUnsavedInput?: (values: Input) => boolean;
  submitLabel: string;
  submitVariant?: ComponentProps<typeof ActionButton>['variant'];
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (values: Output) => Promise<unknown>;
  secondaryAction?: ReactNode;
  children: ReactNode;
}

export function FormSheet<Input extends FieldValues, Output>({
  form,
  title,
  isOpen,
  onClose,
  onClosed = () => form.reset(),
  hasUnsavedInput,
  submitLabel,
  submitVariant,
  onSubmit,
  secondaryAction,
  children,
}: FormSheetProps<Input, Output>): ReactNode {
  const confirmDiscard = useDiscardConfirmation();
  const { isDirty, isSubmitting, submitCount } = form.formState;

  async function handleClose(): Promise<void> {
    const needsConfirmation = hasUnsavedInput?.(form.getValues()) ?? isDirty;
    if (!needsConfirmation || (await confirmDiscard())) onClose();
  }

  async function submitValues(values: Output): Promise<void> {
    await onSubmit(values);
    onClose();
  }

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={handleClose}
      onClosed={onClosed}
      submitCount={submitCount}
      footer={
        <>
          <ActionButton
            label={submitLabel}
            variant={submitVariant}
            isBusy={isSubmitting}
            onPress={() => form.submitForm(submitValues)}
          />
          {secondaryAction}
        </>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
