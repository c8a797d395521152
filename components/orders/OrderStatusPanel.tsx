import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderStatusChip } from '@/components/common/StatusChips';
import { StatusPanel } from '@/components/requests/StatusPanel';
import { useFormat } from '@/hooks/useFormat';
import type { PartyOrder } from '@/lib/partyOrder';

export function OrderStatusPanel({ order }: { order: PartyOrder }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { status, viewerRole, autoCompleteAt } = order;
  const isCancelled = status === 'cancelled';
  const reason = order.events.find((event) => event.status === status)?.reason;
  const nextStep = t(`orders.status.${viewerRole}.${status}.next`);

  function getCountdownText(duration: string): string {
    return t('orders.detail.autoCompleteIn', { duration });
  }

  return (
    <StatusPanel
      statusChip={<OrderStatusChip status={status} />}
      priceText={isCancelled ? undefined : formatMoney(order.priceCny)}
      headline={t(`orders.status.${viewerRole}.${status}.headline`)}
      paragraphs={reason ? [t('orders.status.reason', { reason }), nextStep] : [nextStep]}
      countdown={
        autoCompleteAt ? { deadline: autoCompleteAt, getText: getCountdownText } : undefined
      }
      isMuted={isCancelled}
    />
  );
}
