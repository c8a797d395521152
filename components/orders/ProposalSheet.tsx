import { amountField, changeInputSchema, createSlotEndCheck, LIMITS } from '@jianglin/contract';
import type { ChangeInput, Order } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { ActionButton } from '@/components/common/ActionButton';
import { FormPhotoField } from '@/components/forms/FormPhotoField';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormTimeWindowField } from '@/components/time/FormTimeWindowField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useContractForm } from '@/hooks/useContractForm';
import { useDiscardConfirmation } from '@/hooks/useDiscardGuard';
import { useFormat } from '@/hooks/useFormat';
import { useProposeChange } from '@/hooks/useOrders';
import { getFirstBookableDate } from '@/lib/calendar';
import { playSuccessHaptic } from '@/lib/haptics';
import { useToast } from '@/providers/ToastProvider';
import { getServerNow } from '@/services/serverClock';

export type ProposalSubject = 'price' | 'time';

const SCHEMAS: Record<
  ProposalSubject,
  z.ZodType<ChangeInput, z.input<typeof changeInputSchema>>
> = {
  price: changeInputSchema.safeExtend({ priceCny: amountField }),
  time: changeInputSchema.superRefine(createSlotEndCheck(getServerNow)),
};

interface ProposalSheetProps {
  order: Order;
  subject: ProposalSubject;
  isOpen: boolean;
  onClose: () => void;
}

export function ProposalSheet({ order, subject, isOpen, onClose }: ProposalSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatTimeWindow } = useFormat();
  const { showSuccess } = useToast();
  const confirmDiscard = useDiscardConfirmation();
  const proposal = useProposeChange(order);
  const isPrice = subject === 'price';
  const terms = isPrice ? formatMoney(order.priceCny) : formatTimeWindow(order);
  const form = useContractForm(SCHEMAS[subject], {
    priceCny: '',
    timePref: isPrice ? null : 'slot',
    slotDate: isPrice ? null : getFirstBookableDate(getServerNow()),
    slotPart: null,
    reason: '',
    photoUrl: null,
  });
  const { control } = form;

  async function sendProposal(body: ChangeInput): Promise<void> {
    await proposal.mutateAsync({ params: { id: order.id }, body });
    playSuccessHaptic();
    showSuccess(t('orders.proposal.sent'));
    onClose();
  }

  async function handleClose(): Promise<void> {
    const hasInput = form.getValues(['priceCny', 'reason', 'photoUrl']).some(Boolean);
    if (!hasInput || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={handleClose}
      onClosed={() => form.reset()}
      submitCount={form.formState.submitCount}
      title={t(`orders.proposal.${subject}.title`)}
      footer={
        <ActionButton
          label={t('orders.proposal.send')}
          isBusy={form.formState.isSubmitting}
          onPress={() => form.submitForm(sendProposal)}
        />
      }
    >
      <Text color="slate">{t(`orders.proposal.${subject}.current`, { terms })}</Text>
      {isPrice ? (
        <FormTextField
          control={control}
          name="priceCny"
          label={t('orders.proposal.newPrice')}
          prefix="¥"
          inputMode="numeric"
          isRequired
        />
      ) : (
        <FormProvider {...form}>
          <FormTimeWindowField label={t('orders.proposal.newTime')} />
        </FormProvider>
      )}
      <FormTextField
        control={control}
        name="reason"
        label={t('common.reason.label')}
        lengthLimit={LIMITS.reasonLength}
        isRequired
        multiline
      />
      <FormPhotoField
        control={control}
        name="photoUrl"
        label={t('orders.proposal.photo')}
        purpose="order"
      />
    </Sheet>
  );
}
