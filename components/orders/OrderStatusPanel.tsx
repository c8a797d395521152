import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderStatusChip } from '@/components/common/StatusChips';
import { StatusCountdown, StatusFact, StatusPanel } from '@/components/requests/StatusPanel';
import { useFormat } from '@/hooks/useFormat';
import { getActorKey } from '@/lib/orderHistory';
import type { PartyOrder } from '@/lib/partyOrder';

export function OrderStatusPanel({ order }: { order: PartyOrder }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatTimeWindow } = useFormat();
  const { status, viewerRole, addressLine, autoCompleteAt, cancelledBy } = order;
  const isCancelled = status === 'cancelled';
  const isVisitPending = status === 'assigned';
  const actor = cancelledBy && t(`orders.actor.${getActorKey(order, cancelledBy)}`);
  const reason = order.events.find((event) => event.status === status)?.reason;
  const nextStep = t(`orders.status.${viewerRole}.${status}.next`);
  return (
    <StatusPanel
      statusChip={<OrderStatusChip status={status} />}
      priceText={isCancelled ? undefined : formatMoney(order.priceCny)}
      headline={t(`orders.status.${viewerRole}.${status}.headline`, { actor })}
      paragraphs={reason ? [t('orders.status.reason', { reason }), nextStep] : [nextStep]}
      isMuted={isCancelled}
    >
      {isVisitPending && <StatusFact icon={CalendarClock} text={formatTimeWindow(order)} />}
      {isVisitPending && viewerRole === 'worker' && addressLine !== null && (
        <StatusFact icon={MapPin} text={addressLine} />
      )}
      {autoCompleteAt !== null && (
        <StatusCountdown
          deadline={autoCompleteAt}
          getText={(duration) => t('orders.detail.autoCompleteIn', { duration })}
        />
      )}
    </StatusPanel>
  );
}
