import { statusInputSchema, type Order } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPhotoField } from '@/components/forms/FormPhotoField';
import { FormSheet } from '@/components/forms/FormSheet';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useContractForm } from '@/hooks/useContractForm';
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
  const form = useContractForm(finishInputSchema, { photoUrls: [] });

  return (
    <FormSheet
      form={form}
      title={t('orders.finish.title')}
      isOpen={isOpen}
      onClose={onClose}
      submitLabel={t('orders.finish.submit')}
      onSubmit={onSubmit}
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
    </FormSheet>
  );
}
