import { statusInputSchema, type Order } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { FormPhotoField } from '@/components/forms/FormPhotoField';
import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useContractForm } from '@/hooks/useContractForm';
import { useDiscardConfirmation } from '@/hooks/useDiscardGuard';
import { useFormat } from '@/hooks/useFormat';
import { findOpenChange } from '@/lib/orderHistory';

const finishInputSchema = statusInputSchema.pick({ photoUrls: true });

interface FinishSheetProps {
  order: Order;
  isOpen: boolean;
  onClose: () => void;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (input: { photoUrls: string[] }) => Promise<unknown>;
}

export function FinishSheet({ order, isOpen, onClose, onSubmit }: FinishSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const confirmDiscard = useDiscardConfirmation();
  const form = useContractForm(finishInputSchema, { photoUrls: [] });

  async function handleClose(): Promise<void> {
    if (!form.getValues('photoUrls')?.length || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={handleClose}
      onClosed={() => form.reset()}
      submitCount={form.formState.submitCount}
      title={t('orders.finish.title')}
      footer={
        <ActionButton
          label={t('orders.finish.submit')}
          isBusy={form.formState.isSubmitting}
          onPress={() => form.submitForm((input) => onSubmit(input).then(onClose))}
        />
      }
    >
      {findOpenChange(order) && <Banner tone="warning" message={t('orders.finish.lapseWarning')} />}
      <Text weight="medium">
        {t('orders.finish.finalPrice', { amount: formatMoney(order.priceCny) })}
      </Text>
      <FormPhotoField
        control={form.control}
        name="photoUrls"
        label={t('orders.finish.photos')}
        hint={t('orders.finish.message')}
        purpose="order"
      />
    </Sheet>
  );
}
