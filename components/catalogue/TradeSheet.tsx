import {
  LIMITS,
  tradeInputSchema,
  type Trade,
  type TradeGroup,
  type TradeInput,
} from '@jianglin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { useContractForm } from '@/hooks/useContractForm';
import { useDiscardConfirmation } from '@/hooks/useDiscardGuard';
import { useFormat } from '@/hooks/useFormat';
import { useCreateTrade, useUpdateTrade } from '@/hooks/useOperator';
import { playSuccessHaptic } from '@/lib/haptics';
import { useToast } from '@/providers/ToastProvider';

export interface TradeEditTarget {
  group: TradeGroup;
  /** The trade to rename. Without it, a trade is added to `group`. */
  trade?: Trade;
}

/** Opens when it mounts, so that each edit starts with its own form. */
export function TradeSheet({
  group,
  trade,
  onClosed,
}: TradeEditTarget & { onClosed: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const { showSuccess } = useToast();
  const confirmDiscard = useDiscardConfirmation();
  const createTrade = useCreateTrade();
  const updateTrade = useUpdateTrade();
  const [isOpen, setIsOpen] = useState(true);
  const form = useContractForm(tradeInputSchema, {
    groupId: group.id,
    name: trade?.name ?? '',
    nameEn: trade?.nameEn ?? '',
  });
  const { isDirty, isSubmitting } = form.formState;

  async function saveTrade({ groupId, ...names }: TradeInput): Promise<void> {
    if (trade) await updateTrade.mutateAsync({ params: { id: trade.id }, body: names });
    else await createTrade.mutateAsync({ body: { groupId, ...names } });
    playSuccessHaptic();
    showSuccess(t('operator.catalogue.saved'));
    setIsOpen(false);
  }

  async function handleClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) setIsOpen(false);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={handleClose}
      onClosed={onClosed}
      submitCount={form.formState.submitCount}
      title={t(trade ? 'operator.catalogue.rename' : 'operator.catalogue.add')}
      footer={
        <ActionButton
          label={t('common.save')}
          isBusy={isSubmitting}
          onPress={() => form.submitForm(saveTrade)}
        />
      }
    >
      <Chip label={formatName(group)} tone="tint" />
      <FormTextField
        control={form.control}
        name="name"
        label={t('operator.catalogue.name')}
        lengthLimit={LIMITS.tradeNameLength}
        isRequired
      />
      <FormTextField
        control={form.control}
        name="nameEn"
        label={t('operator.catalogue.nameEn')}
        lengthLimit={LIMITS.tradeNameLength}
        isRequired
      />
    </Sheet>
  );
}
