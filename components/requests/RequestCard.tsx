import type { JobRequest } from '@jianglin/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderStatusChip, RequestStatusChip } from '@/components/common/StatusChips';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';
import { findCustomerTask } from '@/lib/requestPriority';
import { RequestCardFrame } from './RequestCardFrame';

interface RequestCardProps {
  request: JobRequest;
  isCompact?: boolean;
}

/** Once a request has an order, the card shows and opens that order. */
export const RequestCard = memo(function RequestCard({
  request,
  isCompact,
}: RequestCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const navigation = useAppNavigation();
  const { order, status, responseCount, budgetCny } = request;
  const task = findCustomerTask(request);

  function getFooterText(): string {
    if (task === 'chooseQuote') return t('requests.card.quoteCount', { count: responseCount });
    if (!order) return t(`requests.card.${status === 'open' ? 'noQuotes' : 'republishHint'}`);
    const name = order.counterpartName;
    return task ? t(`requests.card.${task}`, { name }) : name;
  }

  const frameProps = {
    request,
    isCompact,
    place: request.addressLine,
    footerText: getFooterText(),
    isFooterHighlighted: task !== undefined,
  };
  if (order) {
    return (
      <RequestCardFrame
        {...frameProps}
        statusChip={<OrderStatusChip status={order.status} />}
        timeWindow={order}
        priceText={formatMoney(order.priceCny)}
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      />
    );
  }
  return (
    <RequestCardFrame
      {...frameProps}
      statusChip={<RequestStatusChip status={status} responseCount={responseCount} />}
      timeWindow={request}
      priceText={
        budgetCny ? t('requests.card.budget', { amount: formatMoney(budgetCny) }) : undefined
      }
      onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
    />
  );
});
