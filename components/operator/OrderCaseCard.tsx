import type { OrderCase } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TradeIcon } from '@/components/trades/TradeIcon';
import { useTrade } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { CaseCard, type CaseCardProps } from './CaseCard';

interface OrderCaseCardProps extends Omit<CaseCardProps, 'leading' | 'title' | 'subtitle'> {
  order: OrderCase;
}

export function OrderCaseCard({ order, ...cardProps }: OrderCaseCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const trade = useTrade(order.tradeId);
  const subtitleLines = [
    `${t('operator.orderNumber', { number: order.number })} · ${formatMoney(order.priceCny)}`,
    `${order.customerName} · ${order.workerName}`,
  ];
  return (
    <CaseCard
      leading={<TradeIcon tradeId={order.tradeId} />}
      title={trade?.name ?? ''}
      subtitle={subtitleLines.join('\n')}
      timestamp={order.statusChangedAt}
      {...cardProps}
    />
  );
}
