import { useEffect, type ReactNode } from 'react';
import { QueryScreen } from '@/components/common/QueryScreen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOrder } from '@/hooks/useOrders';
import { isPartyOrder, type PartyOrder } from '@/lib/partyOrder';

function OrderCaseRedirect({ orderId }: { orderId: string }): ReactNode {
  const navigation = useAppNavigation();
  useEffect(() => navigation.replace('OrderCase', { orderId }), [navigation, orderId]);
  return null;
}

interface PartyOrderScreenProps {
  title: string;
  orderId: string;
  children: (order: PartyOrder) => ReactNode;
}

/** Loads an order for one of its parties. An operator who follows the link gets the case instead. */
export function PartyOrderScreen({ title, orderId, children }: PartyOrderScreenProps): ReactNode {
  const orderQuery = useOrder(orderId);
  return (
    <QueryScreen title={title} query={orderQuery}>
      {(order) => (isPartyOrder(order) ? children(order) : <OrderCaseRedirect orderId={orderId} />)}
    </QueryScreen>
  );
}
