import {
  LIMITS,
  tradeInputSchema,
  type Trade,
  type TradeGroup,
  type TradeInput,
} from '@jianglin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms/FormSheet';
import { FormTextField } from '@/components/forms/FormTextField';
import { Chip } from '@/components/ui/Chip';
import { useContractForm } from '@/hooks/useContractForm';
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
  const createTrade = useCreateTrade();
  const updateTrade = useUpdateTrade();
  const [isOpen, setIsOpen] = useState(true);
  const form = useContractForm(tradeInputSchema, {
    groupId: group.id,
    name: trade?.name ?? '',
    nameEn: trade?.nameEn ?? '',
  });

  async function saveTrade({ groupId, ...names }: TradeInput): Promise<void> {
    if (trade) await updateTrade.mutateAsync({ params: { id: trade.id }, body: names });
    else await createTrade.mutateAsync({ body: { groupId, ...names } });
    playSuccessHaptic();
    showSuccess(t('operator.catalogue.saved'));
  }

  return (
    <FormSheet
      form={form}
      title={t(trade ? 'operator.catalogue.rename' : 'operator.catalogue.add')}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onClosed={onClosed}
      submitLabel={t('common.save')}
      onSubmit={saveTrade}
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
    </FormSheet>
  );
}
