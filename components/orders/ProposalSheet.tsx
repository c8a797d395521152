import { amountField, changeInputSchema, createSlotEndCheck, LIMITS } from '@jianglin/contract';
import type { ChangeInput, Order } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormPhotoField } from '@/components/forms/FormPhotoField';
import { FormSheet } from '@/components/forms/FormSheet';
import { FormTextField } from '@/components/forms/FormTextField';
import { FormTimeWindowField } from '@/components/time/FormTimeWindowField';
import { Text } from '@/components/ui/Text';
import { useContractForm } from '@/hooks/useContractForm';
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
  }

  return (
    <FormSheet
      form={form}
      title={t(`orders.proposal.${subject}.title`)}
      isOpen={isOpen}
      onClose={onClose}
      submitLabel={t('orders.proposal.send')}
      onSubmit={sendProposal}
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
        <FormTimeWindowField label={t('orders.proposal.newTime')} />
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
    </FormSheet>
  );
}
