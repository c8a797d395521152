import type { Order } from '@jianglin/contract';
import { useTranslation } from 'react-i18next';
import { listAgreedPricesCny } from '@/lib/orderHistory';
import { usePorts } from '@/providers/PortsProvider';
import { useToast } from '@/providers/ToastProvider';
import { useTrade } from './useCatalogue';
import { useFormat } from './useFormat';

export function usePriceHistoryText(order: Order): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const amounts = listAgreedPricesCny(order).map(formatMoney);
  return amounts.length > 1
    ? amounts.join(' → ')
    : t('orders.price.unchanged', { amount: formatMoney(order.priceCny) });
}

/** The text leaves out the street line, because it goes to people outside the order. */
export function useShareJobRecord(order: Order): () => Promise<void> {
  const { t } = useTranslation();
  const { formatDate, formatDistrict, formatMoney } = useFormat();
  const { sharing } = usePorts();
  const { showError } = useToast();
  const trade = useTrade(order.tradeId);
  const priceHistoryText = usePriceHistoryText(order);

  return () => {
    const { completedAt, warrantyEndsAt } = order;
    const facts = [
      { label: t('orders.detail.number'), value: order.number },
      { label: t('orders.record.trade'), value: trade?.fullName },
      { label: t('orders.record.description'), value: order.description },
      { label: t('requests.facts.district'), value: formatDistrict(order.district) },
      { label: t('orders.record.worker'), value: order.worker.displayName },
      { label: t('orders.price.final'), value: formatMoney(order.priceCny) },
      { label: t('orders.price.history'), value: priceHistoryText },
      { label: t('orders.record.completedOn'), value: completedAt && formatDate(completedAt) },
      {
        label: t('orders.price.warrantyEnds'),
        value: warrantyEndsAt && formatDate(warrantyEndsAt),
      },
    ];
    const lines = facts.filter(({ value }) => value).map((fact) => t('orders.record.line', fact));
    return sharing.shareText([t('orders.record.heading'), ...lines].join('\n')).catch(showError);
  };
}
