import { reportInputSchema, type ReportInput } from '@jianglin/contract';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { Text } from '@/components/ui/Text';
import { useContractForm } from '@/hooks/useContractForm';
import { FormPhotoField } from './FormPhotoField';
import { FormReasonField } from './FormReasonField';
import { FormSheet } from './FormSheet';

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
  const form = useContractForm(reportInputSchema, { reason: '', photoUrls: [] });

  function hasOwnInput({ reason, photoUrls }: z.input<typeof reportInputSchema>): boolean {
    return (reason !== '' && !presets.includes(reason)) || Boolean(photoUrls?.length);
  }

  return (
    <FormSheet
      form={form}
      title={title}
      isOpen={isOpen}
      onClose={onClose}
      hasUnsavedInput={hasOwnInput}
      submitLabel={submitLabel}
      submitVariant={isDestructive ? 'destructive' : 'dark'}
      onSubmit={onSubmit}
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
    </FormSheet>
  );
}
