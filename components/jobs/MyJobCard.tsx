import type { JobDetail } from '@jianglin/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderStatusChip } from '@/components/common/StatusChips';
import { RequestCardFrame } from '@/components/requests/RequestCardFrame';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { QuoteStatusChip } from './QuoteStatusChip';

/** Once the worker is chosen, the card shows and opens the order. */
export const MyJobCard = memo(function MyJobCard({ job }: { job: JobDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDistrict, formatMoney } = useFormat();
  const navigation = useAppNavigation();
  const { order, response } = job;
  const place = `${formatDistance(job.distanceKm, job.isApproximate)} · ${formatDistrict(job.district)}`;

  if (order) {
    const name = order.counterpartName;
    return (
      <RequestCardFrame
        request={job}
        statusChip={<OrderStatusChip status={order.status} />}
        timeWindow={order}
        place={place}
        footerText={order.hasProposalToAnswer ? t('requests.card.answerProposal', { name }) : name}
        isFooterHighlighted={order.hasProposalToAnswer}
        priceText={formatMoney(order.priceCny)}
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      />
    );
  }
  return (
    response && (
      <RequestCardFrame
        request={job}
        statusChip={<QuoteStatusChip requestStatus={job.status} response={response} />}
        timeWindow={job}
        place={place}
        footerText={
          response.status === 'withdrawn'
            ? t('worker.quote.withdrawn')
            : t(`worker.job.outcome.${job.status}.title`)
        }
        priceText={formatMoney(response.quoteCny)}
        onPress={() => navigation.navigate('JobDetail', { requestId: job.id })}
      />
    )
  );
});
