import type { JobRequest } from '@jianglin/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderStatusChip, RequestStatusChip } from '@/components/common/StatusChips';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { RequestCardFrame } from './RequestCardFrame';

/** Once a request has an order, the card shows and opens that order. */
export const RequestCard = memo(function RequestCard({
  request,
}: {
  request: JobRequest;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useAppNavigation();
  const { order, status, responseCount, budgetCny } = request;

  if (order) {
    const name = order.counterpartName;
    const canReview = order.status === 'completed' && !order.hasReview;
    return (
      <RequestCardFrame
        request={request}
        statusChip={<OrderStatusChip status={order.status} />}
        timeWindow={order}
        place={request.addressLine}
        footerText={canReview ? t('requests.card.reviewHint', { name }) : name}
        isFooterHighlighted={canReview}
        priceText={formatMoney(order.priceCny)}
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      />
    );
  }

  function getFooterText(): string {
    if (status !== 'open') return t('requests.card.republishHint');
    if (responseCount === 0) return t('requests.card.noQuotes');
    return t('requests.card.quoteCount', { count: responseCount });
  }

  return (
    <RequestCardFrame
      request={request}
      statusChip={<RequestStatusChip status={status} responseCount={responseCount} />}
      timeWindow={request}
      place={request.addressLine}
      footerText={getFooterText()}
      isFooterHighlighted={status === 'open' && responseCount > 0}
      priceText={
        budgetCny ? t('requests.card.budget', { amount: formatMoney(budgetCny) }) : undefined
      }
      onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
    />
  );
});
