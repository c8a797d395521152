import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoThumbnails } from '@/components/photos/PhotoThumbnails';
import { RequestFacts } from '@/components/requests/RequestFacts';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { findOpenChange } from '@/lib/orderHistory';
import type { PartyOrder } from '@/lib/partyOrder';
import { CounterpartCard } from './CounterpartCard';
import { CustomerDoorCode } from './CustomerDoorCode';
import { OpenProposalCard } from './OpenProposalCard';
import { OrderPlace } from './OrderPlace';
import { OrderPriceCard } from './OrderPriceCard';
import { OrderStatusPanel } from './OrderStatusPanel';
import { OrderSupportRows } from './OrderSupportRows';
import { OrderTimeline } from './OrderTimeline';
import { OwnReportCard } from './OwnReportCard';
import { ProposalButtons } from './ProposalButtons';
import { WorkerDoorCode } from './WorkerDoorCode';

/** Shown at the top until the customer has answered. The timeline keeps the photos afterwards. */
function CompletionPhotos({ order }: { order: PartyOrder }): ReactNode {
  const { t } = useTranslation();
  const photoUrls = order.events.find((event) => event.status === order.status)?.photoUrls;
  if (order.status !== 'awaiting_confirmation' || !photoUrls?.length) return null;
  const title = t('orders.detail.completionPhotos');
  return (
    <Card aria-label={title} className="gap-2.5">
      <Text variant="subheading">{title}</Text>
      <PhotoThumbnails photos={photoUrls} thumbnailClassName="size-[92px] rounded-xl" />
    </Card>
  );
}

export function OrderSections({ order }: { order: PartyOrder }): ReactNode {
  const { t } = useTranslation();
  const { review, reports } = order;
  const isCustomer = order.viewerRole === 'customer';
  const openChange = findOpenChange(order);
  // The door code leads the page until the work starts, and then moves below the timeline.
  const isVisitPending = order.status === 'assigned';
  const DoorCode = isCustomer ? CustomerDoorCode : WorkerDoorCode;
  return (
    <>
      <View className="gap-3">
        <OrderStatusPanel order={order} />
        {openChange && <OpenProposalCard key={openChange.id} order={order} change={openChange} />}
        <CompletionPhotos order={order} />
        <CounterpartCard order={order} />
        {isVisitPending && <DoorCode order={order} />}
      </View>
      {review && (
        <Section title={t('orders.detail.reviewTitle')}>
          <ReviewCard review={review} viewer={isCustomer ? 'author' : 'worker'} />
        </Section>
      )}
      <Section title={t('orders.timeline.title')}>
        <Card>
          <OrderTimeline order={order} />
        </Card>
        <ProposalButtons order={order} />
        {!isVisitPending && <DoorCode order={order} />}
      </Section>
      <Section title={t('orders.detail.jobTitle')}>
        <RequestFacts request={order}>
          <OrderPlace order={order} />
        </RequestFacts>
      </Section>
      <Section title={t('orders.price.title')}>
        <OrderPriceCard order={order} />
      </Section>
      {reports.length > 0 && (
        <Section title={t('orders.report.listTitle')}>
          {reports.map((report) => (
            <OwnReportCard key={report.id} report={report} />
          ))}
        </Section>
      )}
      <OrderSupportRows order={order} />
    </>
  );
}
