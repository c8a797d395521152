import type { Order, OrderChange } from '@jianglin/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteMutation, type RouteMutation } from './useRouteMutation';
import { useRouteQuery, useSetRouteData } from './useRouteQuery';

export function useOrder(id: string): UseQueryResult<Order> {
  return useRouteQuery('getOrder', { params: { id } });
}

function useCacheOrder(): (order: Order) => void {
  const setRouteData = useSetRouteData();
  return (order) => setRouteData('getOrder', { params: { id: order.id } }, order);
}

function useCacheChange(order: Order): (change: OrderChange) => void {
  const cacheOrder = useCacheOrder();
  return (change) => {
    const otherChanges = order.changes.filter(({ id }) => id !== change.id);
    cacheOrder({ ...order, changes: [...otherChanges, change] });
  };
}

export function useChooseResponse(): RouteMutation<'chooseResponse'> {
  return useRouteMutation('chooseResponse', ['orders'], useCacheOrder());
}

export function useChangeOrderStatus(): RouteMutation<'changeOrderStatus'> {
  return useRouteMutation('changeOrderStatus', ['orders', 'operator'], useCacheOrder());
}

export function useCheckDoorCode(): RouteMutation<'checkDoorCode'> {
  return useRouteMutation('checkDoorCode', ['orders'], useCacheOrder());
}

export function useProposeChange(order: Order): RouteMutation<'proposeChange'> {
  return useRouteMutation('proposeChange', ['orders'], useCacheChange(order));
}

type CloseChangeRouteName = 'acceptChange' | 'declineChange' | 'withdrawChange';

export function useCloseChange(
  order: Order,
  routeName: CloseChangeRouteName,
): RouteMutation<CloseChangeRouteName> {
  return useRouteMutation(routeName, ['orders'], useCacheChange(order));
}

export function useReviewOrder(order: Order): RouteMutation<'reviewOrder'> {
  const cacheOrder = useCacheOrder();
  return useRouteMutation('reviewOrder', ['orders'], (review) => cacheOrder({ ...order, review }));
}

export function useReportOrder(order: Order): RouteMutation<'reportOrder'> {
  const cacheOrder = useCacheOrder();
  return useRouteMutation('reportOrder', ['orders'], (report) =>
    cacheOrder({ ...order, reports: [...order.reports, report] }),
  );
}
