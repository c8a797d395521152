import { listOrderTransitions, type Order } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CaseLayout } from '@/components/operator/CaseLayout';
import type { Decision } from '@/components/operator/DecisionBar';
import { OrderEvidence } from '@/components/operator/OrderEvidence';
import { useResolveReport } from '@/hooks/useOperator';
import { useChangeOrderStatus, useOrder } from '@/hooks/useOrders';
import type { ScreenProps, StackParamList } from '@/lib/navigation';
import { createDisputeEntry, createReportEntry, type QueueEntry } from '@/services/operatorQueue';

function getQueueState(
  order: Order | undefined,
  { queue, reportId }: StackParamList['OrderCase'],
): { entry: QueueEntry | undefined; isDecided: boolean } {
  const report = order?.reports.find(({ id }) => id === reportId);
  if (queue === 'reports' && report) {
    return { entry: createReportEntry(report), isDecided: report.status !== 'open' };
  }
  if (queue === 'disputes' && order?.disputedAt) {
    const entry = createDisputeEntry({ id: order.id, statusChangedAt: order.disputedAt });
    return { entry, isDecided: order.status !== 'disputed' };
  }
  return { entry: undefined, isDecided: false };
}

export function OrderCaseScreen({ route }: ScreenProps<'OrderCase'>): ReactNode {
  const { orderId, reportId } = route.params;
  const { t } = useTranslation();
  const orderQuery = useOrder(orderId);
  const changeOrderStatus = useChangeOrderStatus();
  const resolveReport = useResolveReport();
  const order = orderQuery.data;

  function listDecisions({ status, reports }: Order): Decision[] {
    const openReports = reports.filter((report) => report.status === 'open');
    const report = openReports.find(({ id }) => id === reportId) ?? openReports[0];
    const statusDecisions = listOrderTransitions(status, 'operator', openReports.length > 0)
      .map(({ to }): Decision => ({
        name: to === 'completed' ? 'completeOrder' : 'cancelOrder',
        sendDecision: (reason) =>
          changeOrderStatus.mutateAsync({ params: { id: orderId }, body: { status: to, reason } }),
      }))
      .reverse();
    if (!report) return statusDecisions;
    const reportDecision: Decision = {
      name: 'resolveReport',
      subject: openReports.length > 1 ? report.reason : undefined,
      sendDecision: (resolution) =>
        resolveReport.mutateAsync({ params: { id: report.id }, body: { resolution } }),
    };
    return [...statusDecisions, reportDecision];
  }

  return (
    <CaseLayout
      title={
        order ? t('operator.orderNumber', { number: order.number }) : t('operator.order.title')
      }
      query={orderQuery}
      {...getQueueState(order, route.params)}
      isOwnCase={order?.viewerRole !== 'operator'}
      listDecisions={listDecisions}
    >
      {(loadedOrder) => <OrderEvidence order={loadedOrder} />}
    </CaseLayout>
  );
}
