import type { Order, OrderActor, OrderChange, OrderEvent, OrderStatus } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoThumbnails } from '@/components/photos/PhotoThumbnails';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import { useFormat } from '@/hooks/useFormat';
import { getActorKey, listOrderHistory, type OrderHistoryEntry } from '@/lib/orderHistory';

const PENDING_STEPS = {
  assigned: ['in_progress', 'awaiting_confirmation', 'completed'],
  in_progress: ['awaiting_confirmation', 'completed'],
  awaiting_confirmation: ['completed'],
  disputed: ['decision'],
  completed: [],
  cancelled: [],
} as const satisfies Record<OrderStatus, readonly string[]>;

const CHANGE_STATES: Record<OrderChange['status'], TimelineStep['state']> = {
  open: 'current',
  accepted: 'finished',
  declined: 'skipped',
  withdrawn: 'skipped',
  lapsed: 'skipped',
};

function renderPhotos(photos: readonly string[]): ReactNode {
  if (photos.length === 0) return null;
  return <PhotoThumbnails photos={photos} thumbnailClassName="size-16 rounded-xl" />;
}

export function OrderTimeline({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney, formatTimeWindow } = useFormat();

  function getActorName(actor: OrderActor): string {
    return t(`orders.actor.${getActorKey(order, actor)}`);
  }

  function createEventStep({ status, actor, reason, photoUrls }: OrderEvent): TimelineStep {
    return {
      key: status,
      title:
        actor === 'system'
          ? t('orders.timeline.autoCompleted')
          : t(`orders.timeline.event.${status}`, { actor: getActorName(actor) }),
      state: status === 'disputed' || status === 'cancelled' ? 'failed' : 'finished',
      description: reason ?? undefined,
      tag: status === 'assigned' ? formatMoney(order.response.quoteCny) : undefined,
      attachment: renderPhotos(photoUrls),
    };
  }

  function createChangeStep(change: OrderChange): TimelineStep {
    const { priceCny, previousPriceCny, photoUrl } = change;
    const terms =
      priceCny === null
        ? formatTimeWindow(change)
        : `${formatMoney(previousPriceCny)} → ${formatMoney(priceCny)}`;
    return {
      key: change.id,
      title: t(`orders.timeline.${priceCny === null ? 'timeProposal' : 'priceProposal'}`, {
        actor: getActorName(change.proposedBy),
      }),
      state: CHANGE_STATES[change.status],
      description: `${terms}\n${change.reason}`,
      tag: t(`orders.timeline.proposalStatus.${change.status}`),
      attachment: renderPhotos(photoUrl ? [photoUrl] : []),
    };
  }

  function createHistoryStep(entry: OrderHistoryEntry): TimelineStep {
    if (entry.kind === 'event') return createEventStep(entry.event);
    if (entry.kind === 'change') return createChangeStep(entry.change);
    return { key: entry.kind, title: t('orders.timeline.doorCheck'), state: 'finished' };
  }

  const historySteps = listOrderHistory(order).map((entry) => ({
    ...createHistoryStep(entry),
    time: formatDateTime(entry.createdAt),
  }));
  const pendingSteps = PENDING_STEPS[order.status].map((key, index): TimelineStep => ({
    key,
    title: t(`orders.timeline.pending.${key}`),
    state: index === 0 ? 'current' : 'future',
  }));
  return <Timeline steps={[...historySteps, ...pendingSteps]} />;
}
