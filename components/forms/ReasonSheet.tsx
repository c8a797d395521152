import { reportInputSchema, type ReportInput } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/common/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useContractForm } from '@/hooks/useContractForm';
import { useDiscardConfirmation } from '@/hooks/useDiscardGuard';
import { FormPhotoField } from './FormPhotoField';
import { FormReasonField } from './FormReasonField';

interface ReasonSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  presets: readonly string[];
  /** Adds a field for photos with the upload purpose `order`. */
  photosLabel?: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (input: ReportInput) => Promise<unknown>;
  children?: ReactNode;
}

export function ReasonSheet({
  isOpen,
  onClose,
  title,
  message,
  presets,
  photosLabel,
  submitLabel,
  isDestructive = false,
  onSubmit,
  children,
}: ReasonSheetProps): ReactNode {
  const confirmDiscard = useDiscardConfirmation();
  const form = useContractForm(reportInputSchema, { reason: '', photoUrls: [] });

  async function handleClose(): Promise<void> {
    const { reason, photoUrls } = form.getValues();
    const hasOwnInput = (reason !== '' && !presets.includes(reason)) || Boolean(photoUrls?.length);
    if (!hasOwnInput || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={handleClose}
      onClosed={() => form.reset()}
      title={title}
      submitCount={form.formState.submitCount}
      footer={
        <ActionButton
          label={submitLabel}
          variant={isDestructive ? 'destructive' : 'dark'}
          isBusy={form.formState.isSubmitting}
          onPress={() => form.submitForm((input) => onSubmit(input).then(() => onClose()))}
        />
      }
    >
      {message ? <Text color="slate">{message}</Text> : null}
      <FormReasonField control={form.control} name="reason" presets={presets} />
      {photosLabel ? (
        <FormPhotoField
          control={form.control}
          name="photoUrls"
          label={photosLabel}
          purpose="order"
        />
      ) : null}
      {children}
    </Sheet>
  );
}
